"""Two devices send votes, shelf changes, highlights and progress, and replay some of them."""

import asyncio
import random
from dataclasses import dataclass
from datetime import timedelta

import pytest

from tests.support.clock import WEEK_START
from tests.support.votes import fetch_counts
from tests.support.writes import build_highlight, fetch_items
from true_crime_story.clock import WEEK

WRITE_COUNT = 40
REPLAY_COUNT_PER_DEVICE = 8
KEY_FIELDS_BY_RESOURCE = {
    "/votes": "caseId",
    "/shelf": "caseId",
    "/highlights": "id",
    "/progress": "caseId",
}


@dataclass(frozen=True)
class Write:
    resource: str
    # The fields that the stored record has if this write is the latest.
    record: dict

    @property
    def key(self):
        return self.resource, self.record[KEY_FIELDS_BY_RESOURCE[self.resource]]


def generate_writes(generator, cases):
    """Return writes to a few records, oldest first, with distinct timestamps."""
    highlights = [build_highlight(case.chapters[0].id) for case in cases]
    writes = []
    for index in range(WRITE_COUNT):
        case = generator.choice(cases)
        case_id = str(case.id)
        is_deleted = generator.random() < 0.4
        records_by_resource = {
            "/votes": {
                "caseId": case_id,
                "optionId": str(generator.choice(case.verdict_options).id),
            },
            "/shelf": {"caseId": case_id, "isDeleted": is_deleted},
            "/highlights": generator.choice(highlights) | {"isDeleted": is_deleted},
            "/progress": {
                "caseId": case_id,
                "chapterIndex": generator.randrange(3),
                "offset": generator.random(),
            },
        }
        resource = generator.choice(list(records_by_resource))
        updated_at = f"{WEEK_START + timedelta(seconds=index):%Y-%m-%dT%H:%M:%SZ}"
        writes.append(Write(resource, records_by_resource[resource] | {"updatedAt": updated_at}))
    return writes


def split_into_device_queues(generator, writes):
    """Each device sends its writes in order, and repeats some at any later point."""
    queues = [[], []]
    for write in writes:
        generator.choice(queues).append(write)
    for queue in queues:
        for _ in range(REPLAY_COUNT_PER_DEVICE):
            index = generator.randrange(len(queue))
            queue.insert(generator.randint(index + 1, len(queue)), queue[index])
    return queues


async def send_write(client, device, write):
    resource, record = write.resource, write.record
    url = f"{resource}/{record['caseId']}" if resource in {"/votes", "/shelf"} else resource
    if resource == "/shelf" and record["isDeleted"]:
        params = {"updatedAt": record["updatedAt"]}
        response = await client.delete(url, params=params, headers=device.headers)
    else:
        response = await client.put(url, json=record, headers=device.headers)
    response.raise_for_status()


async def send_queues(generator, client, devices, queues):
    """In each step one device sends a run of writes, or both do at the same time."""

    async def send_run(device, queue, length):
        for _ in range(min(length, len(queue))):
            await send_write(client, device, queue.pop(0))

    while any(queues):
        indexes = generator.choice([[0], [1], [0, 1]])
        await asyncio.gather(
            *(
                send_run(devices[index], queues[index], generator.randint(1, 12))
                for index in indexes
            )
        )


async def fetch_records(client, device):
    return {
        (resource, record[key_field]): record
        for resource, key_field in KEY_FIELDS_BY_RESOURCE.items()
        for record in await fetch_items(client, device, resource)
    }


def compute_expected_records(writes):
    """Apply the writes once each, in timestamp order."""
    records = {}
    for write in writes:
        previous = records.get(write.key, {})
        record = previous | write.record
        if write.resource == "/highlights":
            record.setdefault("createdAt", record["updatedAt"])
        if write.resource == "/progress":
            record["furthestChapterIndex"], record["furthestOffset"] = max(
                (record["chapterIndex"], record["offset"]),
                (previous.get("furthestChapterIndex", 0), previous.get("furthestOffset", 0)),
            )
        records[write.key] = record
    return {key: record for key, record in records.items() if not record.get("isDeleted")}


@pytest.mark.parametrize("seed", range(8))
async def test_any_interleaving_converges_on_the_latest_writes(
    client, account, sign_in, case, publish_case, seed
):
    generator = random.Random(seed)
    cases = [case, await publish_case("older", release_at=WEEK_START - WEEK)]
    devices = [account, await sign_in(email=account.email)]
    writes = generate_writes(generator, cases)

    await send_queues(generator, client, devices, split_into_device_queues(generator, writes))

    expected_records = compute_expected_records(writes)
    for device in devices:
        records = await fetch_records(client, device)
        assert records.keys() == expected_records.keys()
        for key, expected_record in expected_records.items():
            assert records[key].items() >= expected_record.items()
    for voted_case in cases:
        if vote := expected_records.get(("/votes", str(voted_case.id))):
            assert await fetch_counts(client, account, voted_case) == [
                int(str(option.id) == vote["optionId"]) for option in voted_case.verdict_options
            ]
