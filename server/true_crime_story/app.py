"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from true_crime_story import health
from true_crime_story.accounts.router import router as accounts_router
from true_crime_story.audio.router import router as audio_router
from true_crime_story.back_office.app import create_back_office
from true_crime_story.back_office.rendering import URL_PREFIX as BACK_OFFICE_URL_PREFIX
from true_crime_story.cases.catalog import Catalog
from true_crime_story.cases.router import router as cases_router
from true_crime_story.database import Database
from true_crime_story.devices.router import router as devices_router
from true_crime_story.error_handlers import add_error_handlers
from true_crime_story.errors import describe_common_errors
from true_crime_story.events.hub import EventHub
from true_crime_story.events.openapi import add_event_schemas
from true_crime_story.events.router import router as events_router
from true_crime_story.highlights.router import router as highlights_router
from true_crime_story.jobs import schedule_jobs
from true_crime_story.links.rendering import LINKS_PACKAGE
from true_crime_story.links.router import router as links_router
from true_crime_story.logs import RequestLogMiddleware
from true_crime_story.media.router import router as media_router
from true_crime_story.media.storage import MediaStorage
from true_crime_story.pages.rendering import PAGES_PACKAGE, PackageStaticFiles
from true_crime_story.polling import run_polling
from true_crime_story.profile.router import router as profile_router
from true_crime_story.progress.router import router as progress_router
from true_crime_story.services import Services
from true_crime_story.settings import Settings
from true_crime_story.shelf.router import router as shelf_router
from true_crime_story.subscriptions.router import router as subscriptions_router
from true_crime_story.unlocks.router import router as unlocks_router
from true_crime_story.votes.router import router as votes_router

MAX_BODY_BYTES = 64 * 1024

# A request is matched against them in order, so those that a release loads come first.
ROUTERS = [
    cases_router,
    votes_router,
    progress_router,
    health.router,
    accounts_router,
    profile_router,
    media_router,
    audio_router,
    events_router,
    shelf_router,
    highlights_router,
    unlocks_router,
    subscriptions_router,
    devices_router,
    links_router,
]


def create_app(settings: Settings, services: Services) -> FastAPI:
    """Build the application. Nothing connects to PostgreSQL before it starts."""
    database = Database(settings.database_url)
    catalog = Catalog(database)
    event_hub = EventHub(database, catalog, services.clock)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        with schedule_jobs(database, MediaStorage(settings.media_directory), services):
            async with run_polling(
                catalog.refresh_cases, event_hub.publish_catalog_changes, event_hub.publish_results
            ):
                yield
        await database.close()

    app = FastAPI(
        title="True Crime Story",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=describe_common_errors(),
        generate_unique_id_function=lambda route: route.name,
        max_body_size=MAX_BODY_BYTES,
        # The documentation pages load scripts from a CDN.
        docs=None,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.database = database
    app.state.catalog = catalog
    app.state.event_hub = event_hub

    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", PackageStaticFiles(PAGES_PACKAGE))
    app.mount("/links/static", PackageStaticFiles(LINKS_PACKAGE))
    app.mount(BACK_OFFICE_URL_PREFIX, create_back_office(app.state))
    add_event_schemas(app)
    return app
