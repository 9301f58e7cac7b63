from datetime import datetime
from uuid import UUID

from pydantic import Field

from true_crime_story.access.schemas import CaseAccess
from true_crime_story.schemas import Schema


class WeeklyUnlock(Schema):
    is_available: bool
    next_available_at: datetime = Field(description="The start of next week: Friday 00:00 UTC.")
    case_id: UUID | None = Field(description="The case that this week's unlock was used on.")


class UnlockRequest(Schema):
    case_id: UUID


class UnlockResult(Schema):
    case_id: UUID
    access: CaseAccess
    weekly_unlock: WeeklyUnlock
