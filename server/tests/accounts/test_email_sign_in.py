import asyncio

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import select

from tests.support.accounts import create_bearer_headers
from tests.support.errors import get_error
from true_crime_story.accounts.models import EmailCode

EMAIL = "reader@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/email/request", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/email/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


@pytest.fixture
async def code(client, mailer):
    await request_code(client)
    return mailer.last_codes[EMAIL]


async def test_mailed_code_signs_in_to_a_new_account(client, code):
    result = (await verify_code(client, code)).json()

    profile = (await client.get("/me", headers=create_bearer_headers(result["token"]))).json()
    assert result["isNewAccount"] is True
    assert (profile["id"], profile["email"]) == (result["userId"], EMAIL)


async def test_known_address_signs_in_to_its_account(client, sign_in, code):
    account = await sign_in(email=EMAIL)

    result = (await verify_code(client, code)).json()

    assert (result["userId"], result["isNewAccount"]) == (str(account.user_id), False)


async def test_request_does_not_reveal_whether_the_account_exists(client, account):
    known = await request_code(client, account.email)
    unknown = await request_code(client, EMAIL)

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (202, b"")
    )


async def test_letter_case_and_surrounding_spaces_in_an_address_change_nothing(client, mailer):
    await request_code(client, " Reader@Example.COM ")

    response = await verify_code(client, mailer.last_codes[EMAIL], "READER@example.com")

    assert response.status_code == 200


@pytest.mark.parametrize("digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "０１２３４５６７８９"])
async def test_code_is_accepted_with_spaces_and_in_any_script(client, code, digits):
    typed_code = " ".join(digits[int(digit)] for digit in code)

    response = await verify_code(client, typed_code)

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["", "reader", "a@example.com\r\nBcc: b@example.com"])
async def test_malformed_address_is_refused(client, email):
    response = await request_code(client, email)

    assert get_error(response) == (422, "invalid_request")


async def test_wrong_code_is_refused(client, code):
    response = await verify_code(client, get_wrong_code(code))

    assert get_error(response) == (400, "invalid_code")


async def test_code_of_another_address_is_refused(client, code):
    response = await verify_code(client, code, "other@example.com")

    assert response.status_code == 400


@pytest.mark.parametrize(
    ("wrong_attempt_count", "expected"), [(4, (200, None)), (5, (400, "code_expired"))]
)
async def test_code_allows_five_attempts(client, code, wrong_attempt_count, expected):
    for _ in range(wrong_attempt_count):
        await verify_code(client, get_wrong_code(code))

    response = await verify_code(client, code)

    assert get_error(response) == expected


async def test_simultaneous_guesses_get_no_extra_attempts(client, code):
    responses = await asyncio.gather(
        *(verify_code(client, get_wrong_code(code)) for _ in range(20))
    )

    assert [get_error(response) for response in responses].count((400, "invalid_code")) == 5


@pytest.mark.parametrize(
    ("seconds", "expected"), [(599, (200, None)), (600, (400, "code_expired"))]
)
async def test_code_lasts_ten_minutes(client, clock, code, seconds, expected):
    clock.advance(seconds=seconds)

    response = await verify_code(client, code)

    assert get_error(response) == expected


async def test_code_signs_in_once_even_when_sent_simultaneously(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_new_code_restores_the_attempts(client, mailer, code):
    for _ in range(5):
        await verify_code(client, get_wrong_code(code))
    await request_code(client)

    response = await verify_code(client, mailer.last_codes[EMAIL])

    assert response.status_code == 200


async def test_code_is_not_stored_in_clear(database, code):
    async with database.connect_autocommit() as connection:
        stored_row = (await connection.execute(select(EmailCode))).one()

    assert code not in stored_row


async def test_address_gets_five_codes_an_hour(client):
    responses = await asyncio.gather(*(request_code(client) for _ in range(7)))

    assert sorted(map(get_error, responses)) == [(202, None)] * 5 + [(429, "rate_limited")] * 2


async def test_address_limit_ends_after_an_hour(client, clock):
    for _ in range(6):
        await request_code(client)
    clock.advance(hours=1)

    response = await request_code(client)

    assert response.status_code == 202


async def test_client_address_is_limited_across_email_addresses(client, settings):
    settings.sign_in_requests_per_client_per_hour = 1
    await request_code(client, "first@example.com")

    response = await request_code(client, "second@example.com")

    assert get_error(response) == (429, "rate_limited")


async def test_limit_of_one_client_does_not_affect_another(app, client, settings):
    settings.sign_in_requests_per_client_per_hour = 1
    await request_code(client, "first@example.com")
    transport = ASGITransport(app, client=("127.0.0.2", 1234))

    async with AsyncClient(transport=transport, base_url="http://test") as other_client:
        response = await request_code(other_client, "second@example.com")

    assert response.status_code == 202
