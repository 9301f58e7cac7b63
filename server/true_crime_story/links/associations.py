"""The files by which iOS and Android let the app open this host's links."""

from fastapi import APIRouter

from true_crime_story.dependencies import AppSettings
from true_crime_story.errors import ApiError, ErrorCode

APP_PATH_PATTERNS = ("/case/*", "/latest")

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, object]:
    if settings.ios_app_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "IOS_APP_ID is not set.")
    components = [{"/": pattern} for pattern in APP_PATH_PATTERNS]
    return {"applinks": {"details": [{"appIDs": [settings.ios_app_id], "components": components}]}}


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, object]]:
    if not (settings.android_package_name and settings.android_certificate_fingerprints):
        detail = "ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set."
        raise ApiError(ErrorCode.NOT_FOUND, detail)
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
