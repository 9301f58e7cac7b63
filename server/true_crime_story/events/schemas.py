"""The JSON text messages of `WS /events`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from true_crime_story.errors import ErrorResponse
from true_crime_story.schemas import SafeText, Schema
from true_crime_story.votes.schemas import VoteResults


class SubscribeMessage(Schema):
    """The only message that a client sends on `WS /events`. Each one replaces the last.

    Without it, a connection gets every event except `results`.
    """

    type: Literal["subscribe"]
    token: SafeText | None = Field(default=None, description="The session token.")
    case_id: UUID | None = Field(default=None, description="The case whose results to watch.")


class SubscribedEvent(Schema):
    type: Literal["subscribed"] = "subscribed"


class CaseReleasedEvent(Schema):
    type: Literal["case_released"] = "case_released"
    case_id: UUID


class CaseRevisedEvent(Schema):
    type: Literal["case_revised"] = "case_revised"
    case_id: UUID
    revision: int


class ScheduleChangedEvent(Schema):
    """The upcoming release times changed, by a release or by an editor."""

    type: Literal["schedule_changed"] = "schedule_changed"


class ResultsEvent(Schema):
    """The watched case's results: once the reader has voted, and then on each change."""

    type: Literal["results"] = "results"
    results: VoteResults


class ErrorEvent(ErrorResponse):
    """The last message before the server closes the connection."""

    type: Literal["error"] = "error"


Event = (
    SubscribedEvent
    | CaseReleasedEvent
    | CaseRevisedEvent
    | ScheduleChangedEvent
    | ResultsEvent
    | ErrorEvent
)


class ServerEvent(RootModel[Annotated[Event, Field(discriminator="type")]]):
    """A message that the server sends on `WS /events`."""
