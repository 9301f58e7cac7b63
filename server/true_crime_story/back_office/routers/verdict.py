from typing import Annotated

import anyio
from fastapi import APIRouter, Form, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.back_office.corrections import correct_case
from true_crime_story.back_office.dependencies import CurrentEditor, load_case, lock_case
from true_crime_story.back_office.overview import get_english_translation, load_vote_counts
from true_crime_story.back_office.rendering import redirect_to, render_page
from true_crime_story.back_office.verdict_form import VerdictForm
from true_crime_story.cases.models import Case
from true_crime_story.dependencies import Now, ReadSession, WriteSession
from true_crime_story.media.dependencies import AppStorage
from true_crime_story.publishing.importer import load_source_files
from true_crime_story.publishing.problems import InvalidCaseError

router = APIRouter(prefix="/cases/{slug}/verdict")


@router.get("")
async def show_verdict_form(request: Request, slug: str, session: ReadSession) -> Response:
    case = await load_case(session, slug)
    return await _render_form(request, session, case, VerdictForm.from_case(case), case.revision)


@router.post("/arrange")
async def arrange_options(
    request: Request,
    slug: str,
    session: ReadSession,
    revision: Annotated[int, Form()],
    action: Annotated[str, Form()],
) -> Response:
    """Add, move or remove an option in the form. Nothing is stored."""
    case = await load_case(session, slug)
    form = VerdictForm.from_fields(case, await request.form())
    focused_index = form.apply_action(action)
    return await _render_form(request, session, case, form, revision, focused_index=focused_index)


@router.post("")
async def save_verdict(
    request: Request,
    slug: str,
    editor: CurrentEditor,
    session: WriteSession,
    storage: AppStorage,
    now: Now,
    revision: Annotated[int, Form()],
) -> Response:
    case = await lock_case(session, slug)
    form = VerdictForm.from_fields(case, await request.form())
    errors = form.find_errors()
    if revision != case.revision:
        errors["form"] = (
            "Someone else changed this case while you were editing it. Check its verdict in "
            "another tab, or save again to replace it with yours."
        )
    if errors:
        return await _render_form(request, session, case, form, case.revision, errors=errors)
    files = await load_source_files(session, storage=storage, case_id=case.id)
    try:
        await correct_case(
            session,
            storage=storage,
            case=case,
            stored_files=files,
            texts_by_path=await anyio.to_thread.run_sync(form.build_manifest_texts, case, files),
            user_id=editor.user_id,
            description="Changed the verdict options",
            now=now,
        )
    except InvalidCaseError as error:
        errors["form"] = " ".join(problem.message for problem in error.problems)
        return await _render_form(request, session, case, form, revision, errors=errors)
    return redirect_to(f"/cases/{slug}", notice="saved")


async def _render_form(
    request: Request,
    session: AsyncSession,
    case: Case,
    form: VerdictForm,
    revision: int,
    *,
    errors: dict[str, str] | None = None,
    focused_index: int | None = None,
) -> Response:
    vote_counts = await load_vote_counts(session, case_id=case.id)
    return render_page(
        request,
        "verdict.html",
        status_code=422 if errors else 200,
        case=case,
        english=get_english_translation(case),
        form=form,
        revision=revision,
        errors=errors or {},
        focused_index=focused_index,
        vote_counts_by_key={
            option.key: vote_counts.get(option.id, 0) for option in case.verdict_options
        },
    )
