"""Release entry point: `uvicorn true_crime_story.main:app`."""

from true_crime_story.accounts.providers.verifier import create_identity_verifier
from true_crime_story.app import create_app
from true_crime_story.clock import SystemClock
from true_crime_story.logs import configure_logging
from true_crime_story.mail import SmtpMailer
from true_crime_story.services import Services
from true_crime_story.settings import Settings
from true_crime_story.subscriptions.stores.verifiers import create_receipt_verifiers

configure_logging()
settings = Settings()
clock = SystemClock()
services = Services(
    clock=clock,
    mailer=SmtpMailer(settings),
    identity_verifier=create_identity_verifier(settings, clock),
    receipt_verifiers=create_receipt_verifiers(settings, clock),
)
app = create_app(settings, services)
