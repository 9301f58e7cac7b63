import pytest

from tests.support.errors import get_error

PREFERENCES = {
    "language": "ar",
    "textSize": 28,
    "lineSpacing": "relaxed",
    "pageTheme": "sepia",
    "alertsOn": True,
}


async def test_preferences_follow_the_account_to_another_device(client, account, sign_in):
    other_device = await sign_in(email=account.email)
    await client.patch("/me", json=PREFERENCES, headers=account.headers)

    profile = (await client.get("/me", headers=other_device.headers)).json()

    assert profile.items() >= PREFERENCES.items()


@pytest.mark.parametrize("changes", [{}, {"textSize": None}])
async def test_omitted_or_null_preference_keeps_its_value(client, account, changes):
    await client.patch("/me", json=PREFERENCES, headers=account.headers)

    response = await client.patch("/me", json=changes, headers=account.headers)

    assert response.json().items() >= PREFERENCES.items()


async def test_preferences_of_another_reader_do_not_change(client, account, sign_in):
    other_reader = await sign_in()
    await client.patch("/me", json=PREFERENCES, headers=account.headers)

    profile = (await client.get("/me", headers=other_reader.headers)).json()

    assert profile["language"] == "en"


async def test_fields_other_than_preferences_cannot_be_changed(client, account):
    changes = {"email": "other@example.com", "trialUsed": True}

    profile = (await client.patch("/me", json=changes, headers=account.headers)).json()

    assert (profile["email"], profile["trialUsed"]) == (account.email, False)


@pytest.mark.parametrize("changes", [{"textSize": 13}, {"textSize": 29}, {"language": "fr"}])
async def test_preference_outside_its_range_is_refused(client, account, changes):
    response = await client.patch("/me", json=changes, headers=account.headers)

    assert get_error(response) == (422, "invalid_request")
