"""Responses for JSON that is already serialized."""

from collections.abc import Callable

from fastapi import Request, Response

from true_crime_story.cases.compression import decompress_json

JSON_MEDIA_TYPE = "application/json"
# Responses depend on the reader, so a shared cache must not store them.
PRIVATE_HEADERS = {"Cache-Control": "private, no-cache", "Vary": "Accept-Encoding, Authorization"}


def create_json_response(body: bytes) -> Response:
    return Response(body, media_type=JSON_MEDIA_TYPE, headers=PRIVATE_HEADERS)


def create_gzip_response(request: Request, gzip_body: bytes) -> Response:
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return create_json_response(decompress_json(gzip_body))
    headers = {**PRIVATE_HEADERS, "Content-Encoding": "gzip"}
    return Response(gzip_body, media_type=JSON_MEDIA_TYPE, headers=headers)


def create_conditional_response(
    request: Request, *, content_hash: str, create_gzip_body: Callable[[], bytes]
) -> Response:
    """Answer 304, without creating the body, if the client has this content already."""
    entity_tag = f'"{content_hash[:32]}"'
    if entity_tag in request.headers.get("If-None-Match", ""):
        response = Response(status_code=304, headers=PRIVATE_HEADERS)
    else:
        response = create_gzip_response(request, create_gzip_body())
    # Weak, because the compressed and the plain representation share it.
    response.headers["ETag"] = f"W/{entity_tag}"
    return response
