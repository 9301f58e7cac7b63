"""Corrects one text file of a pending upload in the browser."""

from typing import Annotated

import anyio
from fastapi import APIRouter, Form, HTTPException, Request, Response

from true_crime_story.back_office.corrections import encode_text, read_editable_text
from true_crime_story.back_office.rendering import URL_PREFIX, redirect_to, render_page
from true_crime_story.back_office.routers.uploads import AppUploadStorage, CaseFiles, Upload
from true_crime_story.back_office.upload_review import find_file_problems
from true_crime_story.publishing import limits

router = APIRouter(prefix="/uploads/{upload_id}/files")


@router.get("/{path:path}")
async def show_upload_file(
    request: Request, upload: Upload, files: CaseFiles, path: str
) -> Response:
    text = read_editable_text(files, path)
    if text is None:
        raise HTTPException(404)
    problems = await anyio.to_thread.run_sync(find_file_problems, files, path)
    return render_page(
        request,
        "file_editor.html",
        parent_title=upload.file_name,
        parent_url=f"{URL_PREFIX}/uploads/{upload.id}",
        is_upload=True,
        path=path,
        text=text,
        problems=problems,
    )


@router.post("/{path:path}")
async def save_upload_file(
    upload: Upload,
    files: CaseFiles,
    upload_storage: AppUploadStorage,
    path: str,
    text: Annotated[str, Form()] = "",
) -> Response:
    if read_editable_text(files, path) is None:
        raise HTTPException(404)
    # A larger file could not be opened again.
    if len(encode_text(text)) > limits.MAX_TEXT_FILE_SIZE:
        raise HTTPException(400)
    await anyio.to_thread.run_sync(upload_storage.save_texts, upload, {path: text})
    return redirect_to(f"/uploads/{upload.id}")
