"""Reads the public data sets as geometries in world coordinates.

World coordinates are Web Mercator, scaled to run from 0 to 1 eastwards and northwards.
"""

from pathlib import Path
from typing import Any

import numpy as np
import shapefile
import shapely
from contourpy import contour_generator
from numpy.typing import NDArray
from roaring_landmask import LandmaskProvider, Shapes
from scipy.io import netcdf_file
from shapely.geometry import shape

Geometries = NDArray[np.object_]

MAX_MERCATOR_LATITUDE = 85.0511288
DEPTHS_M = (200, 1000, 3000, 5000)


def project_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Convert rows of (longitude, latitude) to world coordinates."""
    longitudes, latitudes = coordinates.T
    latitudes = np.radians(latitudes.clip(-MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE))
    return np.column_stack([longitudes / 360, np.arcsinh(np.tan(latitudes)) / (2 * np.pi)]) + 0.5


def read_land() -> Geometries:
    polygons = shapely.get_parts(shapely.from_wkb(Shapes.wkb(LandmaskProvider.Osm)))
    return shapely.transform(polygons, project_coordinates)


def read_shapefile(path: Path) -> tuple[Geometries, list[dict[str, Any]]]:
    """Return the geometries and, in the same order, their attributes."""
    with shapefile.Reader(path) as reader:
        geometries = [shape(geometry) for geometry in reader.iterShapes()]
        records = [record.as_dict() for record in reader.iterRecords()]
    return shapely.transform(geometries, project_coordinates), records


def read_depth_bands(etopo_path: Path) -> dict[str, Geometries]:
    """Return, by layer name, the polygons of the sea that is deeper than each of DEPTHS_M."""
    with netcdf_file(etopo_path, mmap=False) as dataset:
        elevations = dataset.variables["ROSE"].data.astype(float)
    # Columns start at longitude 0; reorder them to run from -180 to 180 inclusive.
    row_count, column_count = elevations.shape
    antimeridian_index = column_count // 2
    contours = contour_generator(
        np.linspace(-180, 180, column_count + 1),
        np.linspace(-90, 90, row_count),
        np.hstack([elevations[:, antimeridian_index:], elevations[:, : antimeridian_index + 1]]),
        fill_type="ChunkCombinedOffsetOffset",
    )
    bands = {}
    for depth_m in DEPTHS_M:
        [points], [ring_offsets], [polygon_offsets] = contours.filled(-np.inf, -depth_m - 0.5)
        bands[f"depth_{depth_m}"] = shapely.from_ragged_array(
            shapely.GeometryType.POLYGON,
            project_coordinates(points),
            (ring_offsets, polygon_offsets),
        )
    return bands
