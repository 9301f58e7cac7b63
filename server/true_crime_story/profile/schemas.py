from datetime import datetime
from uuid import UUID

from pydantic import Field

from true_crime_story.accounts.models import LineSpacing, PageTheme
from true_crime_story.language import Language
from true_crime_story.schemas import Schema
from true_crime_story.subscriptions.schemas import SubscriptionDetails
from true_crime_story.unlocks.schemas import WeeklyUnlock


class Profile(Schema):
    id: UUID
    email: str | None
    language: Language
    text_size: int
    line_spacing: LineSpacing
    page_theme: PageTheme
    alerts_on: bool
    premium_until: datetime | None = Field(description="Null unless the reader has Premium now.")
    trial_used: bool
    subscription: SubscriptionDetails | None = Field(description="Null without any purchase.")
    weekly_unlock: WeeklyUnlock


class ProfileUpdate(Schema):
    """A preference that is omitted or null keeps its value."""

    language: Language | None = None
    text_size: int | None = Field(None, ge=14, le=28)
    line_spacing: LineSpacing | None = None
    page_theme: PageTheme | None = None
    alerts_on: bool | None = None
