from typing import Annotated

from pydantic import StringConstraints

from true_crime_story.devices.models import DevicePlatform
from true_crime_story.language import Language
from true_crime_story.schemas import Schema

# APNs tokens are hexadecimal. FCM tokens are URL-safe Base64 with a colon.
DeviceToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_:.-]+$", max_length=1024)]


class DeviceRegistration(Schema):
    token: DeviceToken
    platform: DevicePlatform
    language: Language
