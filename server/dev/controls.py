"""Routes by which end-to-end tests read sign-in codes and move the clock."""

from fastapi import APIRouter

from dev.clock import AdjustableClock
from dev.mailer import ConsoleMailer
from true_crime_story.accounts.schemas import EmailAddress
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.schemas import Schema, Timestamp


class MailedCode(Schema):
    code: str


class ClockUpdate(Schema):
    now: Timestamp | None


def create_controls_router(clock: AdjustableClock, mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/codes/{email}")
    async def get_last_code(email: EmailAddress) -> MailedCode:
        if email not in mailer.last_codes:
            raise ApiError(ErrorCode.NOT_FOUND, f"No code was mailed to {email}.")
        return MailedCode(code=mailer.last_codes[email])

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockUpdate) -> None:
        clock.set_current_time(body.now)

    return router
