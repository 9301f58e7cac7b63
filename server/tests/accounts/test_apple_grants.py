from urllib.parse import parse_qsl, urlsplit

import pytest
from joserfc import jwt

from tests.support.accounts import create_bearer_headers
from tests.support.errors import get_error
from tests.support.platform_sign_in import APPLE_CLIENT_KEY, APPLE_REDIRECT_URI, APPLE_SETTINGS
from tests.support.rows import count_rows
from true_crime_story.accounts.models import AppleRefreshToken
from true_crime_story.accounts.platform_sign_in import revoke_orphaned_apple_tokens


@pytest.fixture
def sign_in_with_code(platform, provider_server):
    async def sign_in(**claims):
        body = await platform.create_body("apple", **claims)
        provider_server.id_tokens_by_code["apple-code"] = body["identityToken"]
        return await platform.post_body(body | {"authorizationCode": "apple-code"})

    return sign_in


@pytest.fixture
async def headers(sign_in_with_code):
    return create_bearer_headers((await sign_in_with_code()).json()["token"])


async def test_code_is_exchanged_with_a_signed_client_secret(sign_in_with_code, provider_server):
    await sign_in_with_code()

    form = provider_server.forms_by_path["/auth/token"]
    secret = jwt.decode(form["client_secret"], APPLE_CLIENT_KEY, ["ES256"])
    assert secret.header["kid"] == APPLE_SETTINGS.key_id
    assert secret.claims["iss"] == APPLE_SETTINGS.team_id
    assert secret.claims["aud"] == "https://appleid.apple.com"
    assert secret.claims["sub"] == form["client_id"] == APPLE_SETTINGS.bundle_id


async def test_web_flow_code_is_exchanged_as_the_services_id(sign_in_with_code, provider_server):
    await sign_in_with_code(aud=APPLE_SETTINGS.services_id)

    form = provider_server.forms_by_path["/auth/token"]
    assert form["client_id"] == APPLE_SETTINGS.services_id
    assert form["redirect_uri"] == APPLE_REDIRECT_URI


async def test_code_that_apple_refuses_does_not_sign_in(platform):
    body = await platform.create_body("apple")

    response = await platform.post_body(body | {"authorizationCode": "unknown-code"})

    assert get_error(response) == (400, "invalid_identity_token")


async def test_code_of_another_apple_account_does_not_sign_in(platform, provider_server):
    other_body = await platform.create_body("apple", sub="apple-2")
    provider_server.id_tokens_by_code["other-code"] = other_body["identityToken"]
    body = await platform.create_body("apple")

    response = await platform.post_body(body | {"authorizationCode": "other-code"})

    assert get_error(response) == (400, "invalid_identity_token")


async def test_account_deletion_revokes_the_refresh_token(
    client, headers, provider_server, database
):
    await client.delete("/me", headers=headers)

    assert provider_server.forms_by_path["/auth/revoke"]["token"] == "apple-refresh-token"
    assert await count_rows(database, AppleRefreshToken) == 0


async def test_account_is_deleted_while_apple_is_down(client, headers, provider_server):
    provider_server.is_failing = True

    response = await client.delete("/me", headers=headers)

    assert response.status_code == 204


async def test_failed_revocation_is_retried(client, headers, provider_server, database, services):
    provider_server.is_failing = True
    await client.delete("/me", headers=headers)
    provider_server.is_failing = False
    provider_server.forms_by_path.clear()

    await revoke_orphaned_apple_tokens(database, services.identity_verifier)

    assert provider_server.forms_by_path["/auth/revoke"]["token"] == "apple-refresh-token"


@pytest.mark.usefixtures("headers")
async def test_token_of_an_existing_account_is_not_revoked(provider_server, database, services):
    await revoke_orphaned_apple_tokens(database, services.identity_verifier)

    assert "/auth/revoke" not in provider_server.forms_by_path


@pytest.mark.parametrize(
    "form",
    [
        {"state": "a&b=c\r\n#", "code": "apple-code", "id_token": "a.b.c"},
        {"state": "abc", "error": "user_cancelled_authorize"},
    ],
)
async def test_web_callback_hands_its_form_to_the_app(client, form):
    response = await client.post("/auth/apple/callback", data=form)

    location = urlsplit(response.headers["Location"])
    assert (response.status_code, location[:3]) == (303, ("truecrimestory", "auth", "/apple"))
    assert dict(parse_qsl(location.query)) == form
