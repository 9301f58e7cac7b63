"""Requests for the shelf and highlights. `updated_at` defaults to the start of the test week."""

from uuid import uuid4

from tests.support.clock import WEEK_START


async def save_case(client, account, case_id, *, updated_at=WEEK_START):
    body = {"updatedAt": updated_at.isoformat()}
    return await client.put(f"/shelf/{case_id}", json=body, headers=account.headers)


async def remove_case(client, account, case_id, *, updated_at=WEEK_START):
    params = {"updatedAt": updated_at.isoformat()}
    return await client.delete(f"/shelf/{case_id}", params=params, headers=account.headers)


def build_highlight(chapter_id):
    return {
        "id": str(uuid4()),
        "chapterId": str(chapter_id),
        "start": 4,
        "end": 8,
        "quote": "lamp",
        "isDeleted": False,
    }


async def send_highlight(client, account, highlight, *, updated_at=WEEK_START, **fields):
    body = {**highlight, "updatedAt": updated_at.isoformat(), **fields}
    return await client.put("/highlights", json=body, headers=account.headers)


async def fetch_items(client, account, path):
    return (await client.get(path, headers=account.headers)).json()["items"]
