import pytest
from httpx2 import ASGITransport, AsyncClient
from typer.testing import CliRunner

from dev.__main__ import cli
from dev.app import create_dev_app


def test_unreachable_database_is_reported_in_one_line(tmp_path):
    database_url = f"postgresql:///stories?host={tmp_path}"

    result = CliRunner().invoke(cli, ["prepare"], env={"DATABASE_URL": database_url})

    [line] = result.output.splitlines()
    assert (result.exit_code, "DATABASE_URL" in line) == (1, True)


@pytest.mark.parametrize(("with_test_controls", "expected_status"), [(True, 204), (False, 404)])
async def test_clock_route_exists_only_with_test_controls(
    settings, with_test_controls, expected_status
):
    app = create_dev_app(settings, with_test_controls=with_test_controls)

    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        response = await client.put("/dev/clock", json={"now": None})

    assert response.status_code == expected_status
