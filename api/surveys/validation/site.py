from typing import Any

from surveys import geometry, limits
from surveys.choices import GeometryType
from surveys.errors import InvalidField


def validate_geometry(values: dict[str, Any]) -> dict[str, Any]:
    """Return the recomputed area and the geometry fields, clearing those of other types."""
    is_polygon = values["geometry_type"] == GeometryType.POLYGON
    is_transect = values["geometry_type"] == GeometryType.TRANSECT
    area_m2 = geometry.round_area_m2(_calculate_area_m2(values))
    if not limits.MIN_AREA_M2 <= area_m2 <= limits.MAX_AREA_M2:
        detail = f"areaM2 must be between {limits.MIN_AREA_M2} and {limits.MAX_AREA_M2}."
        raise InvalidField("areaM2", "area_out_of_range", detail)
    return {
        "area_m2": area_m2,
        "polygon": values["polygon"] if is_polygon else [],
        "transect_length_m": values["transect_length_m"] if is_transect else None,
        "transect_width_m": values["transect_width_m"] if is_transect else None,
    }


def _calculate_area_m2(values: dict[str, Any]) -> float:
    if values["geometry_type"] == GeometryType.POLYGON:
        return geometry.calculate_ring_area_m2(_validate_polygon(values["polygon"]))
    if values["geometry_type"] == GeometryType.TRANSECT:
        length_m = _validate_transect_side(values["transect_length_m"], attr="transectLengthM")
        width_m = _validate_transect_side(values["transect_width_m"], attr="transectWidthM")
        return length_m * width_m
    return float(values["area_m2"])


def _validate_polygon(points: list[geometry.Position]) -> geometry.Ring:
    ring = geometry.build_ring(points)
    if len(ring) < limits.MIN_POLYGON_POINT_COUNT:
        detail = f"polygon needs at least {limits.MIN_POLYGON_POINT_COUNT} distinct points."
        raise InvalidField("polygon", "too_few_points", detail)
    if geometry.is_self_intersecting(ring):
        raise InvalidField("polygon", "self_intersecting", "polygon has edges that cross or touch.")
    return ring


def _validate_transect_side(side_m: float | None, *, attr: str) -> float:
    if side_m is None:
        raise InvalidField(attr, "required", f"{attr} is required when geometryType is transect.")
    if side_m <= 0:
        raise InvalidField(attr, "min_value", f"{attr} must be greater than 0.")
    return side_m
