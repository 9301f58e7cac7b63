import re

CODE_PATTERN = re.compile(r"\d{6}")


class ConsoleMailer:
    """Prints each sign-in code instead of mailing it, and keeps the last one per recipient."""

    def __init__(self) -> None:
        self.last_codes: dict[str, str] = {}

    async def send_mail(self, *, recipient: str, subject: str, body: str, html_body: str) -> None:
        print(f"Mail to {recipient}: {subject}", flush=True)
        if match := CODE_PATTERN.search(body):
            self.last_codes[recipient] = match.group()
