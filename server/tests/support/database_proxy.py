"""A loopback proxy to PostgreSQL. Stopping it looks like a restart, and affects nobody else."""

import asyncio
from contextlib import suppress

import psycopg
from sqlalchemy import make_url

from tests.support.ports import find_free_port

CHUNK_SIZE = 64 * 1024


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._target_host, self._target_port = connection.info.host, connection.info.port
        self._port = find_free_port()
        url = make_url(database_url).difference_update_query(["host", "port"])
        self.url = url.set(host="127.0.0.1", port=self._port).render_as_string(hide_password=False)
        self._writers = []

    async def start_forwarding(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self._port)

    def stop_forwarding(self):
        """End every connection and refuse new ones."""
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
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
