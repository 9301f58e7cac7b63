"""A loopback HTTP server with the API endpoints of the App Store and Google Play."""

import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from joserfc.jwk import KeySet

from tests.support.identity_provider import FIRST_KEY

APP_IDENTIFIER = "com.example.stories"
GOOGLE_ACCESS_TOKEN = "google-access-token"
GOOGLE_PURCHASES_PATH = f"/androidpublisher/v3/applications/{APP_IDENTIFIER}/purchases"
# The body is Apple's; Google's is not read.
NOT_FOUND = (404, {"errorCode": 4040010, "errorMessage": "Transaction id not found."})


class MockStoreServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses_by_path = {
            "/token": (200, {"access_token": GOOGLE_ACCESS_TOKEN, "expires_in": 3600}),
            "/certs": (200, KeySet([FIRST_KEY]).as_dict(private=False)),
        }
        self.requested_paths = []
        self.is_failing = False
        self.request_received = threading.Event()
        self.may_respond = threading.Event()
        self.may_respond.set()


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        self.server.request_received.set()
        self.server.may_respond.wait()
        status_code, body = self.select_response()
        self.send_response(status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        self.rfile.read(int(self.headers["Content-Length"]))
        self.do_GET()

    def select_response(self):
        if self.path.startswith(GOOGLE_PURCHASES_PATH) and (
            self.headers["Authorization"] != f"Bearer {GOOGLE_ACCESS_TOKEN}"
        ):
            return 401, {}
        if self.server.is_failing and self.path != "/token":
            return 500, {}
        return self.server.responses_by_path.get(self.path, NOT_FOUND)

    def log_message(self, *_arguments):
        pass
