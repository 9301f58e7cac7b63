"""Holds a form's text for the length of its request, so that an error page can return it."""

import re

from fastapi import Request

from true_crime_story.back_office.rendering import LANGUAGE_NAMES
from true_crime_story.language import Language

VERDICT_FIELD_PATTERN = re.compile(
    rf"(?:question|label-(?P<index>[0-9][0-9]?))-(?P<language>{'|'.join(Language)})"
)


async def record_unsaved_text(request: Request) -> None:
    """Runs before authentication, so it must read nothing but the request."""
    # Another origin must not be able to put its text on a page of ours.
    if request.headers.get("Sec-Fetch-Site") in ("cross-site", "same-site"):
        return
    texts_by_label = {}
    for field_name, value in (await request.form()).items():
        label = _get_field_label(request, field_name)
        if label and isinstance(value, str) and value:
            texts_by_label[label] = value
    request.state.unsaved_texts_by_label = texts_by_label


def get_unsaved_texts(request: Request) -> dict[str, str]:
    """Return the texts by label, or none if `record_unsaved_text` recorded none."""
    return getattr(request.state, "unsaved_texts_by_label", {})


def _get_field_label(request: Request, field_name: str) -> str | None:
    """Return None for a hidden or unknown field."""
    if field_name == "text":
        return request.path_params.get("path")
    if match := VERDICT_FIELD_PATTERN.fullmatch(field_name):
        group_label = f"Option {int(match['index']) + 1}" if match["index"] else "Question"
        return f"{group_label}, {LANGUAGE_NAMES[Language(match['language'])]}"
    return None
