import pytest
from pydantic import SecretStr

from tests.support.accounts import create_bearer_headers
from tests.support.errors import get_error
from true_crime_story.accounts.tokens import decode_token, encode_token
from true_crime_story.jobs import run_maintenance


async def test_request_without_a_token_needs_an_account(client):
    response = await client.get("/me")

    assert get_error(response) == (403, "account_required")


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer not-a-jwt", "Basic dXNlcg==", b"Bearer \xff"]
)
async def test_malformed_authorization_is_an_expired_session(client, header):
    response = await client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "session_expired")


async def test_token_signed_with_another_secret_is_refused(client, account, settings, clock):
    claims = decode_token(account.token, secret=settings.session_secret, now=clock.now)
    token = encode_token(claims, secret=SecretStr("another-secret-0123456789abcdefghij"))

    response = await client.get("/me", headers=create_bearer_headers(token))

    assert get_error(response) == (401, "session_expired")


@pytest.mark.parametrize(
    ("days", "expected"), [(179, (200, None)), (180, (401, "session_expired"))]
)
async def test_token_lasts_180_days(client, account, clock, days, expected):
    clock.advance(days=days)

    response = await client.get("/me", headers=account.headers)

    assert get_error(response) == expected


async def test_recent_token_is_not_renewed(client, account):
    response = await client.get("/me", headers=account.headers)

    assert "X-Session-Token" not in response.headers


async def get_renewed_headers(client, account):
    response = await client.get("/me", headers=account.headers)
    return create_bearer_headers(response.headers["X-Session-Token"])


async def test_renewed_token_outlives_the_original(client, account, clock, database):
    clock.advance(days=100)
    renewed_headers = await get_renewed_headers(client, account)
    clock.advance(days=179)
    await run_maintenance(database, clock)

    response = await client.get("/me", headers=renewed_headers)

    assert response.status_code == 200


async def test_client_that_missed_a_renewal_gets_another(client, account, clock):
    clock.advance(days=8)
    await client.get("/me", headers=account.headers)

    response = await client.get("/me", headers=account.headers)

    assert "X-Session-Token" in response.headers


async def test_sign_out_revokes_the_token(client, account):
    await client.post("/auth/sign-out", headers=account.headers)

    response = await client.get("/me", headers=account.headers)

    assert get_error(response) == (401, "session_expired")


async def test_sign_out_with_a_renewed_token_revokes_the_original(client, account, clock):
    clock.advance(days=8)
    await client.post("/auth/sign-out", headers=await get_renewed_headers(client, account))

    response = await client.get("/me", headers=account.headers)

    assert get_error(response) == (401, "session_expired")


async def test_sign_out_keeps_other_devices_signed_in(client, account, sign_in):
    other_device = await sign_in(email=account.email)
    await client.post("/auth/sign-out", headers=account.headers)

    response = await client.get("/me", headers=other_device.headers)

    assert response.status_code == 200
