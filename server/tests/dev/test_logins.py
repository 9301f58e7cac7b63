import pytest

from dev.identity_verifier import DevLogin
from dev.seed_accounts import seed_accounts
from tests.support.accounts import create_bearer_headers
from tests.support.errors import get_error


@pytest.fixture(autouse=True)
async def seeded_accounts(publish_case, database, clock):
    await publish_case("dyatlov-pass")
    async with database.begin_transaction() as session:
        await seed_accounts(session, now=clock.now)


async def post_login(client, identity_token):
    nonce = (await client.post("/auth/nonce")).json()["nonce"]
    body = {"provider": "apple", "identityToken": identity_token, "nonce": nonce}
    return await client.post("/auth/platform", json=body)


async def get_with_login(client, login, path):
    token = (await post_login(client, login)).json()["token"]
    return (await client.get(path, headers=create_bearer_headers(token))).json()


async def test_new_reader_login_creates_its_account(client):
    response = await post_login(client, DevLogin.NEW_READER)

    assert response.json()["isNewAccount"] is True


@pytest.mark.parametrize("path", ["/progress", "/votes", "/shelf", "/highlights"])
async def test_reader_login_has_history(client, path):
    records = await get_with_login(client, DevLogin.READER_WITH_HISTORY, path)

    assert len(records["items"]) == 1


async def test_subscriber_login_has_premium(client):
    profile = await get_with_login(client, DevLogin.SUBSCRIBER, "/me")

    assert profile["premiumUntil"] is not None


async def test_other_identity_tokens_are_refused(client):
    response = await post_login(client, "someone@example.com")

    assert get_error(response) == (400, "invalid_identity_token")
