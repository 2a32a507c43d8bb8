from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from kinloop import limits
from kinloop.schemas.events import ClientEventAcknowledgements, ClientEvents, ServerEvents
from kinloop.schemas.notifications import PushCancellation, PushNotification


def build_openapi_document(api: FastAPI) -> dict[str, Any]:
    """Return the OpenAPI document, with Socket.IO events, push payloads and shared limits."""
    document = api.openapi()
    _, event_schemas = models_json_schema(
        [
            (ClientEvents, "validation"),
            (ClientEventAcknowledgements, "serialization"),
            (ServerEvents, "serialization"),
            (PushCancellation, "serialization"),
            (PushNotification, "serialization"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["info"]["x-limits"] = {
        name: value for name, value in vars(limits).items() if name.isupper()
    }
    return document
