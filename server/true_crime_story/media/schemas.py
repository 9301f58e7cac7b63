from pydantic import Field

from true_crime_story.schemas import Schema


class StrokePath(Schema):
    d: str
    color: str
    stroke_width: float
    opacity: float
    length: int = Field(description="Of the longest subpath, since dashing restarts at each one.")


class StrokeData(Schema):
    """An illustration as unfilled paths with round caps and joins, in drawing order."""

    width: int
    height: int
    paths: list[StrokePath]


class Illustration(Schema):
    strokes_url: str = Field(description="Serves StrokeData.")
    image_url: str
    thumbnail_url: str
    width: int
    height: int
    alt: str
    caption: str | None
