"""Selects the names on the map, and the zoom level at which each first appears."""

import csv
import math
from pathlib import Path
from typing import NamedTuple

import numpy as np
import shapely
from scipy.spatial import KDTree

from sources import Geometries, project_coordinates, read_shapefile

EQUATOR_LENGTH_M = 40_075_017
MAX_SHORE_DISTANCE_M = 6_000
MIN_INLAND_POPULATION = 50_000
MIN_POPULATION_BY_ZOOM = {4: 2_000_000, 5: 500_000, 6: 100_000, 7: 30_000, 8: 0}

# Column indexes of a GeoNames export.
NAME, LATITUDE, LONGITUDE, FEATURE_CODE, POPULATION = 1, 4, 5, 7, 14
DISTRICT_FEATURE_CODE = "PPLX"


class Label(NamedTuple):
    point: shapely.Point
    name: str
    kind: str
    min_zoom: int


def convert_label_zoom(natural_earth_zoom: float) -> int:
    """Natural Earth assumes 256 px tiles; the map's 512 px tiles are one zoom level lower."""
    return max(0, math.floor(natural_earth_zoom) - 1)


def read_country_labels(path: Path) -> list[Label]:
    _, records = read_shapefile(path)
    coordinates = np.array([(record["LABEL_X"], record["LABEL_Y"]) for record in records])
    points = shapely.points(project_coordinates(coordinates))
    return [
        Label(point, record["NAME"], "country", convert_label_zoom(record["MIN_LABEL"]))
        for point, record in zip(points, records, strict=True)
    ]


def read_sea_labels(path: Path) -> list[Label]:
    return [
        Label(
            polygon.point_on_surface(),
            record["name"].title() if record["name"].isupper() else record["name"],
            "sea",
            convert_label_zoom(record["min_label"]),
        )
        for polygon, record in zip(*read_shapefile(path), strict=True)
        if record["name"]
    ]


def get_town_zoom(population: int) -> int:
    return min(zoom for zoom, minimum in MIN_POPULATION_BY_ZOOM.items() if population >= minimum)


def read_town_labels(path: Path, shores: Geometries) -> list[Label]:
    """Return large towns and towns near an outline of shores, largest first."""
    with path.open(encoding="utf-8") as file:
        reader = csv.reader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        rows = [row for row in reader if row[FEATURE_CODE] != DISTRICT_FEATURE_CODE]
    rows.sort(key=lambda row: -int(row[POPULATION]))
    coordinates = np.array([(row[LONGITUDE], row[LATITUDE]) for row in rows], dtype=float)
    points = project_coordinates(coordinates)
    distances, _ = KDTree(shapely.get_coordinates(shores)).query(points)
    distances_m = distances * EQUATOR_LENGTH_M * np.cos(np.radians(coordinates[:, 1]))
    return [
        Label(shapely.Point(point), row[NAME], "town", get_town_zoom(int(row[POPULATION])))
        for row, point, distance_m in zip(rows, points, distances_m, strict=True)
        if int(row[POPULATION]) >= MIN_INLAND_POPULATION or distance_m <= MAX_SHORE_DISTANCE_M
    ]
