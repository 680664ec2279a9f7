from rest_framework import serializers

from catalog.models import TaxonGroup
from core.serializers import CamelCaseSerializer

MAX_QUERY_LENGTH = 120


class TaxonQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")


class TaxonSerializer(CamelCaseSerializer):
    id = serializers.IntegerField(help_text="The NCBI Taxonomy id.")
    common_name = serializers.CharField()
    scientific_name = serializers.CharField()
    taxon_group = serializers.ChoiceField(TaxonGroup.choices)
