import asyncio
import email
import email.policy
import re
from functools import partial

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from true_crime_story.language import Language
from true_crime_story.mail import SmtpMailer

EMAIL = "reader@example.com"


class Inbox:
    def __init__(self):
        self.messages = []
        self.logins = []
        self.reply = "250 OK"
        self.message_received = asyncio.Event()
        self.may_reply = asyncio.Event()
        self.may_reply.set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        self.message_received.set()
        await self.may_reply.wait()
        return self.reply

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
async def inbox(settings):
    inbox = Inbox()
    create_protocol = partial(
        SMTP, inbox, hostname="localhost", authenticator=inbox.record_login, auth_require_tls=False
    )
    server = await asyncio.get_running_loop().create_server(create_protocol, settings.smtp_host, 0)
    settings.smtp_port = server.sockets[0].getsockname()[1]
    yield inbox
    inbox.may_reply.set()
    server.close()


@pytest.fixture
def mailer(settings, inbox):
    return SmtpMailer(settings)


async def request_code(client, **fields):
    return await client.post("/auth/email/request", json={"email": EMAIL, **fields})


@pytest.mark.parametrize("language", Language)
async def test_delivered_message_holds_a_working_code(client, inbox, language):
    await request_code(client, language=language)
    [message] = inbox.messages
    [code] = re.findall(r"\d{6}", message.get_body("plain").get_content())

    response = await client.post("/auth/email/verify", json={"email": message["To"], "code": code})

    assert response.status_code == 200


async def test_message_is_in_the_requested_language(client, inbox):
    await request_code(client, language="ru")

    assert "ваш код" in inbox.messages[0]["Subject"]


@pytest.mark.parametrize(("language", "direction"), [("ar", "rtl"), ("ja", "ltr")])
async def test_html_part_has_the_direction_of_its_language(client, inbox, language, direction):
    await request_code(client, language=language)

    html = inbox.messages[0].get_body("html").get_content()

    assert f'<div lang="{language}" dir="{direction}"' in html


async def test_configured_credentials_are_sent(client, inbox, settings):
    settings.smtp_username, settings.smtp_password = "mailer", SecretStr("smtp-password")

    await request_code(client)

    assert inbox.logins == [(b"mailer", b"smtp-password")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_nothing_is_sent_in_clear_when_encryption_is_required(
    client, inbox, settings, security
):
    settings.smtp_security = security

    await request_code(client)

    assert inbox.messages == []


async def test_refused_message_is_logged_without_its_recipient(client, inbox, caplog):
    inbox.reply = f"550 No such user {EMAIL}"

    await request_code(client)

    assert "Sending a sign-in code failed" in caplog.text
    assert EMAIL not in caplog.text


async def test_other_requests_continue_while_smtp_hangs(client, inbox):
    inbox.may_reply.clear()
    hanging_request = asyncio.create_task(request_code(client))
    await asyncio.wait_for(inbox.message_received.wait(), 30)

    response = await client.post("/auth/nonce")

    assert (response.status_code, hanging_request.done()) == (201, False)
    inbox.may_reply.set()
    await hanging_request
