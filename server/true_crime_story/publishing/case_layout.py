"""Assigns each source file its role from its path, and checks its size."""

import re
from dataclasses import dataclass, field

from true_crime_story.language import Language
from true_crime_story.publishing import limits
from true_crime_story.publishing.problems import Problem
from true_crime_story.publishing.source_files import SourceFiles

MANIFEST_PATH = "case.yaml"
COVER_PATH = "illustrations/cover.svg"

_LANGUAGE = f"(?P<language>{'|'.join(Language)})"
_NUMBERED_NAME = r"(?P<number>\d{1,4})(?!\d)[-_. ]*(?P<name>[^/]*)"
TRANSLATION_PATTERN = re.compile(rf"{_LANGUAGE}/case\.yaml")
CHAPTER_PATTERN = re.compile(rf"{_LANGUAGE}/{_NUMBERED_NAME}\.md")
ILLUSTRATION_PATTERN = re.compile(r"illustrations/[^/]+\.svg")
AUDIO_PATTERN = re.compile(rf"audio/{_LANGUAGE}/(?P<voice_id>[^/]+)/{_NUMBERED_NAME}\.(?:mp3|m4a)")
MAX_SIZES_BY_SUFFIX = {
    ".yaml": limits.MAX_TEXT_FILE_SIZE,
    ".md": limits.MAX_TEXT_FILE_SIZE,
    ".svg": limits.MAX_SVG_FILE_SIZE,
}


@dataclass(frozen=True)
class NumberedFile:
    path: str
    number: int
    name: str


@dataclass
class LanguageLayout:
    chapters: list[NumberedFile] = field(default_factory=list)
    audio_by_voice_id: dict[str, list[NumberedFile]] = field(default_factory=dict)


@dataclass
class CaseLayout:
    languages: dict[Language, LanguageLayout] = field(default_factory=dict)
    illustration_paths: list[str] = field(default_factory=list)

    def add_language(self, language: str) -> LanguageLayout:
        return self.languages.setdefault(Language(language), LanguageLayout())


def get_translation_path(language: Language) -> str:
    return f"{language}/case.yaml"


def find_limit_problems(files: SourceFiles, layout: CaseLayout) -> list[Problem]:
    problems = []
    for path, file in files.items():
        max_size = MAX_SIZES_BY_SUFFIX.get(
            "." + path.rpartition(".")[2], limits.MAX_AUDIO_FILE_SIZE
        )
        if file.stat().st_size > max_size:
            message = f"The file exceeds the limit of {limits.format_size(max_size)}."
            problems.append(Problem(path, None, message))
    if len(layout.illustration_paths) > limits.MAX_ILLUSTRATION_COUNT:
        message = f"A case has at most {limits.MAX_ILLUSTRATION_COUNT} illustrations."
        problems.append(Problem("illustrations", None, message))
    for language, language_layout in layout.languages.items():
        if len(language_layout.chapters) > limits.MAX_CHAPTER_COUNT:
            message = f"A case has at most {limits.MAX_CHAPTER_COUNT} chapters."
            problems.append(Problem(language, None, message))
    return problems


def classify_files(files: SourceFiles, problems: list[Problem]) -> CaseLayout:
    layout = CaseLayout()
    layout.add_language(Language.EN)
    for path in files:
        if match := TRANSLATION_PATTERN.fullmatch(path):
            layout.add_language(match["language"])
        elif match := CHAPTER_PATTERN.fullmatch(path):
            layout.add_language(match["language"]).chapters.append(_create_numbered_file(match))
        elif match := AUDIO_PATTERN.fullmatch(path):
            voices = layout.add_language(match["language"]).audio_by_voice_id
            voices.setdefault(match["voice_id"], []).append(_create_numbered_file(match))
        elif ILLUSTRATION_PATTERN.fullmatch(path):
            layout.illustration_paths.append(path)
        elif path != MANIFEST_PATH:
            message = (
                "This file has no role in a case. Remove it, or name it like case.yaml, "
                "en/case.yaml, en/01-title.md, illustrations/name.svg or audio/en/voice/01.mp3. "
                f"The languages are {', '.join(Language)}."
            )
            problems.append(Problem(path, None, message))
    for language_layout in layout.languages.values():
        for numbered_files in language_layout.chapters, *language_layout.audio_by_voice_id.values():
            numbered_files.sort(key=lambda file: file.number)
    return layout


def find_numbering_problems(files: list[NumberedFile]) -> list[Problem]:
    """Report the first file of a sorted list that breaks the sequence 1, 2, 3."""
    for expected_number, file in enumerate(files, 1):
        if file.number != expected_number:
            message = (
                f"Chapter {expected_number} is expected next, but this file is numbered "
                f"{file.number}. Number the chapters from 1, without gaps or repeats."
            )
            return [Problem(file.path, None, message)]
    return []


def _create_numbered_file(match: re.Match[str]) -> NumberedFile:
    return NumberedFile(match.string, int(match["number"]), match["name"])
