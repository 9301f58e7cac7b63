import asyncio

import pytest
from joserfc import jwt
from joserfc.jwk import OctKey, RSAKey

from tests.support.errors import get_error
from tests.support.identity_provider import FIRST_KEY, KEY_MAX_AGE_SECONDS, SECOND_KEY
from true_crime_story.accounts.providers.verifier import create_identity_verifier
from true_crime_story.errors import ApiError

REFUSED = (400, "invalid_identity_token")

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@for_each_provider
async def test_valid_token_creates_an_account(platform, provider):
    response = await platform.sign_in(provider)

    assert (response.status_code, response.json()["isNewAccount"]) == (200, True)


@pytest.mark.parametrize(
    "claims", [{"iss": "accounts.google.com"}, {"aud": "android-client", "azp": "ios-client"}]
)
async def test_google_token_variants_are_accepted(platform, claims):
    response = await platform.sign_in("google", **claims)

    assert response.status_code == 200


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://id.example.com"}, {"aud": "another-app"}, {"nonce": "x"}, {"nonce": None}],
    ids=str,
)
async def test_token_with_a_wrong_claim_is_refused(platform, provider, claims):
    response = await platform.sign_in(provider, **claims)

    assert get_error(response) == REFUSED


@for_each_provider
async def test_expired_token_is_refused(platform, provider, clock):
    response = await platform.sign_in(provider, exp=int(clock.now.timestamp()) - 120)

    assert get_error(response) == REFUSED


@for_each_provider
async def test_token_with_a_wrong_signature_is_refused(platform, provider):
    key_with_same_id = RSAKey.import_key(SECOND_KEY.as_pem(private=True), {"kid": FIRST_KEY.kid})

    response = await platform.sign_in(provider, key=key_with_same_id)

    assert get_error(response) == REFUSED


async def test_token_with_a_symmetric_algorithm_is_refused(platform):
    body = await platform.create_body("google")
    claims = jwt.decode(body["identityToken"], FIRST_KEY).claims
    token = jwt.encode({"alg": "HS256", "kid": FIRST_KEY.kid}, claims, OctKey.generate_key(256))

    response = await platform.post_body(body | {"identityToken": token})

    assert get_error(response) == REFUSED


@pytest.mark.parametrize(
    "token",
    [
        "",
        "text",
        "a.b.c",
        "é.é.é",
        pytest.param("WyJhbGciXQ.e30.AA", id="header is a list"),
        pytest.param("eyJhbGciOltdfQ.e30.AA", id="alg is a list"),
        pytest.param("eyJhbGciOiJub25lIn0.e30.", id="alg is none"),
    ],
)
async def test_malformed_token_is_refused(platform, token):
    body = await platform.create_body("google")

    response = await platform.post_body(body | {"identityToken": token})

    assert get_error(response) == REFUSED


async def test_nonce_signs_in_once_even_when_sent_simultaneously(platform):
    body = await platform.create_body("google")

    responses = await asyncio.gather(*(platform.post_body(body) for _ in range(3)))

    assert sorted(map(get_error, responses)) == [(200, None), REFUSED, REFUSED]


async def test_expired_nonce_is_refused(platform, clock):
    body = await platform.create_body("google")
    clock.advance(minutes=15)

    response = await platform.post_body(body)

    assert get_error(response) == REFUSED


async def test_nonce_claim_of_an_intercepted_token_does_not_sign_in(platform):
    body = await platform.create_body("apple")
    nonce_claim = jwt.decode(body["identityToken"], FIRST_KEY).claims["nonce"]

    response = await platform.post_body(body | {"nonce": nonce_claim})

    assert get_error(response) == REFUSED


async def test_keys_are_fetched_once_within_their_max_age(platform, provider_server, clock):
    await platform.sign_in("google")
    clock.advance(seconds=KEY_MAX_AGE_SECONDS - 1)

    await platform.sign_in("google")

    assert provider_server.key_request_count == 1


async def test_new_key_is_accepted_after_a_rotation(platform, provider_server, clock):
    await platform.sign_in("google")
    provider_server.published_keys = [SECOND_KEY]
    clock.advance(minutes=1)

    response = await platform.sign_in("google", key=SECOND_KEY)

    assert response.status_code == 200


async def test_withdrawn_key_is_refused_after_its_max_age(platform, provider_server, clock):
    await platform.sign_in("google")
    provider_server.published_keys = [SECOND_KEY]
    clock.advance(seconds=KEY_MAX_AGE_SECONDS)

    response = await platform.sign_in("google", key=FIRST_KEY)

    assert get_error(response) == REFUSED


async def test_burst_of_unknown_key_ids_causes_one_fetch(platform, provider_server):
    await asyncio.gather(*(platform.sign_in("google", key=SECOND_KEY) for _ in range(5)))

    assert provider_server.key_request_count == 1


async def test_failing_key_server_makes_the_provider_unavailable(platform, provider_server):
    provider_server.is_failing = True

    response = await platform.sign_in("google")

    assert get_error(response) == (503, "provider_unavailable")


async def test_fetched_keys_stay_in_use_while_the_key_server_fails(
    platform, provider_server, clock
):
    await platform.sign_in("google")
    provider_server.is_failing = True
    clock.advance(seconds=KEY_MAX_AGE_SECONDS)

    response = await platform.sign_in("google")

    assert response.status_code == 200


async def test_hanging_key_server_times_out(platform, provider_server, monkeypatch):
    monkeypatch.setattr("true_crime_story.http_client.REQUEST_TIMEOUT_SECONDS", 0.05)
    provider_server.may_respond.clear()

    response = await platform.sign_in("google")

    assert get_error(response) == (503, "provider_unavailable")


async def test_other_writes_continue_while_the_key_server_hangs(platform, provider_server, client):
    body = await platform.create_body("google")
    provider_server.may_respond.clear()
    hanging_requests = asyncio.gather(*(platform.post_body(body) for _ in range(20)))
    await asyncio.to_thread(provider_server.request_received.wait, 30)

    response = await client.post("/auth/nonce")

    assert (response.status_code, hanging_requests.done()) == (201, False)
    provider_server.may_respond.set()
    await hanging_requests


@for_each_provider
async def test_provider_without_settings_is_not_configured(settings, clock, provider):
    verifier = create_identity_verifier(settings, clock)

    with pytest.raises(ApiError) as error:
        await verifier.verify_identity(
            provider=provider, identity_token="", nonce_hash="", authorization_code=None
        )

    assert error.value.code == "provider_not_configured"
