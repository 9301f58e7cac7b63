"""Corrects one text file of a stored case in the browser."""

from typing import Annotated

from fastapi import APIRouter, Form, HTTPException, Request, Response

from true_crime_story.back_office.corrections import correct_case, read_editable_text
from true_crime_story.back_office.dependencies import CurrentEditor, load_case, lock_case
from true_crime_story.back_office.overview import get_english_translation
from true_crime_story.back_office.rendering import URL_PREFIX, redirect_to, render_page
from true_crime_story.cases.models import Case
from true_crime_story.dependencies import Now, ReadSession, WriteSession
from true_crime_story.media.dependencies import AppStorage
from true_crime_story.media.storage import hash_file
from true_crime_story.publishing.case_layout import CHAPTER_PATTERN, TRANSLATION_PATTERN
from true_crime_story.publishing.importer import load_source_files
from true_crime_story.publishing.problems import InvalidCaseError, Problem

router = APIRouter(prefix="/cases/{slug}/files")


@router.get("/{path:path}")
async def show_file(
    request: Request, slug: str, path: str, session: ReadSession, storage: AppStorage
) -> Response:
    case = await load_case(session, slug)
    files = await load_source_files(session, storage=storage, case_id=case.id)
    text = read_editable_text(files, path)
    if text is None:
        raise HTTPException(404)
    return _render_editor(request, case, path, text, hash_file(files[path]), problems=[])


@router.post("/{path:path}")
async def save_file(
    request: Request,
    slug: str,
    path: str,
    editor: CurrentEditor,
    session: WriteSession,
    storage: AppStorage,
    now: Now,
    base_hash: Annotated[str, Form()],
    text: Annotated[str, Form()] = "",
) -> Response:
    case = await lock_case(session, slug)
    files = await load_source_files(session, storage=storage, case_id=case.id)
    if read_editable_text(files, path) is None:
        raise HTTPException(404)
    stored_hash = hash_file(files[path])
    if base_hash != stored_hash:
        message = (
            "Someone else changed this file while you were editing it. Check their version in "
            "another tab, or save again to replace it with yours."
        )
        return _render_editor(
            request, case, path, text, stored_hash, [Problem(path, None, message)]
        )
    try:
        await correct_case(
            session,
            storage=storage,
            case=case,
            stored_files=files,
            texts_by_path={path: text},
            user_id=editor.user_id,
            description=f"Corrected {path}",
            now=now,
        )
    except InvalidCaseError as error:
        return _render_editor(request, case, path, text, stored_hash, error.problems)
    return redirect_to(_get_preview_path(slug, path), notice="saved")


def _get_preview_path(slug: str, path: str) -> str:
    if match := CHAPTER_PATTERN.fullmatch(path):
        return f"/cases/{slug}/preview/{match['language']}/chapters/{int(match['number'])}"
    if match := TRANSLATION_PATTERN.fullmatch(path):
        return f"/cases/{slug}/preview/{match['language']}"
    return f"/cases/{slug}"


def _render_editor(
    request: Request, case: Case, path: str, text: str, base_hash: str, problems: list[Problem]
) -> Response:
    return render_page(
        request,
        "file_editor.html",
        status_code=422 if problems else 200,
        parent_title=get_english_translation(case).title,
        parent_url=URL_PREFIX + _get_preview_path(case.slug, path),
        is_upload=False,
        path=path,
        text=text,
        base_hash=base_hash,
        problems=problems,
    )
