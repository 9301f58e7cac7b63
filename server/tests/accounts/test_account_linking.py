import asyncio

import pytest

from tests.support.accounts import create_bearer_headers


@pytest.mark.parametrize(
    ("provider", "email", "claims"),
    [
        ("apple", "reader@example.com", {"email_verified": True}),
        ("apple", "reader@example.com", {"email_verified": "true"}),
        ("google", "reader@gmail.com", {"email_verified": True}),
        ("google", "reader@example.com", {"email_verified": True, "hd": "example.com"}),
    ],
)
async def test_proved_email_joins_its_account(platform, sign_in, provider, email, claims):
    account = await sign_in(email=email)

    result = (await platform.sign_in(provider, email=email.upper(), **claims)).json()

    assert (result["userId"], result["isNewAccount"]) == (str(account.user_id), False)


@pytest.mark.parametrize(
    ("provider", "email", "claims"),
    [
        ("apple", "reader@example.com", {}),
        ("apple", "reader@example.com", {"email_verified": "false"}),
        ("google", "reader@gmail.com", {"email_verified": False}),
        ("google", "reader@example.com", {"email_verified": True}),
    ],
)
async def test_unproved_email_gets_a_separate_account(platform, sign_in, provider, email, claims):
    account = await sign_in(email=email)

    result = (await platform.sign_in(provider, email=email, **claims)).json()

    assert result["userId"] != str(account.user_id)


async def test_unproved_email_is_not_stored(platform, client):
    result = (await platform.sign_in("google", email="reader@example.com")).json()

    profile = (await client.get("/me", headers=create_bearer_headers(result["token"]))).json()

    assert profile["email"] is None


async def test_email_sign_in_joins_the_account_that_apple_created(platform, sign_in):
    response = await platform.sign_in("apple", email="reader@example.com", email_verified=True)

    account = await sign_in(email="reader@example.com")

    assert str(account.user_id) == response.json()["userId"]


async def test_identity_keeps_its_account_when_its_email_changes(platform):
    first = await platform.sign_in("apple", email="old@example.com", email_verified=True)

    second = await platform.sign_in("apple", email="new@example.com", email_verified=True)

    assert second.json()["userId"] == first.json()["userId"]


async def test_equal_subjects_of_two_providers_are_different_people(platform):
    apple = await platform.sign_in("apple", sub="1234")

    google = await platform.sign_in("google", sub="1234")

    assert google.json()["userId"] != apple.json()["userId"]


async def test_simultaneous_first_sign_ins_create_one_account(platform):
    bodies = [await platform.create_body("google") for _ in range(5)]

    responses = await asyncio.gather(*map(platform.post_body, bodies))

    assert len({response.json()["userId"] for response in responses}) == 1
