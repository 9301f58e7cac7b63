from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clock import WEEK_START
from true_crime_story.access.reader import Reader
from true_crime_story.access.service import can_read_chapter, get_case_access
from true_crime_story.clock import WEEK

CASE_ID = uuid4()
NOW = WEEK_START + timedelta(days=2)
WEEK_END = WEEK_START + WEEK
LAST_WEEK = WEEK_START - WEEK
TOMORROW = NOW + timedelta(days=1)
NEXT_MONTH = NOW + timedelta(days=30)


def create_reader(*, premium_until=None, unlocked_case_ids=()):
    return Reader(
        user_id=uuid4(),
        token_id=uuid4(),
        premium_until=premium_until,
        unlocked_case_ids=frozenset(unlocked_case_ids),
    )


@pytest.mark.parametrize(
    ("reader", "release_at", "expected"),
    [
        pytest.param(None, WEEK_START, ("free_preview", False, None), id="guest"),
        pytest.param(create_reader(), WEEK_START, ("open", True, WEEK_END), id="weekly case"),
        pytest.param(create_reader(), LAST_WEEK, ("premium", False, None), id="older case"),
        pytest.param(
            create_reader(unlocked_case_ids=[uuid4()]),
            LAST_WEEK,
            ("premium", False, None),
            id="another case unlocked",
        ),
        pytest.param(
            create_reader(premium_until=TOMORROW),
            LAST_WEEK,
            ("premium", True, TOMORROW),
            id="subscriber",
        ),
        pytest.param(
            create_reader(premium_until=TOMORROW),
            WEEK_START,
            ("open", True, WEEK_END),
            id="week outlasts subscription",
        ),
        pytest.param(
            create_reader(premium_until=NEXT_MONTH),
            WEEK_START,
            ("open", True, NEXT_MONTH),
            id="subscription outlasts week",
        ),
    ],
)
def test_access_follows_the_reader_and_the_release(reader, release_at, expected):
    access = get_case_access(reader=reader, case_id=CASE_ID, release_at=release_at, now=NOW)

    assert (access.badge, access.has_full_access, access.full_access_until) == expected


def test_unlock_outlasts_a_subscription():
    reader = create_reader(premium_until=NEXT_MONTH, unlocked_case_ids=[CASE_ID])

    access = get_case_access(reader=reader, case_id=CASE_ID, release_at=LAST_WEEK, now=NOW)

    assert (access.badge, access.full_access_until.year) == ("unlocked", 9999)


@pytest.mark.parametrize(
    ("now", "expected"), [(WEEK_END - timedelta(microseconds=1), True), (WEEK_END, False)]
)
def test_weekly_case_closes_seven_days_after_its_release(now, expected):
    access = get_case_access(
        reader=create_reader(), case_id=CASE_ID, release_at=WEEK_START, now=now
    )

    assert access.has_full_access is expected


@pytest.mark.parametrize(
    ("reader", "index", "expected"), [(None, 1, True), (None, 2, False), (create_reader(), 2, True)]
)
def test_chapters_after_the_free_ones_need_an_account(reader, index, expected):
    assert can_read_chapter(reader=reader, chapter_index=index, free_chapter_count=2) is expected
