import pytest
from rest_framework.exceptions import ValidationError

from core import fields


@pytest.mark.parametrize(
    ("field_class", "value"),
    [
        (fields.StrictCharField, 5),
        (fields.StrictIntegerField, "5"),
        (fields.StrictIntegerField, 1.5),
        (fields.StrictIntegerField, True),
        (fields.StrictFloatField, "2.5"),
        (fields.StrictFloatField, True),
        (fields.StrictFloatField, float("inf")),
        (fields.StrictBooleanField, 1),
        (fields.StrictBooleanField, "true"),
        (fields.StrictUUIDField, 5),
    ],
)
def test_strict_field_rejects_coercible_value(field_class, value):
    with pytest.raises(ValidationError) as error:
        field_class().run_validation(value)

    assert error.value.get_codes() == ["invalid"]


@pytest.mark.parametrize("field_class", [fields.StrictIntegerField, fields.StrictFloatField])
@pytest.mark.parametrize("value", [5, 5.0])
def test_number_field_accepts_both_json_forms_of_whole_number(field_class, value):
    assert field_class().run_validation(value) == 5
