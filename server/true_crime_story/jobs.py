"""Timed maintenance. Releases, weeks and expiry follow the clock, not these jobs."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, update

from true_crime_story.accounts.models import EmailCode, RateLimit, SessionToken, SignInNonce
from true_crime_story.accounts.platform_sign_in import revoke_orphaned_apple_tokens
from true_crime_story.advisory_locks import try_acquire_lock
from true_crime_story.back_office.models import EditorSession, PendingUpload
from true_crime_story.cases.models import Case, CaseStatus
from true_crime_story.clock import Clock
from true_crime_story.database import Database
from true_crime_story.devices.models import Device
from true_crime_story.devices.service import delete_excess_guest_devices
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.unused_media import purge_unused_media
from true_crime_story.services import Services
from true_crime_story.subscriptions.refresh import refresh_subscriptions

logger = logging.getLogger(__name__)

EXPIRING_MODELS = (
    Device,
    EditorSession,
    EmailCode,
    PendingUpload,
    RateLimit,
    SessionToken,
    SignInNonce,
)


async def run_maintenance(database: Database, clock: Clock) -> None:
    """Mark due cases as released and purge expired rows, unless another process is doing so."""
    now = clock.get_current_time()
    async with database.begin_transaction() as session:
        if not await try_acquire_lock(session, "maintenance"):
            return
        released_slugs = await session.scalars(
            update(Case)
            .where(Case.status == CaseStatus.SCHEDULED, Case.release_at <= now)
            .values(status=CaseStatus.RELEASED)
            .returning(Case.slug)
        )
        for model in EXPIRING_MODELS:
            await session.execute(delete(model).where(model.expires_at <= now))
        await delete_excess_guest_devices(session)
    for slug in released_slugs:
        logger.info("Released case %s", slug)


@contextmanager
def schedule_jobs(database: Database, storage: MediaStorage, services: Services) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_maintenance, "interval", [database, services.clock], minutes=1)
    scheduler.add_job(
        revoke_orphaned_apple_tokens, "interval", [database, services.identity_verifier], hours=1
    )
    scheduler.add_job(
        refresh_subscriptions,
        "interval",
        [database, services.receipt_verifiers, services.clock],
        minutes=10,
    )
    scheduler.add_job(purge_unused_media, "cron", [database, storage, services.clock], hour=3)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
