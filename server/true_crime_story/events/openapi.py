"""OpenAPI has no WebSocket routes, so the messages are added to its components by hand."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from true_crime_story.events.schemas import ServerEvent, SubscribeMessage


def add_event_schemas(app: FastAPI) -> None:
    generate_document = app.openapi

    def generate_document_with_events() -> dict[str, Any]:
        _, event_schemas = models_json_schema(
            [(SubscribeMessage, "validation"), (ServerEvent, "serialization")],
            ref_template="#/components/schemas/{model}",
        )
        document = generate_document()
        schemas = event_schemas["$defs"] | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document

    # FastAPI documents this assignment as the way to extend its output.
    app.openapi = generate_document_with_events  # type: ignore[method-assign]
