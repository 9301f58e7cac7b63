"""Synthesizes the missing sample audio files: `python -m dev.sample_audio.generate`."""

import re
import subprocess
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import typer

from dev.sample_audio.files import AUDIO_DIRECTORY
from dev.seed import CASES_DIRECTORY
from dev.seed_cases import WEEK_OFFSETS_BY_SLUG, WEEKLY_CASE_SLUG
from true_crime_story.language import Language
from true_crime_story.publishing.chapter_markdown import parse_chapter

PROCESS_COUNT = 2
SAMPLE_RATE_HZ = 16_000
# These keep all files together under 25 MB.
BITRATE_KBPS = 16
WEEKLY_ENGLISH_BITRATE_KBPS = 24
PARAGRAPH_PAUSE_SECONDS = 0.5
# Compresses the dynamic range and normalizes the peak, so that the voices are equally loud.
LOUDNESS_EFFECTS = "norm -1 compand 0.002,0.1 6:-60,-60,-40,-36,-18,-12,0,-6 0 -90 0.01 norm -2"
# Characters that Unicode normalization does not decompose to ASCII.
ASCII_REPLACEMENTS = str.maketrans(
    {"’": "'", "‘": "'", "–": "-", "—": ", ", "Ø": "O", "ø": "o", "½": " and a half"}
)


@dataclass(frozen=True)
class Voice:
    language: Language
    voice_id: str
    # Reads the file text.txt and writes speech.wav.
    command: str


MAIN_ENGLISH_VOICE = Voice(Language.EN, "male", "flite -voice rms -f text.txt -o speech.wav")
WEEKLY_CASE_VOICES = [
    Voice(Language.RU, "male", "text2wave -eval (voice_msu_ru_nsh_clunits) text.txt -o speech.wav"),
    Voice(
        Language.JA,
        "male",
        "open_jtalk -x /var/lib/mecab/dic/open-jtalk/naist-jdic -ow speech.wav "
        "-m /usr/share/hts-voice/nitech-jp-atr503-m001/nitech_jp_atr503_m001.htsvoice text.txt",
    ),
    Voice(Language.DE, "male", "espeak-ng -v de -s 165 -f text.txt -w speech.wav"),
    Voice(Language.AR, "male", "espeak-ng -v ar -s 165 -f text.txt -w speech.wav"),
    Voice(
        Language.EN,
        "female",
        "text2wave -eval (voice_cmu_us_slt_arctic_hts) text.txt -o speech.wav",
    ),
    MAIN_ENGLISH_VOICE,
]


@dataclass(frozen=True)
class Recording:
    slug: str
    voice: Voice
    chapter_path: Path

    @property
    def output_path(self) -> Path:
        directory = AUDIO_DIRECTORY / self.slug / self.voice.language / self.voice.voice_id
        return directory / self.chapter_path.with_suffix(".mp3").name

    @property
    def bitrate_kbps(self) -> int:
        is_weekly_english = (self.slug, self.voice.language) == (WEEKLY_CASE_SLUG, Language.EN)
        return WEEKLY_ENGLISH_BITRATE_KBPS if is_weekly_english else BITRATE_KBPS


def list_recordings() -> list[Recording]:
    voices_by_slug = {WEEKLY_CASE_SLUG: WEEKLY_CASE_VOICES} | {
        slug: [MAIN_ENGLISH_VOICE] for slug, offset in WEEK_OFFSETS_BY_SLUG.items() if offset < 0
    }
    return [
        Recording(slug, voice, chapter_path)
        for slug, voices in voices_by_slug.items()
        for voice in voices
        for chapter_path in sorted((CASES_DIRECTORY / slug / voice.language).glob("*.md"))
    ]


def list_paragraphs(chapter_path: Path, language: Language) -> list[str]:
    """Return the title and each block of the chapter's text, as the engines can read them."""
    chapter = parse_chapter(chapter_path.name, chapter_path.read_text("utf-8"), language)
    paragraphs = [chapter.title, *(block.text for block in chapter.blocks)]
    return [simplify_text(text, language) for text in paragraphs if text.strip()]


def simplify_text(text: str, language: Language) -> str:
    """Festival and Flite skip or spell out a word with a character outside their alphabet."""
    # Open JTalk reads only the first line.
    text = " ".join(text.split())
    if language == Language.RU:
        return re.sub(r"[«»„“]", "", re.sub(r" ?[—–] ?", ", ", text)).replace("…", ".")
    if language == Language.EN:
        text = re.sub(r"£([\d,]*\d)", r"\1 pounds", text)
        text = text.translate(ASCII_REPLACEMENTS)
        return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return text


def run_command(command: str, directory: Path) -> None:
    """Festival reports skipped text on standard error and still exits with 0."""
    result = subprocess.run(
        command.split(), cwd=directory, capture_output=True, text=True, errors="replace"
    )
    if result.returncode or result.stderr:
        raise RuntimeError(f"`{command}` exited with {result.returncode}: {result.stderr}")


def synthesize_recording(recording: Recording) -> None:
    paragraphs = list_paragraphs(recording.chapter_path, recording.voice.language)
    names = [f"{index}.wav" for index in range(len(paragraphs))]
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        for name, paragraph in zip(names, paragraphs, strict=True):
            (directory / "text.txt").write_text(f"{paragraph}\n", "utf-8")
            run_command(recording.voice.command, directory)
            run_command(
                f"sox -V1 -G speech.wav -r {SAMPLE_RATE_HZ} {name} pad 0 {PARAGRAPH_PAUSE_SECONDS}",
                directory,
            )
        run_command(f"sox -V1 {' '.join(names)} chapter.wav {LOUDNESS_EFFECTS}", directory)
        run_command(
            f"lame --quiet --cbr -b {recording.bitrate_kbps} -m m --resample {SAMPLE_RATE_HZ} "
            "chapter.wav chapter.mp3",
            directory,
        )
        recording.output_path.parent.mkdir(parents=True, exist_ok=True)
        recording.output_path.write_bytes((directory / "chapter.mp3").read_bytes())
    typer.echo(recording.output_path.relative_to(AUDIO_DIRECTORY))


def generate_missing_files() -> None:
    recordings = [item for item in list_recordings() if not item.output_path.exists()]
    with ThreadPoolExecutor(PROCESS_COUNT) as executor:
        futures = [executor.submit(synthesize_recording, recording) for recording in recordings]
    for future in futures:
        future.result()


if __name__ == "__main__":
    generate_missing_files()
