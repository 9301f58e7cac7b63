import pytest

from tests.support.case_files import (
    build_case_files,
    build_mp3,
    build_translation_files,
    replace_text,
)

FILES = build_case_files()
BILINGUAL_FILES = FILES | build_translation_files("de", "Das dunkle Licht")
VOICE_FILES = {**FILES, "en/case.yaml": FILES["en/case.yaml"] + "voices:\n  ada: Ada\n"}


def test_problems_of_all_files_are_reported_at_once(list_problems):
    files = replace_text(FILES, "case.yaml", "year: 1900", "year: long ago")
    files = replace_text(files, "en/01-no-answer.md", "landing.svg", "absent.svg")
    files = replace_text(files, "illustrations/cover.svg", "</svg>", "")

    locations = [problem.split(": ")[0] for problem in list_problems(files)]

    assert locations == ["case.yaml:2", "en/01-no-answer.md:8", "illustrations/cover.svg:1"]


@pytest.mark.parametrize(
    ("path", "old_text", "new_text", "expected_problem"),
    [
        ("case.yaml", "slug: dark-light", "slug: Dark Light", "1: slug: Use only lower-case"),
        ("case.yaml", "count: 2", "count: 4", "3: free_chapter_count: The value exceeds"),
        ("case.yaml", "    longitude: -7.59\n", "", "5: places.1: Give both latitude"),
        ("case.yaml", "58.288", "nan", "6: places.1.latitude: Write a number"),
        ("case.yaml", "58.288", "58,288", "6: places.1.latitude: Write a number with a decimal"),
        ("case.yaml", "58.288", "582.88", "6: places.1.latitude: The highest possible value is 90"),
        ("case.yaml", "count: 2", "count: 0", "3: free_chapter_count: The lowest possible value"),
        ("case.yaml", "year: 1900", "year: 19OO", "2: year: Write a whole number"),
        ("case.yaml", "[wave, wind, quarrel]", "wave, wind", "9: verdict_options: A list is"),
        ("case.yaml", "[wave,", f"[{'a, ' * 11}", "9: verdict_options: The list is too long"),
        ("case.yaml", "https://example", "www.example", "13: sources.1.url: Write a whole web"),
        ("case.yaml", "quarrel]", "quarrel, wind]", "9: verdict_options.4: The key wind appears"),
        ("case.yaml", "https://example.com/report", "javascript:a()", "13: sources.1.url: Write"),
        ("case.yaml", "year: 1900", "year: 1900\nyear: 1901", "3: The key year appears twice"),
        ("case.yaml", "year: 1900", "year: 1900\nyaer: 1901", "3: yaer: This key is unknown"),
        ("case.yaml", "year: 1900", "year: &a [*a]", "2: An alias of a list"),
        ("en/case.yaml", "Scotland", "Pier #5", "3: A # starts a comment"),
        ("en/case.yaml", "Scotland", "a" * 301, "3: location: The text is too long"),
        ("en/case.yaml", "Scotland", "", "3: location: A value is required"),
        ("en/case.yaml", "Scotland", "Scotland: Lewis", "3: Invalid YAML"),
        ("en/case.yaml", "Scotland", '"\\0"', "3: Replace the escape sequence"),
        ("en/case.yaml", "Scotland", "\x07", "3: Remove the control character U+0007"),
        ("en/case.yaml", "1900-12-26", "12/26/1900", "10: timeline.1.date: Write '12/26/1900'"),
        ("en/case.yaml", "1900-12-26", "1900-13-26", "10: timeline.1.date: There is no date"),
        ("en/case.yaml", "    wind: The wind\n", "", "25: verdict.options.wind: A value is"),
        ("de/case.yaml", "wind: The wind", "gale: Sturm", "27: verdict.options.gale: The top"),
        ("de/case.yaml", "key: coat", "key: mantel", "5: evidence: The entries must match"),
    ],
)
def test_invalid_value_is_reported_at_its_line(
    list_problems, path, old_text, new_text, expected_problem
):
    [problem] = list_problems(replace_text(BILINGUAL_FILES, path, old_text, new_text))

    assert problem.startswith(f"{path}:{expected_problem}")


