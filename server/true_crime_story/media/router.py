import re

from fastapi import APIRouter
from fastapi.responses import FileResponse

from true_crime_story.errors import ApiError, ErrorCode, describe_errors
from true_crime_story.media.dependencies import AppStorage
from true_crime_story.media.schemas import StrokeData
from true_crime_story.media.storage import ILLUSTRATION_URL_PREFIX

router = APIRouter(tags=["media"])

FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{1,64}(?:\.json|-[0-9]{1,4}\.webp)")
MEDIA_TYPES_BY_SUFFIX = {".json": "application/json", ".webp": "image/webp"}
IMMUTABLE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}


@router.get(
    ILLUSTRATION_URL_PREFIX + "/{file_name}",
    response_model=StrokeData,
    responses={200: {"content": {"image/webp": {}}}, **describe_errors(ErrorCode.NOT_FOUND)},
)
async def get_illustration_file(file_name: str, storage: AppStorage) -> FileResponse:
    """Serve stroke data or a raster image. Only a reader who was sent the name can know it."""
    path = storage.get_illustration_path(file_name)
    if not FILE_NAME_PATTERN.fullmatch(file_name) or not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND, "No illustration file has this name.")
    return FileResponse(
        path, media_type=MEDIA_TYPES_BY_SUFFIX[path.suffix], headers=IMMUTABLE_HEADERS
    )
