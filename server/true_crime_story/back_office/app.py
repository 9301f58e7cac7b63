"""The back office: an application of its own, whose errors are pages rather than JSON."""

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.datastructures import State
from starlette.exceptions import HTTPException

from true_crime_story.back_office.dependencies import (
    SignInRequiredError,
    require_editor,
    verify_csrf_token,
)
from true_crime_story.back_office.rendering import BACK_OFFICE_PACKAGE, redirect_to, render_page
from true_crime_story.back_office.routers import (
    cases,
    downloads,
    files,
    preview,
    scheduling,
    sign_in,
    upload_files,
    uploads,
    verdict,
)
from true_crime_story.back_office.unsaved_text import get_unsaved_texts, record_unsaved_text
from true_crime_story.database import OUTAGE_ERRORS
from true_crime_story.errors import ApiError
from true_crime_story.pages.rendering import PackageStaticFiles
from true_crime_story.publishing import limits

# URL encoding triples the size of non-ASCII text. The upload route sets its own limit.
MAX_FORM_SIZE = 4 * limits.MAX_TEXT_FILE_SIZE
EDITOR_ROUTERS = [
    cases.router,
    downloads.router,
    scheduling.router,
    preview.router,
    uploads.router,
]
TEXT_FORM_ROUTERS = [files.router, upload_files.router, verdict.router]


def create_back_office(state: State) -> FastAPI:
    """`state` is the main application's, which the shared dependencies read."""
    app = FastAPI(
        openapi_url=None,
        docs=None,
        max_body_size=MAX_FORM_SIZE,
        form_limits={"max_part_size": MAX_FORM_SIZE},
    )
    app.state = state
    app.mount("/static", PackageStaticFiles(BACK_OFFICE_PACKAGE))
    app.include_router(sign_in.router, dependencies=[Depends(verify_csrf_token)])
    # In this order, an upload's body is read only for a signed-in editor.
    editor_checks = [Depends(require_editor), Depends(verify_csrf_token)]
    for router in EDITOR_ROUTERS:
        app.include_router(router, dependencies=editor_checks)
    for router in TEXT_FORM_ROUTERS:
        app.include_router(router, dependencies=[Depends(record_unsaved_text), *editor_checks])
    _add_error_pages(app)
    return app


def _add_error_pages(app: FastAPI) -> None:
    def render_unsaved_text(request: Request, status_code: int, *, cause: int | str) -> Response:
        return render_page(
            request,
            "unsaved_text.html",
            status_code=status_code,
            cause=cause,
            texts_by_label=get_unsaved_texts(request),
        )

    def render_error(request: Request, status_code: int) -> Response:
        if get_unsaved_texts(request):
            return render_unsaved_text(request, status_code, cause=status_code)
        return render_page(request, "error.html", status_code=status_code, status=status_code)

    @app.exception_handler(SignInRequiredError)
    async def handle_missing_session(request: Request, _error: Exception) -> Response:
        if get_unsaved_texts(request):
            return render_unsaved_text(request, 403, cause="signed_out")
        return redirect_to("/sign-in")

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        return render_error(request, error.status_code)

    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return render_error(request, error.code.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, _error: Exception) -> Response:
        return render_error(request, 404 if request.method == "GET" else 400)

    async def handle_database_outage(request: Request, _error: Exception) -> Response:
        return render_error(request, 503)

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
        return render_error(request, 500)