@pytest.mark.parametrize(
    ("typed_date", "expected_date"),
    [("1885", "1885"), ("1959-05", "1959-05"), ("1900-1-5", "1900-01-05")],
)
def test_bare_timeline_date_keeps_its_precision(parse_files, typed_date, expected_date):
    case = parse_files(replace_text(FILES, "en/case.yaml", "1900-12-26", typed_date))

    assert case.translations["en"].manifest.timeline[0].date == expected_date


@pytest.mark.parametrize("title", ["1900", "No", "12:30"])
def test_bare_title_stays_text(parse_files, title):
    case = parse_files(replace_text(FILES, "en/case.yaml", "The Dark Light", title))

    assert case.translations["en"].manifest.title == title


def test_unpadded_chapter_numbers_sort_numerically(parse_files):
    files = FILES | {f"en/{number}.md": f"# {number}\n\nText." for number in range(4, 11)}

    chapters = parse_files(files).translations["en"].chapters

    assert [chapter.text.title for chapter in chapters[-2:]] == ["9", "10"]


def test_gap_in_chapter_numbers_is_refused(list_problems):
    [problem] = list_problems(FILES | {"en/05-late.md": "# Late\n\nText."})

    assert problem.startswith("en/05-late.md: Chapter 4 is expected next")


@pytest.mark.parametrize(
    ("path", "expected_problem"),
    [
        ("case.yaml", "case.yaml: The file is missing."),
        ("de/case.yaml", "de/case.yaml: The file is missing."),
        ("illustrations/cover.svg", "illustrations/cover.svg: The file is missing."),
        ("de/03-theories.md", "de: Chapters: 2 here, 3 in English."),
    ],
)
def test_missing_file_is_reported(list_problems, path, expected_problem):
    files = {name: content for name, content in BILINGUAL_FILES.items() if name != path}

    assert list_problems(files) == [expected_problem]


@pytest.mark.parametrize(
    ("path", "content"),
    [("case.yaml", "[" * 2000), ("en/03-theories.md", f"# A\n\n{'*' * 2000}a{'*' * 2000}")],
    ids=["yaml", "markdown"],
)
def test_deeply_nested_content_is_refused(list_problems, path, content):
    assert list_problems(FILES | {path: content}) == [f"{path}: The content is nested too deeply."]


def test_file_without_a_role_is_reported(list_problems):
    [problem] = list_problems(FILES | {"en/04-ending.docx": ""})

    assert problem.startswith("en/04-ending.docx: This file has no role in a case.")


def test_audio_gets_its_chapter_and_duration(parse_files):
    case = parse_files(VOICE_FILES | {"audio/en/ada/02.MP3": build_mp3(3)})

    chapters = case.translations["en"].chapters
    assert [[audio.duration_sec for audio in item.audio] for item in chapters] == [[], [3], []]


@pytest.mark.parametrize(
    ("path", "content", "expected_problem"),
    [
        ("audio/en/ada/01.mp3", b"text", "audio/en/ada/01.mp3: The file is not MP3 or M4A"),
        ("audio/en/ada/01.m4a", build_mp3(1), "audio/en/ada/01.m4a: The file is not MP3 or M4A"),
        ("audio/en/ada/09.mp3", build_mp3(1), "audio/en/ada/09.mp3: There is no chapter 9."),
        ("audio/en/bob/01.mp3", build_mp3(1), "en/case.yaml:29: voices.bob: A value is required."),
        ("audio/en/Ada Smith/01.mp3", build_mp3(1), "audio/en/ada smith: Rename this folder"),
    ],
    ids=["not-audio", "other-format", "unknown-chapter", "unnamed-voice", "invalid-voice"],
)
def test_invalid_audio_is_reported(list_problems, path, content, expected_problem):
    [problem] = list_problems(VOICE_FILES | {path: content})

    assert problem.startswith(expected_problem)
