"""Area rules. The app has the same ones, and dev/cases/area.json runs against both."""

import math
from collections.abc import Sequence
from itertools import pairwise
from typing import TypedDict

from shapely import LinearRing

EARTH_RADIUS_M = 6_371_008.8

Ring = list[tuple[float, float]]


class Position(TypedDict):
    lat: float
    lng: float


def build_ring(points: Sequence[Position]) -> Ring:
    """Return (longitude, latitude) vertices, without consecutive duplicates or a closing vertex.

    Longitudes are unwrapped to within 180 degrees of the first, so that a ring across the
    antimeridian is continuous.
    """
    vertices = [
        (point["lng"] - 360 * round((point["lng"] - points[0]["lng"]) / 360), point["lat"])
        for point in points
    ]
    return [start for start, end in pairwise(vertices + vertices[:1]) if start != end]


def is_self_intersecting(ring: Ring) -> bool:
    """Return whether two edges of ring cross, touch or overlap."""
    return not LinearRing(ring).is_simple


def calculate_ring_area_m2(ring: Ring) -> float:
    return abs(_calculate_signed_area_m2(ring))


def is_clockwise(ring: Ring) -> bool:
    return _calculate_signed_area_m2(ring) > 0


def round_area_m2(area_m2: float) -> int:
    """Round half up, after rounding to six decimals: 25 * 2.3 is 57.49999999999999 as a float."""
    return math.floor(round(area_m2, 6) + 0.5)


def _calculate_signed_area_m2(ring: Ring) -> float:
    """Apply the spherical shoelace formula, whose result is positive for a clockwise ring."""
    edge_sum = math.fsum(
        math.radians(end_lng - start_lng)
        * (math.sin(math.radians(start_lat)) + math.sin(math.radians(end_lat)))
        for (start_lng, start_lat), (end_lng, end_lat) in pairwise(ring + ring[:1])
    )
    return edge_sum * EARTH_RADIUS_M**2 / 2
