"""The access rules. No other module decides what a reader may open."""

from datetime import UTC, datetime
from uuid import UUID

from true_crime_story.access.reader import Reader
from true_crime_story.access.schemas import AccessBadge, CaseAccess
from true_crime_story.clock import WEEK

GUEST_ACCESS = CaseAccess(
    badge=AccessBadge.FREE_PREVIEW, has_full_access=False, full_access_until=None
)
LOCKED_ACCESS = CaseAccess(badge=AccessBadge.PREMIUM, has_full_access=False, full_access_until=None)
UNLOCKED_ACCESS = CaseAccess(
    badge=AccessBadge.UNLOCKED,
    has_full_access=True,
    full_access_until=datetime(9999, 1, 1, tzinfo=UTC),
)


def get_case_access(
    *, reader: Reader | None, case_id: UUID, release_at: datetime, now: datetime
) -> CaseAccess:
    """Return the access of `reader`, which is None for a guest, to a released case."""
    if reader is None:
        return GUEST_ACCESS
    if case_id in reader.unlocked_case_ids:
        return UNLOCKED_ACCESS

    week_end = release_at + WEEK
    if now < week_end:
        return CaseAccess(
            badge=AccessBadge.OPEN,
            has_full_access=True,
            full_access_until=max(week_end, reader.premium_until or week_end),
        )
    return get_archive_access(reader)


def get_archive_access(reader: Reader | None) -> CaseAccess:
    """Return the access to every case that is past its week and that `reader` has not unlocked."""
    if reader is None:
        return GUEST_ACCESS
    if reader.premium_until:
        return CaseAccess(
            badge=AccessBadge.PREMIUM, has_full_access=True, full_access_until=reader.premium_until
        )
    return LOCKED_ACCESS


def can_read_chapter(*, reader: Reader | None, chapter_index: int, free_chapter_count: int) -> bool:
    return reader is not None or chapter_index < free_chapter_count
