"""What a shared link shows to people without the app, and to messengers."""

from pathlib import PurePosixPath
from urllib.parse import urlencode

import anyio
from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from true_crime_story.cases.dependencies import AppCatalog
from true_crime_story.cases.entries import CatalogCase
from true_crime_story.cases.schemas import CaseDetailContent
from true_crime_story.dependencies import AppSettings, Now
from true_crime_story.errors import ApiError
from true_crime_story.language import Language
from true_crime_story.links.preview_images import (
    PREVIEW_HEIGHT,
    PREVIEW_WIDTH,
    render_preview_image,
)
from true_crime_story.links.rendering import Renderer
from true_crime_story.media.dependencies import AppStorage

# Some messengers send HEAD before they fetch a link.
READ_METHODS = ["GET", "HEAD"]

router = APIRouter()


@router.api_route("/case/{case_id:path}", methods=READ_METHODS)
async def show_case(
    case_id: str, renderer: Renderer, catalog: AppCatalog, settings: AppSettings, now: Now
) -> Response:
    try:
        case = catalog.get_released_case(case_id.removesuffix("/"), now)
    except ApiError:
        return renderer.render_page("case_not_found.html", status_code=404)
    detail = _get_guest_detail(case, renderer.language)
    image_query = urlencode({"lang": detail.language, "revision": case.revision})
    return renderer.render_page(
        "case.html",
        case=detail,
        case_number=catalog.get_case_number(case),
        page_url=settings.build_public_url(f"/case/{case.id}?lang={detail.language}"),
        image_url=settings.build_public_url(f"/media/previews/{case.id}.jpg?{image_query}"),
        image_width=PREVIEW_WIDTH,
        image_height=PREVIEW_HEIGHT,
    )


@router.api_route("/", methods=READ_METHODS)
@router.api_route("/latest", methods=READ_METHODS)
async def redirect_to_latest_case(renderer: Renderer, catalog: AppCatalog, now: Now) -> Response:
    cases = catalog.list_released_cases(now)
    if not cases:
        return renderer.render_page("case_not_found.html", status_code=404)
    url = f"/case/{cases[-1].id}?lang={renderer.language}"
    return RedirectResponse(url, status_code=302, headers={"Cache-Control": "no-store"})


@router.api_route("/media/previews/{case_id}.jpg", methods=READ_METHODS)
async def get_preview_image(
    case_id: str, renderer: Renderer, catalog: AppCatalog, storage: AppStorage, now: Now
) -> Response:
    detail = _get_guest_detail(catalog.get_released_case(case_id, now), renderer.language)
    cover_name = PurePosixPath(detail.cover.image_url).name
    cover_path = storage.get_illustration_path(cover_name)
    image = await anyio.to_thread.run_sync(render_preview_image, cover_path)
    headers = {"Cache-Control": "public, max-age=86400"}
    return Response(image, media_type="image/jpeg", headers=headers)


def _get_guest_detail(case: CatalogCase, language: Language) -> CaseDetailContent:
    translation = case.translations.get(language, case.translations[Language.EN])
    return CaseDetailContent.model_validate_json(translation.guest_detail_json)
