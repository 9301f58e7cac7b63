"""Puts values that a generator rarely produces into each field of a valid request."""

import math
import re
from dataclasses import replace

import pytest
import schemathesis

from dev.settings import SERVER_DIRECTORY
from tests.support.route_table import API_ROWS, EDITOR_ROWS, PUBLIC_ROWS

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
EXTREME_VALUES = [
    "a\0b",
    "a\ud800b",
    "a" * 300,
    math.nan,
    math.inf,
    2**64,
    -1,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31",
]


def list_variants(row):
    names_by_part = {
        "path_values": re.findall(r"\{(\w+)\}", row.route),
        "query": row.query,
        "json": row.json or {},
        "form": row.form,
    }
    return [
        replace(row, **{part: {**getattr(row, part), name: value}})
        for part, names in names_by_part.items()
        for name in names
        for value in EXTREME_VALUES
    ]


def parametrize_rows(rows):
    rows_by_route = {row.route: row for row in rows if list_variants(row)}
    return pytest.mark.parametrize("row", rows_by_route.values(), ids=rows_by_route)


@parametrize_rows(API_ROWS)
async def test_api_answers_within_its_schema(send_row, row):
    method, path = row.route.split()
    operation = SCHEMA[path][method]

    for variant in list_variants(row):
        response = await send_row(variant, "reader")

        assert response.status_code < 500, variant
        assert str(response.status_code) in operation.definition.raw["responses"], variant
        operation.validate_response(response)


@parametrize_rows([*PUBLIC_ROWS, *EDITOR_ROWS])
async def test_page_answers_without_a_server_error(send_row, row):
    for variant in list_variants(row):
        response = await send_row(variant, "editor")

        assert response.status_code < 500, variant
