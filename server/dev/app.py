"""Development entry point: the release application with stand-ins handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.controls import create_controls_router
from dev.identity_verifier import DevIdentityVerifier
from dev.mailer import ConsoleMailer
from dev.receipt_verifier import create_dev_receipt_verifiers
from true_crime_story.app import create_app
from true_crime_story.profile.router import RENEWED_TOKEN_HEADER
from true_crime_story.services import Services
from true_crime_story.settings import Settings

# A test run signs in every one of its readers from one client address.
TEST_RUN_SIGN_IN_LIMIT = 1_000_000


def create_app_with_stand_ins(settings: Settings, *, with_test_controls: bool) -> FastAPI:
    clock, mailer = AdjustableClock(), ConsoleMailer()
    services = Services(
        clock=clock,
        mailer=mailer,
        identity_verifier=DevIdentityVerifier(),
        receipt_verifiers=create_dev_receipt_verifiers(clock),
    )
    if with_test_controls:
        settings = settings.model_copy(
            update={"sign_in_requests_per_client_per_hour": TEST_RUN_SIGN_IN_LIMIT}
        )

    app = create_app(settings, services)
    if with_test_controls:
        app.include_router(create_controls_router(clock, mailer))
    return app


def create_dev_app(settings: Settings, *, with_test_controls: bool = False) -> FastAPI:
    app = create_app_with_stand_ins(settings, with_test_controls=with_test_controls)
    # The browser preview runs on another port. Phones send no Origin header.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[RENEWED_TOKEN_HEADER, "Date", "ETag"],
    )
    return app
