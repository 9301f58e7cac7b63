import pytest
from sqlalchemy import select

from tests.support.errors import get_error
from true_crime_story.devices import router, service
from true_crime_story.devices.models import Device
from true_crime_story.jobs import run_maintenance


async def register_device(client, token="fcm:token-1", *, account=None):
    body = {"token": token, "platform": "android", "language": "de"}
    return await client.put("/devices", json=body, headers=account.headers if account else {})


async def list_tokens(database):
    async with database.connect_autocommit() as connection:
        return (await connection.scalars(select(Device.token).order_by(Device.token))).all()


async def test_guest_token_is_stored_once(client, database):
    await register_device(client)
    await register_device(client)

    assert await list_tokens(database) == ["fcm:token-1"]


async def test_new_token_replaces_the_one_of_the_same_session(client, database, account):
    await register_device(client, "old", account=account)

    await register_device(client, "new", account=account)

    assert await list_tokens(database) == ["new"]


async def test_sign_out_drops_only_the_token_of_that_device(client, database, account, sign_in):
    await register_device(client, "phone")
    await register_device(client, "phone", account=account)
    await register_device(client, "tablet", account=await sign_in(email=account.email))

    await client.post("/auth/sign-out", headers=account.headers)

    assert await list_tokens(database) == ["tablet"]


async def test_account_deletion_drops_every_token(client, database, account, sign_in):
    await register_device(client, account=await sign_in(email=account.email))

    await client.delete("/me", headers=account.headers)

    assert await list_tokens(database) == []


async def test_token_can_be_unregistered(client, database):
    await register_device(client)

    await client.delete("/devices/fcm:token-1")

    assert await list_tokens(database) == []


@pytest.mark.parametrize("token", ["", "with space", "\x00", "a" * 1025])
async def test_malformed_token_is_refused(client, token):
    assert get_error(await register_device(client, token)) == (422, "invalid_request")


async def test_guest_registrations_are_limited_per_client(client, monkeypatch):
    monkeypatch.setattr(router, "MAX_GUEST_REGISTRATIONS_PER_CLIENT_PER_HOUR", 1)
    await register_device(client, "first")

    response = await register_device(client, "second")

    assert get_error(response) == (429, "rate_limited")


async def test_maintenance_drops_the_oldest_guests_over_the_bound(
    client, database, account, clock, monkeypatch
):
    monkeypatch.setattr(service, "MAX_GUEST_DEVICES", 1)
    await register_device(client, "account", account=account)
    await register_device(client, "old-guest")
    clock.advance(minutes=1)
    await register_device(client, "new-guest")

    await run_maintenance(database, clock)

    assert await list_tokens(database) == ["account", "new-guest"]
