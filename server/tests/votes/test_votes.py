from datetime import timedelta

import pytest

from tests.support.case_files import build_case_files, replace_text
from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.votes import fetch_counts, send_vote
from true_crime_story.clock import WEEK
from true_crime_story.publishing.problems import InvalidCaseError

LATER = WEEK_START + timedelta(hours=1)
FILES_WITHOUT_QUARREL = replace_text(
    replace_text(build_case_files(), "case.yaml", ", quarrel", ""),
    "en/case.yaml",
    "    quarrel: A quarrel\n",
    "",
)


async def test_vote_returns_the_stored_record(client, account, case):
    response = await send_vote(client, account, case, 1)

    assert response.json() == {
        "caseId": str(case.id),
        "optionId": str(case.verdict_options[1].id),
        "updatedAt": "2030-03-01T00:00:00Z",
    }


async def test_results_list_every_option_and_the_total(client, account, sign_in, case):
    await send_vote(client, account, case, 0)
    await send_vote(client, await sign_in(), case, 2)

    response = await client.get(f"/votes/{case.id}/results", headers=account.headers)

    assert response.json()["totalCount"] == 2
    assert response.json()["options"] == [
        {"optionId": str(option.id), "voteCount": count}
        for option, count in zip(case.verdict_options, [1, 0, 1], strict=True)
    ]


async def test_changed_vote_moves_one_count(client, account, case):
    await send_vote(client, account, case, 0)

    await send_vote(client, account, case, 1, updated_at=LATER)

    assert await fetch_counts(client, account, case) == [0, 1, 0]


@pytest.mark.parametrize("updated_at", [WEEK_START, LATER], ids=["replayed", "confirmed"])
async def test_repeated_vote_is_counted_once(client, account, case, updated_at):
    await send_vote(client, account, case, 0)

    await send_vote(client, account, case, 0, updated_at=updated_at)

    assert await fetch_counts(client, account, case) == [1, 0, 0]


async def test_older_vote_loses_and_returns_the_stored_one(client, account, case):
    stored = await send_vote(client, account, case, 0, updated_at=LATER)

    response = await send_vote(client, account, case, 1)

    assert response.json() == stored.json()
    assert await fetch_counts(client, account, case) == [1, 0, 0]


async def test_vote_with_a_future_timestamp_is_refused(client, account, case, clock):
    response = await send_vote(client, account, case, 0, updated_at=clock.now + WEEK)

    assert get_error(response) == (409, "updated_at_in_future")


async def test_option_of_another_case_is_refused(client, account, case, publish_case):
    other_case = await publish_case("other", release_at=WEEK_START - WEEK)
    body = {"optionId": str(other_case.verdict_options[0].id), "updatedAt": LATER.isoformat()}

    response = await client.put(f"/votes/{case.id}", json=body, headers=account.headers)

    assert get_error(response) == (404, "option_not_found")


async def test_vote_on_a_scheduled_case_is_refused(client, account, publish_case):
    case = await publish_case(release_at=WEEK_START + WEEK)

    assert get_error(await send_vote(client, account, case, 0)) == (404, "case_not_found")


async def test_results_are_refused_to_a_reader_who_has_not_voted(client, account, sign_in, case):
    await send_vote(client, await sign_in(), case, 0)

    response = await client.get(f"/votes/{case.id}/results", headers=account.headers)

    assert get_error(response) == (403, "vote_required")


async def test_results_are_refused_to_a_guest(client, case):
    assert get_error(await client.get(f"/votes/{case.id}/results")) == (403, "account_required")


async def test_second_device_lists_only_the_readers_own_vote(client, account, sign_in, case):
    vote = (await send_vote(client, account, case, 0)).json()
    await send_vote(client, await sign_in(), case, 1)
    second_device = await sign_in(email=account.email)

    response = await client.get("/votes", headers=second_device.headers)

    assert response.json() == {"items": [vote]}


async def test_account_deletion_uncounts_its_vote(client, account, sign_in, case):
    deleted_account = await sign_in()
    await send_vote(client, account, case, 0)
    await send_vote(client, deleted_account, case, 1)

    await client.delete("/me", headers=deleted_account.headers)

    assert await fetch_counts(client, account, case) == [1, 0, 0]


async def test_reordered_options_keep_their_votes(client, account, case, publish_case):
    await send_vote(client, account, case, 0)

    await publish_case(
        files=replace_text(build_case_files(), "case.yaml", "wave, wind", "wind, wave")
    )

    assert await fetch_counts(client, account, case) == [0, 1, 0]


async def test_option_with_votes_cannot_be_removed(client, account, case, publish_case):
    await send_vote(client, account, case, 2)

    with pytest.raises(InvalidCaseError, match="quarrel has votes and cannot be removed"):
        await publish_case(files=FILES_WITHOUT_QUARREL)


async def test_option_whose_votes_moved_away_can_be_removed(client, account, case, publish_case):
    await send_vote(client, account, case, 2)
    await send_vote(client, account, case, 0, updated_at=LATER)

    await publish_case(files=FILES_WITHOUT_QUARREL)

    assert await fetch_counts(client, account, case) == [1, 0]
