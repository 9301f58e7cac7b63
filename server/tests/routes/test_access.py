import pytest
from fastapi import FastAPI
from fastapi.routing import iter_route_contexts

from tests.support.route_table import ROLES, ROUTE_ROWS, SIGN_IN_REDIRECT


def list_routes(app, prefix=""):
    """HEAD shares its handler with GET. Static files and the WebSocket have no methods."""
    for context in iter_route_contexts(app.routes):
        mounted_app = getattr(context.route, "app", None)
        if isinstance(mounted_app, FastAPI):
            yield from list_routes(mounted_app, prefix + context.path)
        for method in (context.methods or set()) - {"HEAD"}:
            yield f"{method} {prefix}{context.path_format}"


def get_outcome(row, response):
    if response.headers.get("Location") == "/editor/sign-in":
        return SIGN_IN_REDIRECT
    if response.is_error and response.headers["Content-Type"] == "application/json":
        return response.json()["code"]
    return row.read_result(response)


async def test_table_has_every_route(app):
    assert {row.route for row in ROUTE_ROWS} == set(list_routes(app))


@pytest.mark.parametrize("row", ROUTE_ROWS, ids=lambda row: row.route)
async def test_each_role_gets_its_outcome(send_row, row):
    outcomes = {role: get_outcome(row, await send_row(row, role)) for role in ROLES}

    assert outcomes == dict(zip(ROLES, row.expected, strict=True))
