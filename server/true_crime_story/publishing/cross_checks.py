"""Rules that relate one file of a case to another."""

from collections.abc import Collection, Iterator
from typing import Any

from true_crime_story.language import Language
from true_crime_story.publishing import limits
from true_crime_story.publishing.case_layout import (
    CaseLayout,
    LanguageLayout,
    find_numbering_problems,
)
from true_crime_story.publishing.manifests import KEY_PATTERN, CaseManifest, TranslationManifest
from true_crime_story.publishing.problems import Problem
from true_crime_story.publishing.yaml_documents import Location, YamlDocument

CaseDocument = YamlDocument[CaseManifest]
TranslationDocument = YamlDocument[TranslationManifest]


def find_chapter_problems(layout: CaseLayout) -> Iterator[Problem]:
    chapter_count = len(layout.languages[Language.EN].chapters)
    if chapter_count == 0:
        yield Problem("en", None, "There are no English chapters, such as en/01-title.md.")
    for language, language_layout in layout.languages.items():
        yield from find_numbering_problems(language_layout.chapters)
        if chapter_count and len(language_layout.chapters) != chapter_count:
            message = f"Chapters: {len(language_layout.chapters)} here, {chapter_count} in English."
            yield Problem(language, None, message)
        for voice_id, audio_files in language_layout.audio_by_voice_id.items():
            if not KEY_PATTERN.fullmatch(voice_id):
                message = (
                    "Rename this folder with only the letters a to z, digits and hyphens, "
                    "such as ada-smith."
                )
                yield Problem(f"audio/{language}/{voice_id}", None, message)
            for previous_file, file in zip([None, *audio_files], audio_files, strict=False):
                if not 1 <= file.number <= chapter_count:
                    yield Problem(file.path, None, f"There is no chapter {file.number}.")
                elif previous_file and previous_file.number == file.number:
                    message = f"The voice {voice_id} has two files for chapter {file.number}."
                    yield Problem(file.path, None, message)


def list_valid_voice_ids(layout: LanguageLayout) -> list[str]:
    """`find_chapter_problems` reports the others, which a manifest could not name."""
    return [voice_id for voice_id in layout.audio_by_voice_id if KEY_PATTERN.fullmatch(voice_id)]


def find_manifest_problems(case: CaseDocument, chapter_count: int) -> Iterator[Problem]:
    if 0 < chapter_count < case.content.free_chapter_count:
        message = f"The value exceeds the number of chapters, {chapter_count}."
        yield case.create_problem(("free_chapter_count",), message)
    if 0 < len(case.content.verdict_options) < limits.MIN_VERDICT_OPTION_COUNT:
        yield case.create_problem(("verdict_options",), "Give at least two options.")
    yield from _find_repeated_keys(case, "places", [place.key for place in case.content.places])
    yield from _find_repeated_keys(case, "verdict_options", case.content.verdict_options)


def find_translation_problems(
    translation: TranslationDocument, layout: LanguageLayout
) -> Iterator[Problem]:
    content = translation.content
    yield from _find_repeated_keys(translation, "evidence", [item.key for item in content.evidence])
    yield from _find_repeated_keys(translation, "theories", [item.key for item in content.theories])
    yield from _find_missing_keys(
        translation, ("voices",), content.voices, list_valid_voice_ids(layout)
    )


def find_reference_problems(
    translation: TranslationDocument, case: CaseManifest, language: Language
) -> Iterator[Problem]:
    """English must be complete. Another language may omit its case file and its verdict labels."""
    content = translation.content
    is_english = language == Language.EN
    place_keys = [place.key for place in case.places]
    options_location = ("verdict", "options")
    yield from _find_unknown_keys(translation, ("places",), content.places, place_keys)
    yield from _find_unknown_keys(
        translation, options_location, content.verdict.options, case.verdict_options
    )
    if is_english or content.has_case_file:
        yield from _find_missing_keys(translation, ("places",), content.places, place_keys)
    if is_english and case.verdict_options:
        yield from _find_missing_keys(
            translation, options_location, content.verdict.options, case.verdict_options
        )
        if content.verdict.question is None:
            yield translation.create_problem(("verdict", "question"), "A value is required.")


def find_differences_from_english(
    translation: TranslationDocument, english: TranslationManifest
) -> Iterator[Problem]:
    if not translation.content.has_case_file:
        return
    expected_values = _list_case_file_keys(english)
    for section, values in _list_case_file_keys(translation.content).items():
        if values != expected_values[section]:
            message = (
                f"The entries must match the English ones, in order. English has: "
                f"{', '.join(expected_values[section]) or 'none'}. "
                f"This file has: {', '.join(values) or 'none'}."
            )
            yield translation.create_problem((section,), message)


def _list_case_file_keys(manifest: TranslationManifest) -> dict[str, list[str]]:
    return {
        "evidence": [item.key for item in manifest.evidence],
        "timeline": [entry.date for entry in manifest.timeline],
        "theories": [theory.key for theory in manifest.theories],
    }


def _find_repeated_keys(
    document: YamlDocument[Any], section: str, keys: list[str]
) -> Iterator[Problem]:
    for index, key in enumerate(keys):
        if key in keys[:index]:
            yield document.create_problem((section, index), f"The key {key} appears twice.")


def _find_missing_keys(
    document: TranslationDocument,
    location: Location,
    keys: Collection[str],
    expected_keys: Collection[str],
) -> Iterator[Problem]:
    for key in expected_keys:
        if key not in keys:
            yield document.create_problem((*location, key), "A value is required.")


def _find_unknown_keys(
    document: TranslationDocument,
    location: Location,
    keys: Collection[str],
    expected_keys: Collection[str],
) -> Iterator[Problem]:
    for key in keys:
        if key not in expected_keys:
            yield document.create_problem((*location, key), "The top case.yaml has no such key.")
