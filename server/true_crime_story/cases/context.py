"""The parts of a case's JSON that depend on the request."""

import functools
from collections.abc import Container

from true_crime_story.access.schemas import CaseAccess
from true_crime_story.cases.schemas import CaseContext
from true_crime_story.language import Language

# Holds the contexts of guests and of accounts without Premium, for ten years of cases.
CONTEXT_CACHE_SIZE = 4096


def select_language(requested: Language, available: Container[Language]) -> Language:
    return requested if requested in available else Language.EN


def add_context(
    content_json: bytes, *, number: int, is_fallback: bool, access: CaseAccess
) -> bytes:
    """Add the fields of `CaseContext` to a JSON object, without parsing it."""
    context_json = _serialize_context(number, is_fallback, access)
    return content_json.removesuffix(b"}") + b"," + context_json.removeprefix(b"{")


@functools.lru_cache(CONTEXT_CACHE_SIZE)
def _serialize_context(number: int, is_fallback: bool, access: CaseAccess) -> bytes:
    context = CaseContext(number=number, is_fallback=is_fallback, access=access)
    return context.model_dump_json().encode()
