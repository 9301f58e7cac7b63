"""Content routes. They answer from the catalog and open no session.

Path ids are strings, so that a malformed id is answered like an unknown one.
The routes await their dependencies directly, as each `Depends` adds a tenth to their time.
"""

from fastapi import APIRouter, Request, Response

from true_crime_story.access.reader import Reader
from true_crime_story.accounts.dependencies import (
    CURRENT_READER_ERRORS,
    OPTIONAL_READER_ERRORS,
    CurrentReader,
    get_optional_reader,
)
from true_crime_story.cases import service
from true_crime_story.cases.case_list import build_case_list, compress_case_list
from true_crime_story.cases.dependencies import get_catalog
from true_crime_story.cases.responses import (
    create_conditional_response,
    create_gzip_response,
    create_json_response,
)
from true_crime_story.cases.schemas import CaseDetail, CaseFile, CaseList, Chapter, Schedule
from true_crime_story.dependencies import get_current_time
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.language import Language

router = APIRouter(tags=["cases"])


async def _create_serializer(
    request: Request, reader: Reader | None, language: Language
) -> service.CaseSerializer:
    return service.CaseSerializer(
        catalog=await get_catalog(request),
        reader=reader,
        language=language,
        now=await get_current_time(request),
    )


@router.get("/schedule")
async def get_schedule(request: Request, response: Response) -> Schedule:
    # The app sets its clock by `serverTime`, which a cached copy would put in the past.
    response.headers["Cache-Control"] = "no-store"
    return service.get_schedule(
        catalog=await get_catalog(request), now=await get_current_time(request)
    )


@router.get(
    "/cases",
    response_model=CaseList,
    responses={
        304: {"description": "If-None-Match holds the current ETag."},
        **describe_errors(*OPTIONAL_READER_ERRORS),
    },
)
async def list_cases(request: Request, lang: Language = Language.EN) -> Response:
    """List every released case, newest first."""
    catalog = await get_catalog(request)
    reader = await get_optional_reader(request)
    now = await get_current_time(request)
    case_list = build_case_list(catalog.get_list_template(lang, now), reader=reader, now=now)
    return create_conditional_response(
        request,
        content_hash=case_list.compute_hash(),
        create_gzip_body=lambda: compress_case_list(case_list),
    )


@router.get(
    "/cases/{case_id}",
    response_model=CaseDetail,
    responses=describe_errors(*OPTIONAL_READER_ERRORS, ErrorCode.CASE_NOT_FOUND),
)
async def get_case(case_id: str, request: Request, lang: Language = Language.EN) -> Response:
    serializer = await _create_serializer(request, await get_optional_reader(request), lang)
    return create_json_response(serializer.serialize_case_detail(case_id))


@router.get(
    "/chapters/{chapter_id}",
    response_model=Chapter,
    responses=describe_errors(*CURRENT_READER_ERRORS, ErrorCode.CHAPTER_NOT_FOUND),
)
async def get_chapter(chapter_id: str, request: Request) -> Response:
    """A guest may read the free chapters."""
    chapter = service.get_readable_chapter(
        catalog=await get_catalog(request),
        reader=await get_optional_reader(request),
        chapter_id=chapter_id,
        now=await get_current_time(request),
    )
    return create_gzip_response(request, chapter.gzip_json)


@router.get(
    "/casefiles/{case_id}",
    response_model=CaseFile,
    responses=describe_errors(*CURRENT_READER_ERRORS, ErrorCode.CASE_NOT_FOUND),
)
async def get_case_file(
    case_id: str, request: Request, reader: CurrentReader, lang: Language = Language.EN
) -> Response:
    """Any account gets the evidence. The other sections need full access."""
    serializer = await _create_serializer(request, reader, lang)
    return create_json_response(serializer.serialize_case_file(case_id))
