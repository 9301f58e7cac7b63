"""What the calendar and a case's page show: status, missing content, counts and history."""

import math
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from true_crime_story.accounts.models import User
from true_crime_story.cases.models import Case, CaseStatus, CaseTranslation, Chapter
from true_crime_story.clock import WEEK, get_week_start
from true_crime_story.language import Language
from true_crime_story.publishing.models import CaseChange
from true_crime_story.publishing.scheduling import is_released
from true_crime_story.unlocks.models import Unlock
from true_crime_story.votes.models import VoteCount

MIN_CALENDAR_WEEK_COUNT = 5
SCHEDULING_WEEK_COUNT = 53
EARLIER_RELEASES_PER_PAGE = 26
OVERVIEW_LOAD_OPTIONS = (selectinload(Case.translations), selectinload(Case.verdict_options))


@dataclass(frozen=True)
class LanguageCoverage:
    has_text: bool
    has_case_file: bool
    has_verdict_labels: bool
    has_audio: bool


@dataclass(frozen=True)
class CaseOverview:
    case: Case
    english: CaseTranslation
    status: CaseStatus
    coverage_by_language: dict[Language, LanguageCoverage]
    vote_count: int
    unlock_count: int


@dataclass(frozen=True)
class Calendar:
    # The current week comes first. None marks an empty Friday.
    overviews_by_friday: dict[datetime, CaseOverview | None]
    drafts: list[CaseOverview]
    # One page of them, newest first. Pages are numbered from 1.
    earlier_releases: list[CaseOverview]
    page_number: int
    page_count: int


def find_translation(case: Case, language: Language) -> CaseTranslation | None:
    return next((item for item in case.translations if item.language == language), None)


def get_english_translation(case: Case) -> CaseTranslation:
    return next(item for item in case.translations if item.language == Language.EN)


async def load_calendar(session: AsyncSession, *, page_number: int, now: datetime) -> Calendar:
    """A `page_number` past the last page selects the last."""
    week_start = get_week_start(now)
    is_earlier = Case.release_at < week_start
    earlier_count = (await session.execute(select(func.count()).where(is_earlier))).scalar_one()
    page_count = max(1, math.ceil(earlier_count / EARLIER_RELEASES_PER_PAGE))
    page_number = min(page_number, page_count)
    page_case_ids = (
        select(Case.id)
        .where(is_earlier)
        .order_by(Case.release_at.desc())
        .offset((page_number - 1) * EARLIER_RELEASES_PER_PAGE)
        .limit(EARLIER_RELEASES_PER_PAGE)
    )
    query = (
        select(Case)
        .where(Case.release_at.is_(None) | ~is_earlier | Case.id.in_(page_case_ids))
        .options(*OVERVIEW_LOAD_OPTIONS)
        .order_by(Case.release_at.desc(), Case.slug)
    )
    overviews = await build_overviews(session, cases=list(await session.scalars(query)), now=now)
    dated_overviews = {item.case.release_at: item for item in overviews if item.case.release_at}
    last_week_index = (max(dated_overviews, default=week_start) - week_start) // WEEK
    fridays = _list_fridays(now, max(MIN_CALENDAR_WEEK_COUNT, last_week_index + 2))
    return Calendar(
        overviews_by_friday={friday: dated_overviews.get(friday) for friday in fridays},
        drafts=[item for item in overviews if item.status == CaseStatus.DRAFT],
        earlier_releases=[item for friday, item in dated_overviews.items() if friday < week_start],
        page_number=page_number,
        page_count=page_count,
    )


async def build_overviews(
    session: AsyncSession, *, cases: list[Case], now: datetime
) -> list[CaseOverview]:
    case_ids = [case.id for case in cases]
    vote_rows = await session.execute(
        select(VoteCount.case_id, func.sum(VoteCount.vote_count))
        .where(VoteCount.case_id.in_(case_ids))
        .group_by(VoteCount.case_id)
    )
    unlock_rows = await session.execute(
        select(Unlock.case_id, func.count())
        .where(Unlock.case_id.in_(case_ids))
        .group_by(Unlock.case_id)
    )
    audio_rows = await session.execute(
        select(Chapter.case_id, Chapter.language)
        .where(Chapter.case_id.in_(case_ids))
        .group_by(Chapter.case_id, Chapter.language)
        .having(func.bool_and(Chapter.audio.any()))
    )
    vote_counts, unlock_counts = dict(vote_rows.all()), dict(unlock_rows.all())
    keys_with_audio = {(case_id, language) for case_id, language in audio_rows}
    return [
        CaseOverview(
            case=case,
            english=get_english_translation(case),
            status=_get_status(case, now),
            coverage_by_language={
                language: _get_coverage(
                    case, language, has_audio=(case.id, language) in keys_with_audio
                )
                for language in Language
            },
            vote_count=vote_counts.get(case.id, 0),
            unlock_count=unlock_counts.get(case.id, 0),
        )
        for case in cases
    ]


async def list_free_fridays(session: AsyncSession, *, now: datetime) -> list[datetime]:
    """Include the Friday of the current week if it has no case."""
    release_times = set(await session.scalars(select(Case.release_at)))
    fridays = _list_fridays(now, SCHEDULING_WEEK_COUNT)
    return [friday for friday in fridays if friday not in release_times]


async def load_vote_counts(session: AsyncSession, *, case_id: UUID) -> dict[UUID, int]:
    query = select(VoteCount.option_id, VoteCount.vote_count).where(VoteCount.case_id == case_id)
    return dict((await session.execute(query)).all())


async def load_history(
    session: AsyncSession, *, case_id: UUID
) -> list[tuple[CaseChange, str | None]]:
    """Return each change with its editor's address, newest first."""
    rows = await session.execute(
        select(CaseChange, User.email)
        .outerjoin(User)
        .where(CaseChange.case_id == case_id)
        .order_by(CaseChange.id.desc())
    )
    return list(rows)


def _list_fridays(now: datetime, week_count: int) -> list[datetime]:
    return [get_week_start(now) + week_index * WEEK for week_index in range(week_count)]


def _get_status(case: Case, now: datetime) -> CaseStatus:
    """Use the clock, since the stored status waits for the maintenance job."""
    return CaseStatus.RELEASED if is_released(case, now) else case.status


def _get_coverage(case: Case, language: Language, *, has_audio: bool) -> LanguageCoverage:
    translation = find_translation(case, language)
    if translation is None:
        return LanguageCoverage(
            has_text=False, has_case_file=False, has_verdict_labels=False, has_audio=False
        )
    return LanguageCoverage(
        has_text=True,
        has_case_file=any((translation.case_file or {}).values()),
        has_verdict_labels=bool(translation.verdict_question and case.verdict_options)
        and all(language in option.labels_by_language for option in case.verdict_options),
        has_audio=has_audio,
    )
