"""The base of every API schema, and field types that admit only what PostgreSQL can store."""

from datetime import UTC, datetime
from typing import Annotated, Self

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. Float fields refuse NaN and infinity."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def validate_row(cls, row: object) -> Self:
        """Read `row` by field name only. Trying each alias first takes several times as long."""
        return cls.model_validate(row, by_alias=False, by_name=True)


def _normalize_timestamp(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value <= MAX_TIMESTAMP:
        raise ValueError(
            f"timestamp must be between {MIN_TIMESTAMP.date()} and {MAX_TIMESTAMP.date()}"
        )
    return value.astimezone(UTC)


# Use for every string in a request. The pattern refuses NUL, and matching it makes pydantic
# encode the string as UTF-8, which refuses lone surrogates.
SafeText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]

# Use for every time in a request.
Timestamp = Annotated[AwareDatetime, AfterValidator(_normalize_timestamp)]
