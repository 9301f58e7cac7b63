"""An upload is received, reviewed and fixed, and then confirmed or discarded."""

from datetime import datetime
from functools import partial
from typing import Annotated
from uuid import UUID

import anyio
from fastapi import APIRouter, BackgroundTasks, Depends, Form, HTTPException, Request, Response
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from true_crime_story.back_office.dependencies import CurrentEditor, load_case
from true_crime_story.back_office.editors import Editor
from true_crime_story.back_office.models import PendingUpload
from true_crime_story.back_office.pending_uploads import UploadStorage
from true_crime_story.back_office.rendering import redirect_to, render_page
from true_crime_story.back_office.upload_review import (
    group_problems,
    resolve_files,
    review_files,
)
from true_crime_story.cases.models import Case, CaseTranslation
from true_crime_story.dependencies import AppSettings, Now, ReadSession, WriteSession
from true_crime_story.language import Language
from true_crime_story.media.dependencies import AppStorage
from true_crime_story.publishing import limits
from true_crime_story.publishing.case_rows import get_case_id
from true_crime_story.publishing.importer import import_case, load_source_files
from true_crime_story.publishing.models import CaseChange
from true_crime_story.publishing.problems import InvalidCaseError, Problem
from true_crime_story.publishing.scheduling import lock_publishing
from true_crime_story.publishing.source_files import SourceFiles

# Leaves room for the multipart framing and the form's other fields.
MAX_UPLOAD_BODY_SIZE = limits.MAX_ARCHIVE_SIZE + limits.MEGABYTE
MAX_FILE_NAME_LENGTH = 120

router = APIRouter(prefix="/uploads")


async def get_upload_storage(settings: AppSettings) -> UploadStorage:
    return UploadStorage(settings.media_directory)


AppUploadStorage = Annotated[UploadStorage, Depends(get_upload_storage)]


async def lock_upload(
    upload_id: UUID, editor: CurrentEditor, session: WriteSession, now: Now
) -> PendingUpload:
    """The row lock makes a repeated confirmation wait, and then find the upload gone."""
    upload = await session.get(PendingUpload, upload_id, with_for_update=True)
    if upload is None or upload.user_id != editor.user_id or upload.expires_at <= now:
        raise HTTPException(410)
    return upload


Upload = Annotated[PendingUpload, Depends(lock_upload)]


async def load_case_files(
    upload: Upload, upload_storage: AppUploadStorage, session: WriteSession, storage: AppStorage
) -> SourceFiles:
    uploaded_files = upload_storage.list_files(upload)
    return await resolve_files(
        session, storage=storage, upload=upload, uploaded_files=uploaded_files
    )


CaseFiles = Annotated[SourceFiles, Depends(load_case_files)]


async def lock_cases(session: WriteSession) -> None:
    """As a route dependency, this runs before `load_case_files` reads the stored files."""
    await lock_publishing(session)


@router.get("")
async def show_upload_form(
    request: Request, editor: CurrentEditor, session: ReadSession, now: Now, slug: str = ""
) -> Response:
    return await _render_upload_form(request, session, editor, slug, now, problems=[])


@router.post("", max_body_size=MAX_UPLOAD_BODY_SIZE)
async def receive_upload(
    request: Request,
    editor: CurrentEditor,
    session: WriteSession,
    storage: AppStorage,
    upload_storage: AppUploadStorage,
    now: Now,
) -> Response:
    # Not declared as parameters, which FastAPI would read before it checks the editor.
    async with request.form() as fields:
        archive, slug = fields.get("archive"), str(fields.get("slug", ""))
        if not isinstance(archive, UploadFile):
            raise HTTPException(400)
        target_files: SourceFiles = {}
        if slug:
            case = await load_case(session, slug)
            target_files = await load_source_files(session, storage=storage, case_id=case.id)
        file_name = "".join(filter(str.isprintable, archive.filename or ""))
        create_upload = partial(
            upload_storage.create_upload,
            archive.file,
            file_name=file_name[:MAX_FILE_NAME_LENGTH],
            user_id=editor.user_id,
            target_slug=slug or None,
            target_files=target_files,
            now=now,
        )
        try:
            upload = await anyio.to_thread.run_sync(create_upload)
        except InvalidCaseError as error:
            return await _render_upload_form(
                request, session, editor, slug, now, problems=error.problems
            )
    session.add(upload)
    return redirect_to(f"/uploads/{upload.id}")


