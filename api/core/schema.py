from typing import Any

from drf_spectacular import openapi, plumbing

from core.serializers import CamelCaseSerializer, ErrorResponseSerializer


class AutoSchema(openapi.AutoSchema):
    def get_operation(
        self,
        path: str,
        path_regex: str,
        path_prefix: str,
        method: str,
        registry: plumbing.ComponentRegistry,
    ) -> dict[str, Any] | None:
        operation = super().get_operation(path, path_regex, path_prefix, method, registry)
        if operation is None:
            return None
        error_component = self.resolve_serializer(ErrorResponseSerializer, "response")
        operation["responses"]["default"] = {
            "content": {"application/json": {"schema": error_component.ref}},
            "description": "Error",
        }
        # drf-spectacular marks union, binary and PATCH bodies as optional.
        if "requestBody" in operation:
            operation["requestBody"]["required"] = True
        return operation


def get_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings must not become OpenAPI descriptions."""
    return [*plumbing.get_lib_doc_excludes(), CamelCaseSerializer]
