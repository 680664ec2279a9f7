import pytest
from rest_framework.exceptions import ValidationError

from core.fields import StrictIntegerField
from core.serializers import CamelCaseSerializer


class AreaSerializer(CamelCaseSerializer):
    area_m2 = StrictIntegerField()


def test_output_keys_are_camel_case():
    assert AreaSerializer({"area_m2": 200}).data == {"areaM2": 200}


def test_parsed_keys_are_snake_case():
    assert AreaSerializer.parse_data({"areaM2": 200}) == {"area_m2": 200}


def test_error_keys_are_camel_case():
    with pytest.raises(ValidationError) as error:
        AreaSerializer.parse_data({})

    assert error.value.get_codes() == {"areaM2": ["required"]}
