"""Adds the sample audio to a starter case's files, in the layout that an editor would upload."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import yaml

from true_crime_story.language import Language
from true_crime_story.publishing.case_layout import get_translation_path
from true_crime_story.publishing.source_files import SourceFiles, open_source_files, read_text

# Holds <slug>/<language>/<voice id>/<chapter>.mp3.
AUDIO_DIRECTORY = Path(__file__).parent

VOICE_NAMES_BY_LANGUAGE = {
    Language.AR: {"male": "صوت رجل"},
    Language.DE: {"male": "Männerstimme"},
    Language.EN: {"female": "Female voice", "male": "Male voice"},
    Language.JA: {"male": "男性の声"},
    Language.RU: {"male": "Мужской голос"},
}


@contextmanager
def open_files_with_audio(case_directory: Path, audio_directory: Path) -> Iterator[SourceFiles]:
    """Yield the case's files and its audio, with the voices named in each language's manifest."""
    with open_source_files(case_directory) as case_files, TemporaryDirectory() as output_directory:
        files = dict(case_files)
        for language, names_by_voice_id in VOICE_NAMES_BY_LANGUAGE.items():
            voices = {}
            for file in sorted((audio_directory / case_directory.name / language).glob("*/*.mp3")):
                voice_id = file.parent.name
                voices[voice_id] = names_by_voice_id[voice_id]
                files[f"audio/{language}/{voice_id}/{file.name}"] = file
            if voices:
                manifest_path = get_translation_path(language)
                voices_yaml = yaml.safe_dump({"voices": voices}, allow_unicode=True)
                files[manifest_path] = Path(output_directory, language)
                files[manifest_path].write_text(
                    f"{read_text(case_files, manifest_path)}\n{voices_yaml}", "utf-8"
                )
        yield files
