from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from catalog.selectors import search_taxa
from catalog.serializers import TaxonQuerySerializer, TaxonSerializer


class TaxonListView(APIView):
    @extend_schema(
        operation_id="search_taxa",
        parameters=[TaxonQuerySerializer],
        responses=TaxonSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Search common and scientific names. An empty q gives the short list for offline use."""
        query = TaxonQuerySerializer.parse_data(request.query_params)["q"]
        return Response(TaxonSerializer(search_taxa(query), many=True).data)
