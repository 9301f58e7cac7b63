"""The metadata of every table in the package."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from true_crime_story.database import Base

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def load_metadata() -> MetaData:
    """Import each feature package's `models.py`, which registers its tables on `Base`."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"true_crime_story.{path.parent.name}.models")
    return Base.metadata
