import pytest

from tests.support.rows import count_rows
from true_crime_story.accounts.email_codes import MAX_ATTEMPTS, MAX_REQUESTS_PER_ADDRESS_PER_HOUR
from true_crime_story.accounts.models import User


async def request_code(client, email):
    return await client.post("/delete-account", data={"email": email})


async def confirm_deletion(client, email, code):
    return await client.post("/delete-account/confirm", data={"email": email, "code": code})


@pytest.fixture
async def code(client, account, mailer):
    await request_code(client, f" {account.email.upper()} ")
    return mailer.last_codes[account.email]


async def test_mailed_code_deletes_the_account(client, account, database, code):
    response = await confirm_deletion(client, account.email, code)

    assert "Your account is deleted" in response.text
    assert await count_rows(database, User) == 0


@pytest.mark.usefixtures("code")
async def test_wrong_code_deletes_nothing(client, account, database):
    response = await confirm_deletion(client, account.email, "1")

    assert "That code isn’t right" in response.text
    assert await count_rows(database, User) == 1


async def test_code_of_another_address_deletes_nothing(client, sign_in, database, code):
    other_account = await sign_in()

    await confirm_deletion(client, other_account.email, code)

    assert await count_rows(database, User) == 2


async def test_wrong_attempts_use_up_the_code(client, account, code):
    for _ in range(MAX_ATTEMPTS):
        await confirm_deletion(client, account.email, "1")

    response = await confirm_deletion(client, account.email, code)

    assert "That code has expired" in response.text


async def test_request_does_not_reveal_whether_the_account_exists(client, sign_in):
    page_without_account = (await request_code(client, "reader@example.com")).text
    await sign_in(email="reader@example.com")

    assert (await request_code(client, "reader@example.com")).text == page_without_account


async def test_verified_address_without_an_account_gets_the_no_account_page(client, mailer):
    await request_code(client, "reader@example.com")

    response = await confirm_deletion(
        client, "reader@example.com", mailer.last_codes["reader@example.com"]
    )

    assert "No account uses this address" in response.text


@pytest.mark.parametrize("email", ["", '"><script>', "a\x00@example.com"])
async def test_invalid_address_is_shown_again_as_text(client, email):
    response = await request_code(client, email)

    assert "Enter a valid email address" in response.text
    assert "<script>" not in response.text


async def test_code_requests_are_limited(client, account):
    for _ in range(MAX_REQUESTS_PER_ADDRESS_PER_HOUR):
        await request_code(client, account.email)

    response = await request_code(client, account.email)

    assert "Too many codes were requested" in response.text
