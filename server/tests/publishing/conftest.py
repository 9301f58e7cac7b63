import pytest

from tests.support.case_files import write_archive
from true_crime_story.publishing.case_parser import parse_case
from true_crime_story.publishing.problems import InvalidCaseError
from true_crime_story.publishing.source_files import open_source_files


@pytest.fixture
def parse_files(tmp_path):
    def parse_files(files):
        with open_source_files(write_archive(tmp_path / "case.zip", files)) as source_files:
            return parse_case(source_files)

    return parse_files


@pytest.fixture
def list_problems(parse_files):
    def list_problems(files):
        with pytest.raises(InvalidCaseError) as error:
            parse_files(files)
        return [str(problem) for problem in error.value.problems]

    return list_problems
