import pytest
from typer.testing import CliRunner

from tests.support.case_files import build_case_files, replace_text, write_archive
from true_crime_story.cli import cli


@pytest.fixture
def run_command(settings, tmp_path):
    def run_command(name, files, *options):
        environment = {
            "DATABASE_URL": settings.database_url,
            "MEDIA_DIRECTORY": str(settings.media_directory),
        }
        path = write_archive(tmp_path / "case.zip", files)
        return CliRunner().invoke(cli, [name, str(path), *options], env=environment)

    return run_command


def test_check_case_summarizes_a_valid_case(run_command):
    result = run_command("check-case", build_case_files())

    assert result.output == "dark-light is valid. Chapters: 3. Illustrations: 2. Languages: en.\n"


def test_check_case_prints_the_problems_and_fails(run_command):
    files = replace_text(build_case_files(), "case.yaml", "year: 1900", "year:")

    result = run_command("check-case", files)

    assert (result.exit_code, result.stderr) == (1, "case.yaml:2: year: A value is required.\n")


@pytest.mark.usefixtures("anyio_backend", "database")
def test_import_case_releases_on_a_past_friday(run_command):
    result = run_command("import-case", build_case_files(), "--release-at", "2020-01-03")

    assert result.output.startswith("dark-light: imported, revision 1, released for 2020-01-03")
