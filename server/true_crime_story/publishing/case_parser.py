"""Turns a case's source files into a validated case, without a database."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Literal

from tinytag import TinyTag, TinyTagException

from true_crime_story.language import Language
from true_crime_story.media.schemas import StrokeData
from true_crime_story.publishing import cross_checks
from true_crime_story.publishing.case_layout import (
    COVER_PATH,
    MANIFEST_PATH,
    CaseLayout,
    LanguageLayout,
    classify_files,
    find_limit_problems,
    get_translation_path,
)
from true_crime_story.publishing.chapter_markdown import ChapterText, parse_chapter
from true_crime_story.publishing.manifests import CaseManifest, TranslationManifest
from true_crime_story.publishing.problems import InvalidCaseError, Problem, raise_for_problems
from true_crime_story.publishing.source_files import SourceFiles, read_text
from true_crime_story.publishing.strokes import extract_stroke_data
from true_crime_story.publishing.yaml_documents import ModelT, YamlDocument, parse_yaml_document

AudioMediaType = Literal["audio/mpeg", "audio/mp4"]


@dataclass(frozen=True)
class ParsedAudio:
    path: str
    voice_id: str
    media_type: AudioMediaType
    duration_sec: int


@dataclass(frozen=True)
class ParsedChapter:
    path: str
    name: str
    text: ChapterText
    audio: list[ParsedAudio]


@dataclass(frozen=True)
class ParsedTranslation:
    manifest: TranslationManifest
    chapters: list[ParsedChapter]


@dataclass(frozen=True)
class ParsedCase:
    files: SourceFiles
    manifest: CaseManifest
    translations: dict[Language, ParsedTranslation]
    strokes_by_path: dict[str, StrokeData]


def parse_case(files: SourceFiles) -> ParsedCase:
    """Raise `InvalidCaseError` with every problem found, or return the whole case."""
    problems: list[Problem] = []
    layout = classify_files(files, problems)
    raise_for_problems(find_limit_problems(files, layout))
    problems.extend(cross_checks.find_chapter_problems(layout))

    case = _parse_manifest(files, MANIFEST_PATH, CaseManifest, problems)
    if case:
        chapter_count = len(layout.languages[Language.EN].chapters)
        problems.extend(cross_checks.find_manifest_problems(case, chapter_count))

    translations: dict[Language, ParsedTranslation] = {}
    for language, language_layout in layout.languages.items():
        chapters = _parse_chapters(files, language, language_layout, problems)
        path = get_translation_path(language)
        translation = _parse_manifest(files, path, TranslationManifest, problems)
        if translation is None:
            continue
        problems.extend(cross_checks.find_translation_problems(translation, language_layout))
        if case:
            problems.extend(
                cross_checks.find_reference_problems(translation, case.content, language)
            )
        if english := translations.get(Language.EN):
            problems.extend(
                cross_checks.find_differences_from_english(translation, english.manifest)
            )
        translations[language] = ParsedTranslation(translation.content, chapters)

    strokes_by_path = _parse_illustrations(files, layout, problems)
    if problems or case is None:
        raise InvalidCaseError(*problems)
    return ParsedCase(files, case.content, translations, strokes_by_path)


@contextmanager
def _collect_problems(path: str, problems: list[Problem]) -> Iterator[None]:
    try:
        yield
    except InvalidCaseError as error:
        problems.extend(error.problems)
    except RecursionError:
        problems.append(Problem(path, None, "The content is nested too deeply."))


def _parse_manifest(
    files: SourceFiles, path: str, model: type[ModelT], problems: list[Problem]
) -> YamlDocument[ModelT] | None:
    if path not in files:
        problems.append(Problem(path, None, "The file is missing."))
        return None
    with _collect_problems(path, problems):
        return parse_yaml_document(path, read_text(files, path), model)
    return None


def _parse_chapters(
    files: SourceFiles, language: Language, layout: LanguageLayout, problems: list[Problem]
) -> list[ParsedChapter]:
    audio_by_number: dict[int, list[ParsedAudio]] = {}
    for voice_id, audio_files in layout.audio_by_voice_id.items():
        for file in audio_files:
            with _collect_problems(file.path, problems):
                audio = _parse_audio(files, file.path, voice_id)
                audio_by_number.setdefault(file.number, []).append(audio)

    chapters = []
    for file in layout.chapters:
        with _collect_problems(file.path, problems):
            text = parse_chapter(file.path, read_text(files, file.path), language)
            problems.extend(
                Problem(file.path, reference.line, f"The file {reference.path} is missing.")
                for reference in text.illustrations
                if reference.path not in files
            )
            chapters.append(
                ParsedChapter(file.path, file.name, text, audio_by_number.get(file.number, []))
            )
    return chapters


def _parse_audio(files: SourceFiles, path: str, voice_id: str) -> ParsedAudio:
    problem = Problem(path, None, "The file is not MP3 or M4A audio, as its name says.")
    try:
        with files[path].open("rb") as file:
            duration = TinyTag.get(path, file_obj=file, tags=False).duration
    except TinyTagException as error:
        raise InvalidCaseError(problem) from error
    if not duration:
        raise InvalidCaseError(problem)
    media_type: AudioMediaType = "audio/mpeg" if path.endswith(".mp3") else "audio/mp4"
    return ParsedAudio(path, voice_id, media_type, math.ceil(duration))


def _parse_illustrations(
    files: SourceFiles, layout: CaseLayout, problems: list[Problem]
) -> dict[str, StrokeData]:
    if COVER_PATH not in files:
        problems.append(Problem(COVER_PATH, None, "The file is missing."))
    strokes_by_path = {}
    for path in layout.illustration_paths:
        with _collect_problems(path, problems):
            strokes_by_path[path] = extract_stroke_data(path, files[path].read_bytes())
    return strokes_by_path
