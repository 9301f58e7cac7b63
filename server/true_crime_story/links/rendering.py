"""Renders a public page in the visitor's language."""

from dataclasses import dataclass
from email.utils import parseaddr
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from true_crime_story.dependencies import AppSettings
from true_crime_story.language import Language
from true_crime_story.links.localization import TEXTS, select_language
from true_crime_story.pages.rendering import create_page_response, create_template_environment
from true_crime_story.settings import Settings

LINKS_PACKAGE = "true_crime_story.links"

environment = create_template_environment(LINKS_PACKAGE)


@dataclass(frozen=True)
class PageRenderer:
    settings: Settings
    language: Language

    def render_page(
        self, template_name: str, *, status_code: int = 200, **context: object
    ) -> HTMLResponse:
        settings = self.settings
        shared_context = {
            "language": self.language,
            "texts": TEXTS[self.language],
            "texts_by_language": TEXTS,
            "publisher_name": settings.publisher_name,
            "contact_email": settings.publisher_email or parseaddr(settings.mail_sender)[1],
            "app_store_url": settings.app_store_url,
            "android_package_name": settings.android_package_name,
        }
        response = create_page_response(
            environment.get_template(template_name),
            shared_context | context,
            status_code=status_code,
        )
        # A cached "Case not found" would outlive the case's release.
        response.headers["Cache-Control"] = "no-cache"
        response.headers["Vary"] = "Accept-Language"
        return response


async def get_page_renderer(
    request: Request, settings: AppSettings, lang: str | None = None
) -> PageRenderer:
    accept_language = request.headers.get("Accept-Language", "")
    language = select_language(requested_language=lang, accept_language=accept_language)
    return PageRenderer(settings, language)


Renderer = Annotated[PageRenderer, Depends(get_page_renderer)]
