import pytest
from httpx2 import ASGITransport, AsyncClient

from tests.support.errors import get_error
from true_crime_story.accounts.models import SessionToken, User
from true_crime_story.app import MAX_BODY_BYTES
from true_crime_story.dependencies import WriteSession

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_has_an_error_code(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="malformed JSON"),
        pytest.param(b"\xff\xfe\xfd", id="invalid UTF-8"),
        pytest.param(b"[" * 20_000, id="deep nesting"),
        pytest.param(rb'{"email": "a@example.com", "code": "\u0000"}', id="NUL"),
        pytest.param(rb'{"email": "a@example.com", "code": "\ud800"}', id="lone surrogate"),
        pytest.param(rb'{"email": "\ud800@example.com", "code": "1"}', id="surrogate in address"),
    ],
)
async def test_unusable_body_is_an_invalid_request(client, body):
    response = await client.post("/auth/email/verify", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_validation_error_names_the_field(client):
    response = await client.post("/auth/email/verify", json={"email": "reader@example.com"})

    assert response.json()["detail"] == "body.code: Field required"


async def test_body_over_the_limit_is_refused(client):
    response = await client.post("/auth/email/request", json={"email": "a" * MAX_BODY_BYTES})

    assert response.status_code == 413


async def test_streamed_body_over_the_limit_is_refused(client):
    async def stream_body():
        yield b" " * (MAX_BODY_BYTES + 1)

    response = await client.post("/auth/email/request", content=stream_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


async def test_failed_commit_is_not_reported_as_success(app, account, clock):
    @app.post("/duplicate-user")
    async def add_duplicate_user(session: WriteSession):
        session.add(User(email=account.email, created_at=clock.now))

    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://test") as client:
        response = await client.post("/duplicate-user")

    assert get_error(response) == (500, "internal_error")


async def test_write_for_a_just_deleted_account_is_an_expired_session(app, client, account, clock):
    @app.post("/late-write")
    async def add_row_for_user(session: WriteSession):
        session.add(SessionToken(user_id=account.user_id, expires_at=clock.now))

    await client.delete("/me", headers=account.headers)

    response = await client.post("/late-write")

    assert get_error(response) == (401, "session_expired")
