from pathlib import PurePosixPath

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from true_crime_story.accounts.dependencies import CURRENT_READER_ERRORS, CurrentReader
from true_crime_story.audio import service
from true_crime_story.audio.schemas import ChapterAudio
from true_crime_story.audio.signed_urls import AUDIO_URL_PREFIX, verify_audio_url
from true_crime_story.cases.dependencies import AppCatalog
from true_crime_story.dependencies import AppSettings, Now
from true_crime_story.errors import ErrorCode, describe_errors
from true_crime_story.media.dependencies import AppStorage

AUDIO_FILE_PATH = AUDIO_URL_PREFIX + "/{file_name}"
AUDIO_CONTENT: dict[str, object] = {media_type: {} for media_type in service.SUFFIXES_BY_MEDIA_TYPE}

router = APIRouter(tags=["audio"])


@router.get(
    "/chapters/{chapter_id}/audio",
    responses=describe_errors(
        *CURRENT_READER_ERRORS, ErrorCode.FULL_ACCESS_REQUIRED, ErrorCode.CHAPTER_NOT_FOUND
    ),
)
async def get_chapter_audio(
    chapter_id: str,
    response: Response,
    catalog: AppCatalog,
    reader: CurrentReader,
    storage: AppStorage,
    settings: AppSettings,
    now: Now,
) -> ChapterAudio:
    """List the chapter's voices, each with a new URL. Repeat the request to renew a URL."""
    response.headers["Cache-Control"] = "no-store"
    return service.get_chapter_audio(
        catalog=catalog,
        storage=storage,
        reader=reader,
        chapter_id=chapter_id,
        secret=settings.session_secret,
        now=now,
    )


@router.head(AUDIO_FILE_PATH, include_in_schema=False)
@router.get(
    AUDIO_FILE_PATH,
    response_class=FileResponse,
    responses={
        200: {"content": AUDIO_CONTENT},
        206: {"description": "The bytes that the Range header names.", "content": AUDIO_CONTENT},
        400: {"description": "The Range header is malformed."},
        416: {"description": "The range starts past the end of the file."},
        **describe_errors(ErrorCode.INVALID_AUDIO_URL),
    },
)
async def get_audio_file(
    file_name: str,
    expires: int,
    signature: str,
    storage: AppStorage,
    settings: AppSettings,
    now: Now,
) -> FileResponse:
    """Serve a URL from `GET /chapters/{chapter_id}/audio`."""
    verify_audio_url(
        file_name, expires=expires, signature=signature, secret=settings.session_secret, now=now
    )
    signed_name = PurePosixPath(file_name)
    content_hash = signed_name.stem
    return FileResponse(
        storage.get_source_path(content_hash),
        media_type=service.MEDIA_TYPES_BY_SUFFIX[signed_name.suffix],
        # A shared cache would serve the file after the URL has expired.
        headers={"Cache-Control": "private", "ETag": f'"{content_hash}"'},
    )
