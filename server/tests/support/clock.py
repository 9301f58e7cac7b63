from datetime import UTC, datetime, timedelta

# The Friday that starts the week in which every test runs.
WEEK_START = datetime(2030, 3, 1, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = WEEK_START + timedelta(days=2, hours=12)

    def get_current_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
