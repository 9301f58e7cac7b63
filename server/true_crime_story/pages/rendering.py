"""Template and static-file set-up for every HTML page that the server renders."""

from typing import Any

from fastapi.responses import HTMLResponse, Response
from fastapi.staticfiles import StaticFiles
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined, Template

PAGES_PACKAGE = "true_crime_story.pages"
SECURITY_HEADERS = {
    # No inline script or style, so markup that escaped a template could not run.
    "Content-Security-Policy": (
        "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "same-origin",
}


def create_template_environment(package_name: str) -> Environment:
    """Load from the `templates` directory of `package_name`, then from the shared one."""
    return Environment(
        loader=ChoiceLoader([PackageLoader(package_name), PackageLoader(PAGES_PACKAGE)]),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )


def create_page_response(
    template: Template, context: dict[str, Any], *, status_code: int = 200
) -> HTMLResponse:
    return HTMLResponse(template.render(context), status_code, SECURITY_HEADERS)


class PackageStaticFiles(StaticFiles):
    """Serves the `static` directory of a package."""

    def __init__(self, package_name: str) -> None:
        super().__init__(packages=[(package_name, "static")])

    def file_response(self, *args: Any, **kwargs: Any) -> Response:
        response = super().file_response(*args, **kwargs)
        # File names carry no version, so a browser must revalidate to get a new release's files.
        response.headers["Cache-Control"] = "no-cache"
        return response
