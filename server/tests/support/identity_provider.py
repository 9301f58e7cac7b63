"""A local HTTP server with the key, token and revocation endpoints of an identity provider."""

import json
import threading
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

FIRST_KEY = RSAKey.generate_key(2048, {"kid": "first"})
SECOND_KEY = RSAKey.generate_key(2048, {"kid": "second"})
KEY_MAX_AGE_SECONDS = 600


class MockIdentityProvider(ThreadingHTTPServer):
    def __init__(self, clock):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.clock = clock
        self.published_keys = [FIRST_KEY]
        self.key_request_count = 0
        self.id_tokens_by_code = {}
        self.forms_by_path = {}
        self.is_failing = False
        self.request_received = threading.Event()
        self.may_respond = threading.Event()
        self.may_respond.set()

    def sign_id_token(self, claims, *, key=FIRST_KEY):
        now = self.clock.now
        times = {"iat": now, "exp": now + timedelta(hours=1)}
        return jwt.encode({"alg": "RS256", "kid": key.kid}, times | claims, key)


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.key_request_count += 1
        self.send_json(200, KeySet(self.server.published_keys).as_dict(private=False))

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.server.forms_by_path[self.path] = form
        if self.path == "/auth/revoke":
            self.send_json(200, {})
        elif id_token := self.server.id_tokens_by_code.pop(form["code"], None):
            self.send_json(200, {"refresh_token": "apple-refresh-token", "id_token": id_token})
        else:
            self.send_json(400, {"error": "invalid_grant"})

    def send_json(self, status_code, body):
        self.server.request_received.set()
        self.server.may_respond.wait()
        self.send_response(500 if self.server.is_failing else status_code)
        self.send_header("Cache-Control", f"public, max-age={KEY_MAX_AGE_SECONDS}")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *_arguments):
        pass
