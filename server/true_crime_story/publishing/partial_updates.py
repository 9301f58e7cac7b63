"""Combines part of a case, such as one language or its audio, with the stored files."""

from true_crime_story.language import Language
from true_crime_story.publishing.case_layout import (
    AUDIO_PATTERN,
    CHAPTER_PATTERN,
    classify_files,
    get_translation_path,
)
from true_crime_story.publishing.cross_checks import list_valid_voice_ids
from true_crime_story.publishing.manifests import TranslationManifest
from true_crime_story.publishing.source_files import SourceFiles, read_text
from true_crime_story.publishing.yaml_documents import parse_yaml_document
from true_crime_story.publishing.yaml_editing import set_top_level_value


def overlay_files(stored_files: SourceFiles, new_files: SourceFiles) -> SourceFiles:
    """A new chapter or audio file replaces the stored one with its number, whatever its name."""
    replaced_keys = {_get_replacement_key(path) for path in new_files}
    kept_files = {
        path: file
        for path, file in stored_files.items()
        if _get_replacement_key(path) not in replaced_keys
    }
    return dict(sorted({**kept_files, **new_files}.items()))


def name_new_voices(stored_files: SourceFiles, new_files: SourceFiles) -> dict[str, str]:
    """Return new text for each stored manifest that lacks the name of an uploaded voice."""
    texts_by_path = {}
    for language, layout in classify_files(new_files, []).languages.items():
        path = get_translation_path(language)
        if path in new_files or path not in stored_files:
            continue
        voices = _read_voices(stored_files, language)
        new_voices = {
            voice_id: voice_id.replace("-", " ").replace("_", " ").title()
            for voice_id in list_valid_voice_ids(layout)
            if voice_id not in voices
        }
        if new_voices:
            text = read_text(stored_files, path)
            texts_by_path[path] = set_top_level_value(text, "voices", voices | new_voices)
    return texts_by_path


def _read_voices(files: SourceFiles, language: Language) -> dict[str, str]:
    path = get_translation_path(language)
    return parse_yaml_document(path, read_text(files, path), TranslationManifest).content.voices


def _get_replacement_key(path: str) -> str:
    match = CHAPTER_PATTERN.fullmatch(path) or AUDIO_PATTERN.fullmatch(path)
    return f"{path[: match.start('number')]}{int(match['number'])}" if match else path
