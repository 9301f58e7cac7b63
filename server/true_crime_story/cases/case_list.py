"""The case list, serialized once per language. A request only fills in the reader's access."""

import functools
import hashlib
from dataclasses import dataclass
from datetime import datetime

from true_crime_story.access.reader import Reader
from true_crime_story.access.schemas import CaseAccess
from true_crime_story.access.service import GUEST_ACCESS, get_archive_access, get_case_access
from true_crime_story.cases.compression import compress_json
from true_crime_story.cases.context import add_context, select_language
from true_crime_story.cases.entries import CatalogCase
from true_crime_story.language import Language

# Guests share one list per language, and so do the accounts without Premium or an unlock.
COMPRESSED_LIST_CACHE_SIZE = 64


class CaseListTemplate:
    """The list's JSON, split where the value of each case's `access` belongs."""

    def __init__(self, released_cases: list[CatalogCase], language: Language) -> None:
        """`released_cases` are oldest first, and the list is newest first."""
        items = [
            _serialize_guest_item(case, number, language)
            for number, case in enumerate(released_cases, 1)
        ]
        guest_json = b'{"items":[' + b",".join(reversed(items)) + b"]}"
        # No text can match, because JSON escapes its quotation marks.
        self.fragments = guest_json.split(_serialize_access(GUEST_ACCESS))
        self.content_hash = hashlib.sha256(guest_json).digest()
        self.cases = released_cases[::-1]
        self.indexes_by_case_id = {case.id: index for index, case in enumerate(self.cases)}


@dataclass(frozen=True)
class ReaderCaseList:
    """Everything that determines one reader's list. Equal instances have the same JSON."""

    template: CaseListTemplate
    archive_access_json: bytes
    # The index and the access of each case to which the archive's access may not apply.
    overrides: tuple[tuple[int, bytes], ...]

    def compute_hash(self) -> str:
        parts = (self.template.content_hash, self.archive_access_json, self.overrides)
        return hashlib.sha256(repr(parts).encode()).hexdigest()


def build_case_list(
    template: CaseListTemplate, *, reader: Reader | None, now: datetime
) -> ReaderCaseList:
    case_ids = set(reader.unlocked_case_ids if reader else ())
    # Releases are at least a week apart, so only the newest case can be in its week.
    case_ids.update(case.id for case in template.cases[:1])
    indexes_by_id = template.indexes_by_case_id
    indexes = [indexes_by_id[case_id] for case_id in case_ids if case_id in indexes_by_id]
    overrides = []
    for index in sorted(indexes):
        case = template.cases[index]
        access = get_case_access(
            reader=reader, case_id=case.id, release_at=case.release_at, now=now
        )
        overrides.append((index, _serialize_access(access)))
    return ReaderCaseList(template, _serialize_access(get_archive_access(reader)), tuple(overrides))


@functools.lru_cache(COMPRESSED_LIST_CACHE_SIZE)
def compress_case_list(case_list: ReaderCaseList) -> bytes:
    *leading_fragments, last_fragment = case_list.template.fragments
    overrides = dict(case_list.overrides)
    parts: list[bytes] = []
    for index, fragment in enumerate(leading_fragments):
        parts += fragment, overrides.get(index, case_list.archive_access_json)
    return compress_json(b"".join([*parts, last_fragment]))


def _serialize_guest_item(case: CatalogCase, number: int, language: Language) -> bytes:
    selected_language = select_language(language, case.translations)
    return add_context(
        case.translations[selected_language].summary_json,
        number=number,
        is_fallback=selected_language != language,
        access=GUEST_ACCESS,
    )


def _serialize_access(access: CaseAccess) -> bytes:
    return access.model_dump_json().encode()
