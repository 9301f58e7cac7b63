from datetime import datetime
from uuid import UUID

from true_crime_story.schemas import Schema, Timestamp


class VoteUpdate(Schema):
    option_id: UUID
    updated_at: Timestamp


class Vote(Schema):
    case_id: UUID
    option_id: UUID
    updated_at: datetime


class VoteList(Schema):
    items: list[Vote]


class OptionResult(Schema):
    option_id: UUID
    vote_count: int


class VoteResults(Schema):
    """`options` has every option of the case, in display order."""

    case_id: UUID
    total_count: int
    options: list[OptionResult]
