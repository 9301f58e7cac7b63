"""Requests that arrive together share a query, and must each get only their own answer."""

import asyncio

from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.votes import send_vote
from tests.support.writes import fetch_items, save_case
from true_crime_story.clock import WEEK


async def test_simultaneous_requests_each_get_their_own_reader(client, sign_in):
    accounts = [await sign_in() for _ in range(5)]

    responses = await asyncio.gather(
        *(client.get("/me", headers=item.headers) for item in accounts)
    )

    assert [item.json()["email"] for item in responses] == [item.email for item in accounts]


async def test_revoked_token_fails_only_its_own_request(client, account, sign_in):
    signed_out_account = await sign_in()
    await client.post("/auth/sign-out", headers=signed_out_account.headers)

    responses = await asyncio.gather(
        *(client.get("/votes", headers=item.headers) for item in (signed_out_account, account))
    )

    assert list(map(get_error, responses)) == [(401, "session_expired"), (200, None)]


async def test_results_of_a_voter_do_not_reach_a_non_voter(client, account, sign_in, case):
    non_voter = await sign_in()
    await send_vote(client, account, case, 0)

    responses = await asyncio.gather(
        *(
            client.get(f"/votes/{case.id}/results", headers=item.headers)
            for item in (account, non_voter)
        )
    )

    assert list(map(get_error, responses)) == [(200, None), (403, "vote_required")]


async def test_simultaneous_lists_each_hold_their_own_records(client, sign_in, case):
    accounts = [await sign_in() for _ in range(3)]
    await save_case(client, accounts[1], case.id)

    lists = await asyncio.gather(*(fetch_items(client, item, "/shelf") for item in accounts))

    assert list(map(len, lists)) == [0, 1, 0]


async def test_vote_on_one_case_does_not_open_the_results_of_another(
    client, account, sign_in, case, publish_case
):
    other_case = await publish_case("other", release_at=WEEK_START - WEEK)
    other_account = await sign_in()
    await send_vote(client, account, case, 0)
    await send_vote(client, other_account, other_case, 0)

    responses = await asyncio.gather(
        client.get(f"/votes/{other_case.id}/results", headers=account.headers),
        client.get(f"/votes/{case.id}/results", headers=other_account.headers),
    )

    assert list(map(get_error, responses)) == [(403, "vote_required")] * 2
