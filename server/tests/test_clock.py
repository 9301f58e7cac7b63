from datetime import UTC, datetime, timedelta, timezone

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from true_crime_story.clock import WEEK, get_next_week_start, get_week_start

time_zones = st.integers(-12, 14).map(lambda hours: timezone(timedelta(hours=hours)))
moments = st.datetimes(timezones=time_zones).filter(lambda moment: 1 < moment.year < 9999)
reproducible = settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)


@reproducible
@given(moments)
def test_week_starts_on_friday_at_midnight_utc(moment):
    assert f"{get_week_start(moment):%A %T.%f %Z}" == "Friday 00:00:00.000000 UTC"


@reproducible
@given(moments)
def test_moment_lies_within_its_week(moment):
    week_start = get_week_start(moment)

    assert week_start <= moment < get_next_week_start(moment) == week_start + WEEK


def test_friday_midnight_belongs_to_the_new_week():
    friday = datetime(2030, 3, 1, tzinfo=UTC)

    assert get_week_start(friday) == friday
