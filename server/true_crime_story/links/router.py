"""The public web pages. They are no part of the app's API."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from true_crime_story.links import account_deletion, associations, case_pages
from true_crime_story.links.rendering import Renderer

router = APIRouter(include_in_schema=False)
router.include_router(associations.router)
router.include_router(case_pages.router)
router.include_router(account_deletion.router)


@router.get("/terms")
async def show_terms(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("legal.html", document_name="terms")


@router.get("/privacy")
async def show_privacy_policy(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("legal.html", document_name="privacy")
