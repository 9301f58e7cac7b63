import json
import logging

import pytest

from true_crime_story.logs import JsonFormatter


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, logger="true_crime_story")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


async def test_request_is_logged_by_its_route_without_the_query(client, log):
    await client.get("/health?signature=private")

    entry = json.loads(log.text)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/health", 200)
    assert "private" not in log.text


async def test_sign_in_logs_no_address_code_or_token(client, mailer, log):
    email = "reader@example.com"
    await client.post("/auth/email/request", json={"email": email})
    code = mailer.last_codes[email]

    response = await client.post("/auth/email/verify", json={"email": email, "code": code})

    assert "/auth/email/verify" in log.text
    assert [value for value in (email, code, response.json()["token"]) if value in log.text] == []


async def test_address_and_token_in_an_exception_are_redacted(account, log):
    error = ValueError(f"Refused {account.email} with {account.token}")

    logging.getLogger("library").error("Request failed", exc_info=error)

    assert json.loads(log.text)["exception"] == "ValueError: Refused [redacted] with [redacted]"
