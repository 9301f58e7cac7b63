import asyncio

from tests.support.accounts import add_subscription
from tests.support.clock import WEEK_START
from tests.support.errors import get_error
from tests.support.rows import list_rows_by_table
from tests.support.unlocks import unlock_case
from tests.support.writes import build_highlight, save_case, send_highlight
from true_crime_story.clock import WEEK
from true_crime_story.migrations.metadata import load_metadata


async def test_deletion_leaves_no_row_with_the_id_or_the_address(
    client, account, database, publish_case, clock
):
    case = await publish_case(release_at=WEEK_START - WEEK)
    progress = {"caseId": str(case.id), "chapterIndex": 0, "offset": 0, "updatedAt": str(clock.now)}
    responses = [
        await client.put("/progress", json=progress, headers=account.headers),
        await save_case(client, account, case.id),
        await send_highlight(client, account, build_highlight(case.chapters[0].id)),
        await unlock_case(client, account, case),
        await client.post("/auth/email/request", json={"email": account.email}),
    ]
    assert all(response.is_success for response in responses)
    await add_subscription(database, account, until=clock.now + WEEK)

    await client.delete("/me", headers=account.headers)

    dump = str(await list_rows_by_table(database))
    assert str(account.user_id) not in dump
    assert account.email not in dump


def test_every_user_id_column_is_cleared_with_its_user():
    columns = [table.c.user_id for table in load_metadata().sorted_tables if "user_id" in table.c]

    columns_without_rule = [
        str(column) for column in columns if not any(key.ondelete for key in column.foreign_keys)
    ]

    assert columns_without_rule == []


async def test_deletion_signs_out_every_device(client, account, sign_in):
    other_device = await sign_in(email=account.email)
    await client.delete("/me", headers=account.headers)

    response = await client.get("/me", headers=other_device.headers)

    assert get_error(response) == (401, "session_expired")


async def test_deletion_keeps_other_accounts(client, account, sign_in):
    other_reader = await sign_in()
    await client.delete("/me", headers=account.headers)

    response = await client.get("/me", headers=other_reader.headers)

    assert response.status_code == 200


async def test_simultaneous_deletions_delete_once(client, account):
    responses = await asyncio.gather(
        *(client.delete("/me", headers=account.headers) for _ in range(2))
    )

    assert sorted(map(get_error, responses)) == [(204, None), (401, "session_expired")]
