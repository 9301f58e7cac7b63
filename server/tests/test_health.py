import psycopg
import pytest
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import replace_database_name
from tests.support.errors import get_error


@pytest.fixture
def set_database_available(database_url):
    """Simulates an outage: ends every connection to the test database and refuses new ones."""
    name = make_url(database_url).database

    def set_available(is_available):
        server_url = replace_database_name(database_url, "postgres")
        with psycopg.connect(server_url, autocommit=True) as connection:
            statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
            connection.execute(statement.format(sql.Identifier(name), is_available))
            if not is_available:
                connection.execute(
                    "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity"
                    " WHERE datname = %s AND usename = current_user",
                    [name],
                )

    yield set_available
    set_available(True)


async def test_health_answers_ok_while_the_database_is_reachable(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize(("method", "path"), [("GET", "/health"), ("POST", "/auth/nonce")])
async def test_outage_answers_503(client, set_database_available, method, path):
    await client.request(method, path)
    set_database_available(False)

    response = await client.request(method, path)

    assert get_error(response) == (503, "database_unavailable")


async def test_signed_in_requests_recover_after_an_outage(client, account, set_database_available):
    await client.get("/me", headers=account.headers)
    set_database_available(False)
    await client.get("/me", headers=account.headers)
    set_database_available(True)

    response = await client.get("/me", headers=account.headers)

    assert response.status_code == 200
