import unicodedata

import pytest

from tests.support.case_files import build_case_files, write_archive, write_directory
from true_crime_story.publishing.problems import InvalidCaseError
from true_crime_story.publishing.source_files import open_source_files

CLEAN_FILES = build_case_files()


def list_paths(path):
    with open_source_files(path) as files:
        return list(files)


@pytest.mark.parametrize(
    "files",
    [
        pytest.param(
            {f"Fall Mòr/{name}": text for name, text in CLEAN_FILES.items()}
            | {"__MACOSX/Fall Mòr/._case.yaml": b"\0", "Fall Mòr/.DS_Store": b"\0", "x/": b""},
            id="macos",
        ),
        pytest.param(
            {f"case/{name}".replace("/", "\\"): text for name, text in CLEAN_FILES.items()}
            | {"case\\illustrations\\Thumbs.db": b"\0"},
            id="windows",
        ),
        pytest.param({name.upper(): text for name, text in CLEAN_FILES.items()}, id="upper-case"),
        pytest.param(
            {name.replace(".yaml", ".yml"): text for name, text in CLEAN_FILES.items()}, id="yml"
        ),
    ],
)
def test_archive_as_editors_make_it_lists_the_clean_paths(tmp_path, files):
    assert list_paths(write_archive(tmp_path / "case.zip", files)) == sorted(CLEAN_FILES)


def test_directory_lists_the_same_paths_as_an_archive(tmp_path):
    assert list_paths(write_directory(tmp_path, CLEAN_FILES)) == sorted(CLEAN_FILES)


def test_archive_of_one_language_keeps_its_directory(tmp_path):
    archive_path = write_archive(tmp_path / "de.zip", {"upload/de/case.yaml": ""})

    assert list_paths(archive_path) == ["de/case.yaml"]


def test_decomposed_utf8_name_without_the_zip_flag_is_decoded(tmp_path):
    archive_path = write_archive(tmp_path / "case.zip", {"illustrations/mXXXr.svg": ""})
    name = unicodedata.normalize("NFD", "mòr").encode()
    archive_path.write_bytes(archive_path.read_bytes().replace(b"mXXXr", name))

    assert list_paths(archive_path) == ["illustrations/mòr.svg"]


@pytest.mark.parametrize(
    "convert_text",
    [
        pytest.param(lambda text: "\ufeff" + text, id="byte-order-mark"),
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="crlf"),
        pytest.param(lambda text: unicodedata.normalize("NFD", text), id="decomposed"),
    ],
)
def test_text_as_editors_save_it_gives_the_clean_case(parse_files, convert_text):
    case = parse_files({name: convert_text(text) for name, text in CLEAN_FILES.items()})

    assert case.translations == parse_files(CLEAN_FILES).translations


@pytest.mark.parametrize(
    ("typed_text", "expected_text"),
    [
        pytest.param("It~was~a~dark~and~cold~night.", "It was a dark and cold night.", id="pasted"),
        pytest.param("He had 1~000~000~francs.", "He had 1~000~000~francs.", id="intended"),
    ],
)
def test_only_intended_no_break_spaces_are_kept(parse_files, typed_text, expected_text):
    chapter = "# Title\n\n" + typed_text.replace("~", "\u00a0")

    case = parse_files(CLEAN_FILES | {"en/01-no-answer.md": chapter})

    [block] = case.translations["en"].chapters[0].text.blocks
    assert block.text == expected_text.replace("~", "\u00a0")


@pytest.mark.parametrize(("encoding", "line"), [("cp1252", 3), ("utf-16", 1), ("utf-16-le", 3)])
def test_text_in_another_encoding_is_refused_by_name(list_problems, encoding, line):
    path = "en/01-no-answer.md"

    problems = list_problems({**CLEAN_FILES, path: CLEAN_FILES[path].encode(encoding)})

    assert problems == [
        f"{path}:{line}: The file is not UTF-8 text. Save it with the UTF-8 encoding."
    ]


def test_path_that_leaves_the_case_is_refused(list_problems):
    problems = list_problems({**CLEAN_FILES, "../outside.md": ""})

    assert problems == ["../outside.md: The path leads outside the case's directory."]


def test_names_that_differ_only_in_letter_case_are_refused(list_problems):
    problems = list_problems({**CLEAN_FILES, "Case.yaml": ""})

    assert problems == ["Case.yaml: Another file is also named case.yaml."]


def test_file_that_is_not_an_archive_is_refused(tmp_path):
    path = write_directory(tmp_path, {"case.zip": "text"}) / "case.zip"

    with pytest.raises(InvalidCaseError, match="cannot be read as a ZIP archive"):
        list_paths(path)


@pytest.mark.parametrize(
    ("limit_name", "expected_problem"),
    [
        ("MAX_ARCHIVE_SIZE", "case.zip: The archive exceeds"),
        ("MAX_UNPACKED_SIZE", "case.zip: The files total"),
        ("MAX_FILE_COUNT", "case.zip: There are 7 files"),
        ("MAX_CHAPTER_COUNT", "en: A case has at most 1 chapters"),
        ("MAX_ILLUSTRATION_COUNT", "illustrations: A case has at most 1 illustrations"),
    ],
)
def test_upload_past_a_limit_is_refused(list_problems, monkeypatch, limit_name, expected_problem):
    monkeypatch.setattr(f"true_crime_story.publishing.limits.{limit_name}", 1)

    [problem] = list_problems(CLEAN_FILES)

    assert problem.startswith(expected_problem)


def test_oversized_chapter_is_refused(list_problems):
    problems = list_problems({**CLEAN_FILES, "en/03-theories.md": "a" * 500_001})

    assert problems == ["en/03-theories.md: The file exceeds the limit of 0.5 MB."]
