"""The contents of `case.yaml` and of `<language>/case.yaml`."""

import re
from datetime import date
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, HttpUrl, model_validator

from true_crime_story.publishing import limits

KEY_PATTERN = re.compile(r"[a-z0-9]+(?:[-_][a-z0-9]+)*")
PARTIAL_DATE_PATTERN = re.compile(r"(\d{4})(?:-(\d{1,2})(?:-(\d{1,2}))?)?", re.ASCII)


def normalize_partial_date(value: str) -> str:
    match = PARTIAL_DATE_PATTERN.fullmatch(value)
    if match is None:
        raise ValueError(f"Write {value!r} in the form 1900-12-26, 1900-12 or 1900")
    year, month, day = (int(part or 1) for part in match.groups())
    try:
        full_date = date(year, month, day)
    except ValueError as error:
        raise ValueError(f"There is no date {value}. The order is year, month, day") from error
    part_count = value.count("-") + 1
    return "-".join(full_date.isoformat().split("-")[:part_count])


Key = Annotated[str, Field(pattern=f"^{KEY_PATTERN.pattern}$", max_length=80)]
ShortText = Annotated[str, Field(min_length=1, max_length=limits.MAX_SHORT_TEXT_LENGTH)]
LongText = Annotated[str, Field(min_length=1, max_length=limits.MAX_LONG_TEXT_LENGTH)]
PartialDate = Annotated[str, AfterValidator(normalize_partial_date)]


class ManifestModel(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, allow_inf_nan=False)


class PlaceEntry(ManifestModel):
    key: Key
    latitude: float | None = Field(default=None, ge=-90, le=90)
    longitude: float | None = Field(default=None, ge=-180, le=180)
    is_approximate: bool = False

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.latitude is None) != (self.longitude is None):
            raise ValueError("Give both latitude and longitude, or neither")
        return self


class SourceEntry(ManifestModel):
    title: ShortText
    publisher: ShortText
    url: HttpUrl | None = None


class CaseManifest(ManifestModel):
    slug: Key
    year: int = Field(ge=1, le=9999)
    free_chapter_count: int = Field(ge=1)
    places: list[PlaceEntry] = []
    verdict_options: list[Key] = Field(default=[], max_length=limits.MAX_VERDICT_OPTION_COUNT)
    sources: list[SourceEntry] = []
    credits: LongText


class EvidenceEntry(ManifestModel):
    key: Key
    title: ShortText
    description: LongText


class TimelineEntry(ManifestModel):
    date: PartialDate
    event: LongText


class PlaceText(ManifestModel):
    name: ShortText
    description: LongText | None = None


class TheoryEntry(ManifestModel):
    key: Key
    title: ShortText
    summary: LongText
    for_points: list[LongText] = Field(default=[], alias="for")
    against_points: list[LongText] = Field(default=[], alias="against")


class VerdictText(ManifestModel):
    question: ShortText | None = None
    options: dict[str, ShortText] = {}


class TranslationManifest(ManifestModel):
    title: ShortText
    summary: LongText
    location: ShortText
    content_note: LongText | None = None
    cover_alt: LongText
    credits: LongText | None = None
    evidence: list[EvidenceEntry] = []
    timeline: list[TimelineEntry] = []
    places: dict[str, PlaceText] = {}
    theories: list[TheoryEntry] = []
    verdict: VerdictText = VerdictText()
    voices: dict[Key, ShortText] = {}

    @property
    def has_case_file(self) -> bool:
        return bool(self.evidence or self.timeline or self.places or self.theories)
