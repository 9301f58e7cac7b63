"""Checks the wheel in a clean environment outside the checkout: `python -m dev.check_wheel`."""

import os
import secrets
import socket
import subprocess
import sys
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from importlib.metadata import distributions
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from dev.databases import (
    create_temporary_database,
)
from dev.settings import SERVER_DIRECTORY, DevSettings

CASE_DIRECTORY = SERVER_DIRECTORY.parent / "content" / "cases" / "flannan-isles"
PAST_FRIDAY = "2024-01-05"
STARTUP_TIMEOUT_SECONDS = 120
PAGE_PATHS = ["/latest", "/privacy", "/static/base.css", "/links/static/links.css"]


def build_wheel(output_directory: Path) -> Path:
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = output_directory.glob("*.whl")
    return wheel_path


def check_wheel_contents(wheel_path: Path) -> None:
    with zipfile.ZipFile(wheel_path) as wheel:
        unexpected_names = [
            name
            for name in wheel.namelist()
            if not name.startswith("true_crime_story") or "dev" in Path(name).parts
        ]
    if unexpected_names:
        sys.exit(f"The wheel holds files that are not for release: {unexpected_names}")


def install_wheel(wheel_path: Path, work_directory: Path) -> Path:
    """Install the wheel's declared dependencies at the locked versions. Return the `bin` path."""
    constraints_path = work_directory / "constraints.txt"
    constraints_path.write_text(
        "\n".join(f"{package.name}=={package.version}" for package in distributions())
    )
    subprocess.run([sys.executable, "-m", "venv", work_directory / "venv"], check=True)
    bin_directory = work_directory / "venv" / "bin"
    options = ["--quiet", "--no-compile", f"--constraint={constraints_path}"]
    subprocess.run([bin_directory / "pip", "install", *options, wheel_path], check=True)
    return bin_directory


@contextmanager
def run_server(bin_directory: Path, environment: dict[str, str]) -> Iterator[str]:
    """Yield the server's URL. Its socket already listens, so a request waits for the startup."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [bin_directory / "uvicorn", "true_crime_story.main:app", f"--fd={listener.fileno()}"],
            cwd=bin_directory,
            env=environment,
            pass_fds=[listener.fileno()],
        )
    try:
        yield server_url
    finally:
        process.terminate()
        process.wait()


def check_responses(server_url: str) -> None:
    with httpx2.Client(
        base_url=server_url, timeout=STARTUP_TIMEOUT_SECONDS, follow_redirects=True, trust_env=False
    ) as client:
        [summary] = client.get("/cases").raise_for_status().json()["items"]
        case = client.get(f"/cases/{summary['id']}").raise_for_status().json()
        for path in [f"/chapters/{case['chapters'][0]['id']}", case["cover"]["imageUrl"]]:
            client.get(path).raise_for_status()
        for path in PAGE_PATHS:
            client.get(path).raise_for_status()


def check_wheel(work_directory: Path, database_url: str) -> None:
    wheel_path = build_wheel(work_directory)
    check_wheel_contents(wheel_path)
    bin_directory = install_wheel(wheel_path, work_directory)

    # Only libpq's variables are inherited, so that no PYTHONPATH leads back to the checkout.
    environment = {name: value for name, value in os.environ.items() if name.startswith("PG")} | {
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": str(work_directory / "media"),
        "SESSION_SECRET": secrets.token_hex(32),
        "PUBLIC_URL": "https://stories.example.com",
        "SMTP_HOST": "127.0.0.1",
        "MAIL_SENDER": "sign-in@example.com",
    }
    import_arguments = ["import-case", str(CASE_DIRECTORY), f"--release-at={PAST_FRIDAY}"]
    for arguments in (["migrate"], import_arguments):
        command = [str(bin_directory / "true-crime-story"), *arguments]
        subprocess.run(command, cwd=work_directory, env=environment, check=True)
    with run_server(bin_directory, environment) as server_url:
        check_responses(server_url)


if __name__ == "__main__":
    with (
        TemporaryDirectory() as directory,
        create_temporary_database(DevSettings().database_url, purpose="wheel") as url,
    ):
        check_wheel(Path(directory), url)
    print("The wheel installs, migrates, imports a case and serves it.")
