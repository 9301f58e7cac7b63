"""Requests that arrive together share a query, and must each get only their own answer."""

import asyncio

from tests.support.errors import get_error
from tests.support.votes import send_vote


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
