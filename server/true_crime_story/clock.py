"""The current time and the release week, which starts on Friday at 00:00 UTC."""

import calendar
from datetime import UTC, datetime, time, timedelta
from typing import Protocol

WEEK = timedelta(days=7)


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_week_start(moment: datetime) -> datetime:
    """Return the latest Friday 00:00 UTC at or before `moment`."""
    day = moment.astimezone(UTC).date()
    days_since_friday = (day.weekday() - calendar.FRIDAY) % 7
    return datetime.combine(day - timedelta(days=days_since_friday), time.min, UTC)


def get_next_week_start(moment: datetime) -> datetime:
    """Return the earliest Friday 00:00 UTC after `moment`."""
    return get_week_start(moment) + WEEK
