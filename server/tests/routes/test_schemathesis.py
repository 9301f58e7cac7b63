"""Schemathesis over openapi.json, against a server on loopback whose services are stand-ins."""

import os
import sys
from pathlib import Path

import anyio
import pytest

from dev.settings import SERVER_DIRECTORY

SCHEMATHESIS_PATH = Path(sys.executable).with_name("schemathesis")
TIMEOUT_SECONDS = 600
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
]
# After either of them, every other request would only get 401.
REVOKING_OPERATIONS = ["sign_out", "delete_account"]


@pytest.fixture
def run_schemathesis(server_process, account, case, tmp_path):
    # With stored ids, requests get past the lookup. test_extreme_values.py varies the ids.
    (tmp_path / "schemathesis.toml").write_text(
        f"""
        [parameters]
        "path.case_id" = "{case.id}"
        "path.chapter_id" = "{case.chapters[0].id}"
        "body.caseId" = "{case.id}"
        "body.chapterId" = "{case.chapters[0].id}"
        "body.optionId" = "{case.verdict_options[0].id}"
        """
    )

    async def run_schemathesis(*options):
        command = [
            SCHEMATHESIS_PATH,
            "run",
            SERVER_DIRECTORY / "openapi.json",
            f"--url={server_process.url}",
            f"--header=Authorization: Bearer {account.token}",
            f"--checks={','.join(CHECKS)}",
            "--phases=fuzzing",
            "--seed=1",
            "--max-examples=15",
            "--max-redirects=0",
            "--generation-database=none",
            "--generation-with-security-parameters=false",
            "--suppress-health-check=all",
            *options,
        ]
        environment = {**os.environ, "no_proxy": "127.0.0.1"}
        with anyio.fail_after(TIMEOUT_SECONDS):
            return await anyio.run_process(command, cwd=tmp_path, env=environment, check=False)

    return run_schemathesis


@pytest.mark.parametrize("selection", ["exclude", "include"])
async def test_generated_requests_get_replies_within_the_schema(run_schemathesis, selection):
    result = await run_schemathesis(
        *(f"--{selection}-operation-id={name}" for name in REVOKING_OPERATIONS)
    )

    assert result.returncode == 0, (result.stdout + result.stderr).decode()
