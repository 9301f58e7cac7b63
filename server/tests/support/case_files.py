"""A small valid case in the upload format, as a dictionary that a test can edit."""

import json
import zipfile

CASE_YAML = """\
slug: {slug}
year: 1900
free_chapter_count: 2
places:
  - key: lighthouse
    latitude: 58.288
    longitude: -7.59
  - key: landing
verdict_options: [wave, wind, quarrel]
sources:
  - title: Report
    publisher: Lighthouse Board
    url: https://example.com/report
credits: Model-made.
"""

TRANSLATION_YAML = """\
title: {title}
summary: Three keepers vanish.
location: Scotland
cover_alt: A lighthouse.
evidence:
  - key: coat
    title: One coat
    description: It hung on its hook.
timeline:
  - date: 1900-12-26
    event: The relief boat arrives.
places:
  lighthouse:
    name: The lighthouse
  landing:
    name: The landing
theories:
  - key: wave
    title: A wave
    summary: The sea took them.
    for: [The railings were bent.]
    against: [The sea was calm.]
verdict:
  question: What happened?
  options:
    wave: A wave
    wind: The wind
    quarrel: A quarrel
"""

FIRST_CHAPTER = """\
# No Answer

The lamp was *dark* at Eilean Mòr.

> [!NOTE]
> One coat was left.

![The landing.](../illustrations/landing.svg "The west landing.")
"""

# One MPEG-1 Layer III frame at 128 kbps and 44.1 kHz: a header and 26 ms of silence.
MP3_FRAME = b"\xff\xfb\x90\x00".ljust(417, b"\0")


def build_svg(body, page='viewBox="0 0 1600 400"'):
    style = 'fill="none" stroke="#E8E0D0"'
    return f'<svg xmlns="http://www.w3.org/2000/svg" {page} {style}>{body}</svg>'


def build_mp3(duration_seconds):
    return MP3_FRAME * int(duration_seconds / 0.0262)


def build_translation_files(language, title):
    return {
        f"{language}/case.yaml": TRANSLATION_YAML.format(title=title),
        f"{language}/01-no-answer.md": FIRST_CHAPTER,
        f"{language}/02-the-search.md": "# The Search\n\nThey searched the island.\n",
        f"{language}/03-theories.md": "# Theories\n\nThe sea is the suspect.\n",
    }


def build_case_files(slug="dark-light"):
    return {
        "case.yaml": CASE_YAML.format(slug=slug),
        "illustrations/cover.svg": build_svg('<path d="M0 0 L300 400"/>'),
        "illustrations/landing.svg": build_svg('<path d="M0 200 H1600"/>'),
        **build_translation_files("en", "The Dark Light"),
    }


def add_audio_files(files, language, names_by_voice_id):
    """Give the first chapter three seconds of audio in each voice."""
    manifest_path = f"{language}/case.yaml"
    return {
        **files,
        **{f"audio/{language}/{voice_id}/01.mp3": build_mp3(3) for voice_id in names_by_voice_id},
        manifest_path: f"{files[manifest_path]}voices: {json.dumps(names_by_voice_id)}\n",
    }


def replace_text(files, path, old_text, new_text):
    assert old_text in files[path]
    return {**files, path: files[path].replace(old_text, new_text)}


def write_directory(directory, files):
    for name, content in files.items():
        path = directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
    return directory


def write_archive(path, files):
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return path
