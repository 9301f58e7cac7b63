from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system clock plus an offset, so that time keeps passing after an adjustment."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_current_time(self, now: datetime | None) -> None:
        """None returns to the system time."""
        self._offset = now - datetime.now(UTC) if now else timedelta()
