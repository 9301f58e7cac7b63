"""The visitor's language, and the texts of the public pages in it."""

import re
from importlib.resources import files

import yaml

from true_crime_story.language import Language

# The primary subtag and the optional weight of one Accept-Language entry, such as `de-CH;q=0.8`.
LANGUAGE_RANGE_PATTERN = re.compile(r"([a-z]+)[a-z0-9-]*\s*(?:;\s*q=([01](?:\.[0-9]*)?))?")

TEXTS: dict[Language, dict[str, str]] = {
    language: yaml.safe_load(
        files("true_crime_story.links").joinpath(f"locales/{language}.yaml").read_bytes()
    )
    for language in Language
}


def select_language(*, requested_language: str | None, accept_language: str) -> Language:
    """Prefer `requested_language`, then the header's best supported language, then English."""
    if requested_language in TEXTS:
        return Language(requested_language)
    candidates = [
        (Language(subtag), float(weight or 1))
        for subtag, weight in LANGUAGE_RANGE_PATTERN.findall(accept_language.lower())
        if subtag in TEXTS and float(weight or 1) > 0
    ]
    return max(candidates, key=lambda candidate: candidate[1])[0] if candidates else Language.EN
