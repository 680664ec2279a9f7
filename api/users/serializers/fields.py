import re

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from webauthn.helpers import base64url_to_bytes, bytes_to_base64url

from core.fields import StrictCharField


class EmailAddressField(StrictCharField, serializers.EmailField):
    def to_internal_value(self, data: object) -> str:
        return super().to_internal_value(data).lower()


class SignInCodeField(StrictCharField):
    default_error_messages = {"invalid": "Must be a string of 6 digits."}

    def to_internal_value(self, data: object) -> str:
        code = "".join(super().to_internal_value(data).split())
        if not re.fullmatch(r"[0-9]{6}", code):
            self.fail("invalid")
        return code


@extend_schema_field({"type": "string", "contentEncoding": "base64url"})
class Base64UrlField(serializers.Field[bytes, object, str, object]):
    default_error_messages = {"invalid": "Must be a base64url string."}

    def to_internal_value(self, data: object) -> bytes:
        if not isinstance(data, str):
            self.fail("invalid")
        try:
            return base64url_to_bytes(data)
        except ValueError:
            self.fail("invalid")

    def to_representation(self, value: bytes) -> str:
        return bytes_to_base64url(value)


class LiteralField(serializers.ChoiceField):
    """A field with one valid value, which becomes a string literal type in generated clients."""

    def __init__(self, literal: str) -> None:
        super().__init__([literal])
        self.literal = literal


class LiteralFieldSchema(OpenApiSerializerFieldExtension):
    target_class = LiteralField

    def map_serializer_field(self, auto_schema: object, direction: str) -> dict[str, str]:
        return {"type": "string", "const": self.target.literal}
