"""GeoJSON as RFC 7946 requires it: counterclockwise rings, cut at the antimeridian."""

import json
from typing import IO, Any

from shapely import MultiPolygon, Polygon, box, get_parts, orient_polygons
from shapely.affinity import translate
from shapely.geometry import mapping

from surveys.geometry import build_ring, is_clockwise
from surveys.models import Survey


class FeatureCollectionWriter:
    """Writes one feature at a time, because json.dump needs the whole collection in memory."""

    def __init__(self, file: IO[str]) -> None:
        self.file = file
        self.separator = "\n"
        file.write('{"type": "FeatureCollection", "features": [')

    def write_feature(self, survey: Survey, properties: dict[str, object]) -> None:
        feature = {
            "type": "Feature",
            "id": str(survey.id),
            "geometry": build_geometry(survey),
            "properties": properties,
        }
        self.file.write(self.separator + json.dumps(feature, ensure_ascii=False))
        self.separator = ",\n"

    def close(self) -> None:
        self.file.write("\n]}\n")


def build_geometry(survey: Survey) -> dict[str, Any]:
    if not survey.polygon:
        return {"type": "Point", "coordinates": [survey.longitude, survey.latitude]}
    ring = build_ring(survey.polygon)
    if any(abs(longitude) > 180 for longitude, _latitude in ring):
        return mapping(orient_polygons(_cut_at_antimeridian(Polygon(ring))))
    # The common case avoids shapely, whose conversions take most of a polygon's export time.
    coordinates = [*ring, ring[0]]
    if is_clockwise(ring):
        coordinates.reverse()
    return {"type": "Polygon", "coordinates": [coordinates]}


def _cut_at_antimeridian(unwrapped_polygon: Polygon) -> MultiPolygon:
    return MultiPolygon(
        [
            translate(part, xoff=-offset)
            for offset in (-360, 0, 360)
            for part in get_parts(unwrapped_polygon & box(offset - 180, -90, offset + 180, 90))
            if part.area > 0
        ]
    )
