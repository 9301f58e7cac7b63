"""A loopback proxy to PostgreSQL. Stopping it looks like a restart, and affects nobody else."""

import asyncio
from contextlib import suppress

import psycopg
from sqlalchemy import make_url

CHUNK_SIZE = 64 * 1024


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._target_host, self._target_port = connection.info.host, connection.info.port
        self._database_url = make_url(database_url).difference_update_query(["host", "port"])
        self._is_forwarding = True
        self._writers = []

    async def __aenter__(self):
        # It listens while stopped too, or another process could take its port.
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", 0)
        host, port = self._server.sockets[0].getsockname()
        url = self._database_url.set(host=host, port=port)
        self.url = url.render_as_string(hide_password=False)
        return self

    async def __aexit__(self, *_exception_info):
        self.stop_forwarding()
        self._server.close()

    def start_forwarding(self):
        self._is_forwarding = True

    def stop_forwarding(self):
        """Abort every connection, and each new one."""
        self._is_forwarding = False
        while self._writers:
            self._writers.pop().transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
        if not self._is_forwarding:
            client_writer.transport.abort()
            return
        self._writers.append(client_writer)
        target_reader, target_writer = await self._connect_to_target()
        await asyncio.gather(
            _copy_stream(client_reader, target_writer), _copy_stream(target_reader, client_writer)
        )

    async def _connect_to_target(self):
        if self._target_host.startswith("/"):
            socket_path = f"{self._target_host}/.s.PGSQL.{self._target_port}"
            return await asyncio.open_unix_connection(socket_path)
        return await asyncio.open_connection(self._target_host, self._target_port)


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_SIZE):
            writer.write(chunk)
    writer.close()
