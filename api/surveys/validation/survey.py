from typing import Any

from surveys.errors import InvalidField
from surveys.validation.debris import validate_debris
from surveys.validation.dive import validate_dive
from surveys.validation.site import validate_geometry
from surveys.validation.wildlife import validate_wildlife_records


def validate_survey(values: dict[str, Any]) -> dict[str, Any]:
    """Apply the rules that span fields or rows, and return the values to store."""
    geometry_values = validate_geometry(values)
    validate_dive(values)
    debris_counts = validate_debris(values)
    validate_wildlife_records(values["wildlife_records"])
    if len(set(values["photo_ids"])) < len(values["photo_ids"]):
        raise InvalidField("photoIds", "duplicate", "photoIds contains a duplicate id.")
    return {**values, **geometry_values, "debris_counts": debris_counts}