@router.get("/{upload_id}")
async def show_review(
    request: Request,
    upload: Upload,
    files: CaseFiles,
    session: WriteSession,
    storage: AppStorage,
    now: Now,
) -> Response:
    try:
        review = await review_files(
            session, storage=storage, files=files, expected_slug=upload.target_slug, now=now
        )
    except InvalidCaseError as error:
        groups = await anyio.to_thread.run_sync(group_problems, error.problems, files)
        return render_page(
            request, "upload_problems.html", upload=upload, problems=error.problems, groups=groups
        )
    return render_page(request, "upload_changes.html", upload=upload, review=review)


@router.post("/{upload_id}/omit")
async def omit_upload_file(upload: Upload, path: Annotated[str, Form()]) -> Response:
    hashes = upload.content_hashes_by_path
    upload.content_hashes_by_path = {key: hashes[key] for key in hashes if key != path}
    return redirect_to(f"/uploads/{upload.id}")


@router.post("/{upload_id}/confirm", dependencies=[Depends(lock_cases)])
async def confirm_upload(
    background_tasks: BackgroundTasks,
    upload: Upload,
    files: CaseFiles,
    upload_storage: AppUploadStorage,
    session: WriteSession,
    storage: AppStorage,
    now: Now,
    slug: Annotated[str, Form()],
    revision: Annotated[int, Form()],
) -> Response:
    """`slug` and `revision` name the version that the editor reviewed: 0 for a new case."""
    stored_case = await session.get(Case, get_case_id(slug))
    if revision != (stored_case.revision if stored_case else 0):
        return redirect_to(f"/uploads/{upload.id}", notice="outdated")
    try:
        result = await import_case(
            session, storage=storage, files=files, release_at=None, now=now, expected_slug=slug
        )
    except InvalidCaseError:
        return redirect_to(f"/uploads/{upload.id}")
    session.add(
        CaseChange(
            case_id=result.case.id,
            user_id=upload.user_id,
            description=f"Uploaded {upload.file_name}",
            created_at=now,
        )
    )
    await session.delete(upload)
    background_tasks.add_task(upload_storage.delete_files, upload)
    return redirect_to(f"/cases/{slug}", notice="imported")


@router.post("/{upload_id}/discard")
async def discard_upload(
    background_tasks: BackgroundTasks,
    upload: Upload,
    upload_storage: AppUploadStorage,
    session: WriteSession,
) -> Response:
    await session.delete(upload)
    background_tasks.add_task(upload_storage.delete_files, upload)
    return redirect_to("/uploads", notice="discarded")


async def _render_upload_form(
    request: Request,
    session: AsyncSession,
    editor: Editor,
    slug: str,
    now: datetime,
    *,
    problems: list[Problem],
) -> Response:
    titles = await session.execute(
        select(Case.slug, CaseTranslation.title)
        .join(Case.translations)
        .where(CaseTranslation.language == Language.EN)
        .order_by(Case.release_at.desc(), Case.slug)
    )
    pending_uploads = await session.scalars(
        select(PendingUpload)
        .where(PendingUpload.user_id == editor.user_id, PendingUpload.expires_at > now)
        .order_by(PendingUpload.expires_at.desc())
    )
    return render_page(
        request,
        "upload.html",
        status_code=422 if problems else 200,
        titles_by_slug=dict(titles.all()),
        selected_slug=slug,
        pending_uploads=pending_uploads.all(),
        problems=problems,
    )
