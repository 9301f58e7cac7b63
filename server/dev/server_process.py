"""Runs an application in a process of its own on loopback, for fault tests and benchmarks."""

import multiprocessing
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from multiprocessing.process import BaseProcess

import uvicorn
from fastapi import FastAPI

HOST = "127.0.0.1"


@dataclass(frozen=True)
class ServerProcess:
    process: BaseProcess
    port: int

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"


@contextmanager
def run_server_process(create_app: Callable[[], FastAPI]) -> Iterator[ServerProcess]:
    """The port accepts connections at once, and they wait until the application has started.

    `create_app` is called in the new process, so it must be picklable.
    """
    with socket.create_server((HOST, 0)) as listener:
        context = multiprocessing.get_context("spawn")
        process = context.Process(target=_serve_app, args=(create_app, listener))
        process.start()
        server = ServerProcess(process, listener.getsockname()[1])
    try:
        yield server
    finally:
        process.kill()
        process.join()


def _serve_app(create_app: Callable[[], FastAPI], listener: socket.socket) -> None:
    # The WebSocket options are those of docs/deployment.md.
    config = uvicorn.Config(
        create_app,
        factory=True,
        log_config=None,
        access_log=False,
        # Longer than httpx keeps a connection, so that none is closed just as it is reused.
        timeout_keep_alive=60,
        ws_max_size=4096,
        ws_per_message_deflate=False,
    )
    uvicorn.Server(config).run([listener])
