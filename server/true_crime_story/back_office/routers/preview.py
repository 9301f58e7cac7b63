"""A case's content in one language, whatever its status."""

from typing import Any

from fastapi import APIRouter, HTTPException, Request, Response
from fastapi.responses import FileResponse

from true_crime_story.back_office.dependencies import load_case
from true_crime_story.back_office.overview import find_translation, get_english_translation
from true_crime_story.back_office.rendering import NO_STORE_HEADERS, render_page
from true_crime_story.cases.models import Case, Chapter
from true_crime_story.dependencies import ReadSession
from true_crime_story.language import Language
from true_crime_story.media.dependencies import AppStorage
from true_crime_story.publishing.case_layout import classify_files
from true_crime_story.publishing.importer import load_source_files

router = APIRouter(prefix="/cases/{slug}/preview/{language}")


@router.get("")
async def preview_cover(
    request: Request, slug: str, language: Language, session: ReadSession
) -> Response:
    case = await load_case(session, slug)
    return _render_preview(request, "preview_cover.html", case, language, section_path="")


@router.get("/case-file")
async def preview_case_file(
    request: Request, slug: str, language: Language, session: ReadSession
) -> Response:
    case = await load_case(session, slug)
    return _render_preview(
        request, "preview_case_file.html", case, language, section_path="/case-file"
    )


@router.get("/chapters/{number}")
async def preview_chapter(
    request: Request,
    slug: str,
    language: Language,
    number: int,
    session: ReadSession,
    storage: AppStorage,
) -> Response:
    case = await load_case(session, slug)
    chapter_context = {}
    if find_translation(case, language):
        chapter = _get_chapter(case, language, number)
        files = await load_source_files(session, storage=storage, case_id=case.id)
        path = classify_files(files, []).languages[language].chapters[chapter.index].path
        chapter_context = {"chapter": chapter, "path": path}
    return _render_preview(
        request, "preview_chapter.html", case, language, f"/chapters/{number}", **chapter_context
    )


@router.get("/chapters/{number}/audio/{voice_id}")
async def preview_audio(
    slug: str,
    language: Language,
    number: int,
    voice_id: str,
    session: ReadSession,
    storage: AppStorage,
) -> Response:
    chapter = _get_chapter(await load_case(session, slug), language, number)
    for audio in chapter.audio:
        if audio.voice_id == voice_id:
            path = storage.get_source_path(audio.content_hash)
            return FileResponse(path, media_type=audio.media_type, headers=NO_STORE_HEADERS)
    raise HTTPException(404)


def _get_chapter(case: Case, language: Language, number: int) -> Chapter:
    for chapter in case.chapters:
        if chapter.language == language and chapter.index + 1 == number:
            return chapter
    raise HTTPException(404)


def _render_preview(
    request: Request,
    template_name: str,
    case: Case,
    language: Language,
    section_path: str,
    **context: Any,
) -> Response:
    return render_page(
        request,
        template_name,
        case=case,
        language=language,
        section_path=section_path,
        english=get_english_translation(case),
        translation=find_translation(case, language),
        **context,
    )
