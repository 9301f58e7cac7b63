"""The media directory. Files are named by content hash, so none ever changes once written."""

import hashlib
import io
import os
import shutil
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO

ILLUSTRATION_URL_PREFIX = "/media/illustrations"
ILLUSTRATION_DIRECTORY_NAME = "illustrations"
SOURCE_DIRECTORY_NAME = "sources"
DATABASE_DIRECTORY_NAME = "databases"
FILE_MODE = 0o644


def hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


class MediaStorage:
    """`illustrations/` is public. `sources/` holds the uploads and must never be served whole."""

    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory

    def get_illustration_path(self, file_name: str) -> Path:
        return self._media_directory / ILLUSTRATION_DIRECTORY_NAME / file_name

    def get_source_path(self, content_hash: str) -> Path:
        return self._media_directory / SOURCE_DIRECTORY_NAME / content_hash

    def save_illustration_file(self, file_name: str, content: bytes) -> None:
        _write_atomically(self.get_illustration_path(file_name), io.BytesIO(content))

    def save_source_file(self, path: Path) -> str:
        """Copy the file at `path` unless it is stored already, and return its content hash."""
        content_hash = hash_file(path)
        if not self.get_source_path(content_hash).exists():
            with path.open("rb") as file:
                _write_atomically(self.get_source_path(content_hash), file)
        return content_hash

    def list_file_paths(self) -> set[str]:
        """Return the paths of the illustration and source files, relative to the directory."""
        return {
            f"{directory_name}/{path.name}"
            for directory_name in (ILLUSTRATION_DIRECTORY_NAME, SOURCE_DIRECTORY_NAME)
            for path in (self._media_directory / directory_name).glob("*")
            if path.is_file()
        }

    def delete_file(self, relative_path: str) -> None:
        (self._media_directory / relative_path).unlink(missing_ok=True)

    def register_database(self, database_id: str) -> None:
        """Record, as an empty file, that rows of this database name files in the directory."""
        path = self._media_directory / DATABASE_DIRECTORY_NAME / database_id
        if not path.exists():
            _write_atomically(path, io.BytesIO())

    def list_database_ids(self) -> set[str]:
        directory = self._media_directory / DATABASE_DIRECTORY_NAME
        # A temporary file's name starts with a dot.
        return {path.name for path in directory.glob("[!.]*")}


def _write_atomically(path: Path, content: BinaryIO) -> None:
    """A killed process leaves no partial file under a name that claims its content."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with NamedTemporaryFile(dir=path.parent, prefix=".", delete=False) as temporary_file:
        shutil.copyfileobj(content, temporary_file)
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
    temporary_path = Path(temporary_file.name)
    temporary_path.chmod(FILE_MODE)
    temporary_path.replace(path)
