"""This process's WebSocket clients, and the poll steps that queue events for them.

Each step compares the current state with the last one published, so events reach the clients of
every process, whichever process made the change.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from true_crime_story.accounts.models import SessionToken
from true_crime_story.cases.catalog import Catalog
from true_crime_story.clock import Clock
from true_crime_story.database import Database
from true_crime_story.events.schemas import (
    CaseReleasedEvent,
    CaseRevisedEvent,
    Event,
    ResultsEvent,
    ScheduleChangedEvent,
)
from true_crime_story.votes.counts import load_results
from true_crime_story.votes.models import Vote

VOTERS_QUERY = (
    select(SessionToken.id, Vote.case_id)
    .join(Vote, Vote.user_id == SessionToken.user_id)
    .where(
        SessionToken.id == any_(bindparam("token_ids")),
        SessionToken.expires_at > bindparam("now"),
        Vote.case_id == any_(bindparam("case_ids")),
    )
)


@dataclass
class ResultsWatch:
    token_id: UUID
    case_id: UUID
    last_message: str | None = None


@dataclass(eq=False)
class Subscriber:
    # Unbounded, because a connection whose send stalls is dropped within seconds.
    messages: asyncio.Queue[str] = field(default_factory=asyncio.Queue)
    watch: ResultsWatch | None = None


@dataclass(frozen=True)
class CatalogSnapshot:
    revisions_by_released_id: dict[UUID, int]
    upcoming_release_times: list[datetime]


class EventHub:
    def __init__(self, database: Database, catalog: Catalog, clock: Clock) -> None:
        self.subscribers: set[Subscriber] = set()
        self._database = database
        self._catalog = catalog
        self._clock = clock
        self._snapshot: CatalogSnapshot | None = None

    @contextmanager
    def add_subscriber(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers.remove(subscriber)

    async def publish_catalog_changes(self) -> None:
        if not self._catalog.is_loaded:
            return
        now = self._clock.get_current_time()
        snapshot = CatalogSnapshot(
            {case.id: case.revision for case in self._catalog.list_released_cases(now)},
            [case.release_at for case in self._catalog.list_scheduled_cases(now)],
        )
        for event in _compare_snapshots(self._snapshot or snapshot, snapshot):
            message = event.model_dump_json()
            for subscriber in self.subscribers:
                subscriber.messages.put_nowait(message)
        self._snapshot = snapshot

    async def publish_results(self) -> None:
        """Send changed results. The vote and the token are checked anew for every message."""
        watches = [(item, item.watch) for item in self.subscribers if item.watch]
        if not watches:
            return
        now = self._clock.get_current_time()
        messages = await self._load_results_messages({watch.case_id for _, watch in watches}, now)
        outdated_watches = [
            (subscriber, watch)
            for subscriber, watch in watches
            if watch.case_id in messages and watch.last_message != messages[watch.case_id]
        ]
        voters = await self._load_voters([watch for _, watch in outdated_watches], now)
        for subscriber, watch in outdated_watches:
            # The client may have subscribed again during the queries.
            if subscriber.watch is watch and (watch.token_id, watch.case_id) in voters:
                watch.last_message = messages[watch.case_id]
                subscriber.messages.put_nowait(watch.last_message)

    async def _load_results_messages(self, case_ids: set[UUID], now: datetime) -> dict[UUID, str]:
        cases = [case for case in self._catalog.list_released_cases(now) if case.id in case_ids]
        async with self._database.connect_autocommit() as connection:
            results_by_case_id = await load_results(connection, cases=cases)
        return {
            case_id: ResultsEvent(results=results).model_dump_json()
            for case_id, results in results_by_case_id.items()
        }

    async def _load_voters(
        self, watches: list[ResultsWatch], now: datetime
    ) -> set[tuple[UUID, UUID]]:
        """Return the (token id, case id) pairs whose token is valid and whose user voted."""
        if not watches:
            return set()
        parameters = {
            "token_ids": [watch.token_id for watch in watches],
            "case_ids": list({watch.case_id for watch in watches}),
            "now": now,
        }
        async with self._database.connect_autocommit() as connection:
            rows = await connection.execute(VOTERS_QUERY, parameters)
        return {(token_id, case_id) for token_id, case_id in rows}


def _compare_snapshots(previous: CatalogSnapshot, current: CatalogSnapshot) -> Iterator[Event]:
    for case_id, revision in current.revisions_by_released_id.items():
        if case_id not in previous.revisions_by_released_id:
            yield CaseReleasedEvent(case_id=case_id)
        elif revision != previous.revisions_by_released_id[case_id]:
            yield CaseRevisedEvent(case_id=case_id, revision=revision)
    if current.upcoming_release_times != previous.upcoming_release_times:
        yield ScheduleChangedEvent()
