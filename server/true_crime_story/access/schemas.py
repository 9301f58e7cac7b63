from datetime import datetime
from enum import StrEnum

from pydantic import ConfigDict

from true_crime_story.schemas import Schema


class AccessBadge(StrEnum):
    FREE_PREVIEW = "free_preview"
    OPEN = "open"
    UNLOCKED = "unlocked"
    PREMIUM = "premium"


class CaseAccess(Schema):
    """Full access opens the timeline, the map, the theories and the audio."""

    model_config = ConfigDict(frozen=True)

    badge: AccessBadge
    has_full_access: bool
    full_access_until: datetime | None
