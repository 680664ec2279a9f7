"""OpenAPI components that no serializer produces: the WebSocket's messages and Material."""

from typing import Any

from catalog.item_types import Material

Schema = dict[str, Any]


def build_object_schema(properties: dict[str, Schema]) -> Schema:
    return {"type": "object", "properties": properties, "required": list(properties)}


def build_reference(component_name: str) -> Schema:
    return {"$ref": f"#/components/schemas/{component_name}"}


def _build_event_schema(event_type: str, **properties: Schema) -> Schema:
    return build_object_schema({"type": {"type": "string", "const": event_type}, **properties})


COMPONENTS = {
    "Material": {"type": "string", "enum": [material.value for material in Material]},
    "LiveAuthentication": {
        "description": "The client's first message on the WebSocket at /ws.",
        **build_object_schema({"accessToken": {"type": "string"}}),
    },
    "LiveEvent": {
        "description": "A server message on the WebSocket at /ws.",
        "oneOf": [
            _build_event_schema("ready"),
            _build_event_schema("surveysChanged"),
            _build_event_schema("totalsChanged", globalTotals=build_reference("GlobalTotals")),
        ],
    },
}


def add_components(result: Schema, **_hook_arguments: object) -> Schema:
    """Add COMPONENTS to the generated document; a drf-spectacular postprocessing hook."""
    schemas = {**result["components"]["schemas"], **COMPONENTS}
    result["components"]["schemas"] = dict(sorted(schemas.items()))
    return result
