"""Keeps an upload's files, in the media directory, until it is confirmed or expires."""

import shutil
from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from uuid import UUID, uuid4

from true_crime_story.back_office.corrections import write_text_files
from true_crime_story.back_office.models import PendingUpload
from true_crime_story.media.storage import MediaStorage
from true_crime_story.publishing.case_layout import MANIFEST_PATH
from true_crime_story.publishing.partial_updates import name_new_voices
from true_crime_story.publishing.problems import InvalidCaseError, Problem
from true_crime_story.publishing.source_files import SourceFiles, open_source_files

UPLOAD_LIFETIME = timedelta(days=3)
ARCHIVE_NAME = "upload.zip"


class UploadStorage:
    """Its methods copy and delete files, so run them in a worker thread."""

    def __init__(self, media_directory: Path) -> None:
        self._uploads_directory = media_directory / "uploads"

    def create_upload(
        self,
        archive: BinaryIO,
        *,
        file_name: str,
        user_id: UUID,
        target_slug: str | None,
        target_files: SourceFiles,
        now: datetime,
    ) -> PendingUpload:
        """Unpack `archive` and return a transient row, or raise `InvalidCaseError`."""
        self._delete_expired_files(now)
        upload = PendingUpload(
            id=uuid4(),
            user_id=user_id,
            file_name=file_name,
            target_slug=target_slug,
            content_hashes_by_path={},
            expires_at=now + UPLOAD_LIFETIME,
        )
        try:
            self._unpack_archive(upload, archive)
        except InvalidCaseError as error:
            problems = [
                replace(problem, path=file_name) if problem.path == ARCHIVE_NAME else problem
                for problem in error.problems
            ]
            raise InvalidCaseError(*problems) from error
        if upload.is_partial:
            self.save_texts(upload, name_new_voices(target_files, self.list_files(upload)))
        return upload

    def list_files(self, upload: PendingUpload) -> SourceFiles:
        storage = MediaStorage(self._get_directory(upload))
        return {
            path: storage.get_source_path(content_hash)
            for path, content_hash in sorted(upload.content_hashes_by_path.items())
        }

    def save_texts(self, upload: PendingUpload, texts_by_path: Mapping[str, str]) -> None:
        with TemporaryDirectory() as output_directory:
            self._save_files(upload, write_text_files(Path(output_directory), texts_by_path))

    def delete_files(self, upload: PendingUpload) -> None:
        shutil.rmtree(self._get_directory(upload), ignore_errors=True)

    def _unpack_archive(self, upload: PendingUpload, archive: BinaryIO) -> None:
        with TemporaryDirectory() as output_directory:
            archive_path = Path(output_directory) / ARCHIVE_NAME
            with archive_path.open("wb") as output:
                shutil.copyfileobj(archive, output)
            with open_source_files(archive_path) as files:
                upload.is_partial = MANIFEST_PATH not in files
                if message := _describe_unusable_archive(upload, files):
                    raise InvalidCaseError(Problem(ARCHIVE_NAME, None, message))
                self._save_files(upload, files)

    def _save_files(self, upload: PendingUpload, files: SourceFiles) -> None:
        storage = MediaStorage(self._get_directory(upload))
        upload.content_hashes_by_path = upload.content_hashes_by_path | {
            path: storage.save_source_file(file) for path, file in files.items()
        }

    def _get_directory(self, upload: PendingUpload) -> Path:
        # Grouped by expiry date, so that files left without a row by a killed process expire too.
        return self._uploads_directory / upload.expires_at.date().isoformat() / str(upload.id)

    def _delete_expired_files(self, now: datetime) -> None:
        for directory in self._uploads_directory.glob("*"):
            if directory.name < now.date().isoformat():
                # Another process can be deleting the same directory.
                shutil.rmtree(directory, ignore_errors=True)


def _describe_unusable_archive(upload: PendingUpload, files: SourceFiles) -> str | None:
    """Return the reason why no fix in the browser could make a case of `files`, if there is one."""
    if not files:
        return "The archive is empty."
    if not any("/" in path for path in files):
        return (
            "These files are not in one of a case’s folders. Put them in a folder named like "
            "de or illustrations, and zip that folder."
        )
    if upload.is_partial and upload.target_slug is None:
        return (
            "There is no case.yaml at the top of the archive. To add one language or audio to a "
            "case, choose that case in the list."
        )
    return None
