import datetime
from typing import Any

from django.db.models import Manager
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers


class BoundedListField(serializers.ListField):
    """Checks max_length first, so that an oversized list gives one error, not one per element."""

    def to_internal_value(self, data: list[Any]) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)

    def to_representation(self, data: list[Any] | Manager[Any]) -> list[Any]:
        return super().to_representation(list(data.all()) if isinstance(data, Manager) else data)


# OpenAPI's "time" format would require seconds and an offset.
@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class WallClockTimeField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ["%H:%M"]


class TimestampField(serializers.DateTimeField):
    """Writes milliseconds like Date.toISOString(), so that a device's value returns unchanged."""

    def to_representation(self, value: datetime.datetime) -> str:
        utc_value = value.astimezone(datetime.UTC)
        return utc_value.isoformat(timespec="milliseconds").replace("+00:00", "Z")
