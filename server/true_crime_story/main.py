"""Release entry point: `uvicorn true_crime_story.main:app`."""

from true_crime_story.app import create_app
from true_crime_story.clock import SystemClock
from true_crime_story.mail import SmtpMailer
from true_crime_story.services import Services
from true_crime_story.settings import Settings

settings = Settings()
app = create_app(settings, Services(clock=SystemClock(), mailer=SmtpMailer(settings)))
