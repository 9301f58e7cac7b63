from typing import Annotated

from fastapi import Depends, Request

from true_crime_story.dependencies import get_settings
from true_crime_story.media.storage import MediaStorage


async def get_storage(request: Request) -> MediaStorage:
    settings = await get_settings(request)
    return MediaStorage(settings.media_directory)


AppStorage = Annotated[MediaStorage, Depends(get_storage)]
