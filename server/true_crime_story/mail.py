"""Outgoing mail."""

import smtplib
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import anyio

from true_crime_story.http_client import get_tls_context
from true_crime_story.settings import Settings

SMTP_TIMEOUT_SECONDS = 15
MAX_SMTP_CONNECTIONS = 20


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str, html_body: str) -> None:
        """Deliver a message in plain text and HTML, or raise OSError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # With its own limiter, a hanging SMTP server cannot occupy the threads that serve files.
        self._limiter = anyio.CapacityLimiter(MAX_SMTP_CONNECTIONS)

    async def send_mail(self, *, recipient: str, subject: str, body: str, html_body: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.mail_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(body, cte="quoted-printable")
        message.add_alternative(html_body, subtype="html", cte="quoted-printable")
        await anyio.to_thread.run_sync(self._send_message, message, limiter=self._limiter)

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._connect() as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=get_tls_context())
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=get_tls_context()
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
