"""The loop that polls PostgreSQL for the writes of other processes."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

from sqlalchemy.exc import SQLAlchemyError

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1

PollStep = Callable[[], Awaitable[None]]


@asynccontextmanager
async def run_polling(*steps: PollStep) -> AsyncIterator[None]:
    """Run `steps` in order before entering, and then once a second until the exit."""
    await _run_steps(steps)
    task = asyncio.create_task(_repeat_steps(steps))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _repeat_steps(steps: tuple[PollStep, ...]) -> None:
    while True:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        await _run_steps(steps)


async def _run_steps(steps: tuple[PollStep, ...]) -> None:
    # A step compares states rather than consuming changes, so the next run repairs a failed one.
    for step in steps:
        try:
            await step()
        except SQLAlchemyError as error:
            logger.error("Poll step %s failed: %s", step.__name__, error)
        except Exception:
            logger.exception("Poll step %s failed", step.__name__)
