from rest_framework import serializers

from core.fields import StrictCharField
from core.serializers import CamelCaseSerializer
from users.models import MAX_DISPLAY_NAME_LENGTH, Units


class ProfileSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField()
    units = serializers.ChoiceField(Units.choices)
    created_at = serializers.DateTimeField()


class ProfileUpdateSerializer(CamelCaseSerializer):
    display_name = StrictCharField(
        max_length=MAX_DISPLAY_NAME_LENGTH, allow_blank=True, required=False
    )
    units = serializers.ChoiceField(Units.choices, required=False)
