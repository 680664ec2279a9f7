from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from surveys.choices import PhotoSize


class PhotoQuerySerializer(CamelCaseSerializer):
    size = serializers.ChoiceField(PhotoSize.choices, default=PhotoSize.FULL.value)


class PhotoUploadSerializer(CamelCaseSerializer):
    remote_id = serializers.UUIDField()
