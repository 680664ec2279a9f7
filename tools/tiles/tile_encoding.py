"""Generalizes the content of one tile and encodes it as a Mapbox vector tile."""

import gzip
import math
from typing import Any, NamedTuple

import mapbox_vector_tile
import shapely

from labels import Label
from sources import Geometries

MAX_ZOOM = 8
TILE_SIZE_PX = 512
SIMPLIFY_TOLERANCE_PX = 0.7
MIN_ISLET_ZOOM = 3
ISLET_SPACING_PX = 2
# Grid cells per tile side. The map overzooms MAX_ZOOM, where a cell is 19 m at the equator.
OVERVIEW_EXTENT = 1024
DETAIL_EXTENT = 8192


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def extent(self) -> int:
        if self.zoom < MAX_ZOOM:
            return OVERVIEW_EXTENT
        # Mercator enlarges high latitudes, where fewer cells give the same size on the ground.
        scale_factor = math.cosh(2 * math.pi * ((self.y + 0.5) / 2**self.zoom - 0.5))
        return DETAIL_EXTENT // 2 ** round(math.log2(scale_factor))

    @property
    def pixel_size(self) -> float:
        return 1 / (2**self.zoom * TILE_SIZE_PX)

    def get_bounds(self, margin_px: int = 0) -> tuple[float, float, float, float]:
        """Return west, south, east and north in world coordinates."""
        size = 1 / 2**self.zoom
        margin = margin_px * self.pixel_size
        west, north = self.x * size, 1 - self.y * size
        return west - margin, north - size - margin, west + size + margin, north + margin


def convert_to_tile_grid(geometries: Geometries, tile: Tile, step: float = 1) -> Geometries:
    """Snap geometries to multiples of step on the tile's grid, keeping them valid."""
    west, south, east, _ = tile.get_bounds()
    scale = tile.extent / (east - west)
    scaled = shapely.transform(geometries, lambda points: (points - (west, south)) * scale)
    valid = shapely.make_valid(scaled, method="structure", keep_collapsed=False)
    return shapely.set_precision(valid, step)


def create_features(geometries: Geometries) -> list[dict[str, Any]]:
    """Return geometries, which share one dimension, as at most one multi-part feature."""
    parts = shapely.get_parts(geometries[~shapely.is_empty(geometries)])
    if len(parts) == 0:
        return []
    constructors = (shapely.multipoints, shapely.multilinestrings, shapely.multipolygons)
    geometry = constructors[shapely.get_dimensions(parts[0])](list(dict.fromkeys(parts)))
    # Normalizing makes all tiles of solid land identical, so the archive stores one.
    return [{"geometry": shapely.normalize(geometry)}]


def generalize_layer(name: str, geometries: Geometries, tile: Tile) -> dict[str, Geometries]:
    """Drop the detail that the tile's zoom cannot show. Land under one pixel becomes islets."""
    if tile.zoom == MAX_ZOOM:
        return {name: convert_to_tile_grid(geometries, tile)}
    is_polygon = shapely.get_dimensions(geometries) == 2
    is_subpixel = is_polygon & (shapely.area(geometries) < tile.pixel_size**2)
    tolerance = SIMPLIFY_TOLERANCE_PX * tile.pixel_size
    simplified = shapely.simplify(geometries[~is_subpixel], tolerance, preserve_topology=False)
    layers = {name: convert_to_tile_grid(simplified, tile)}
    if name == "land" and tile.zoom >= MIN_ISLET_ZOOM:
        step = ISLET_SPACING_PX * tile.extent / TILE_SIZE_PX
        layers["islet"] = convert_to_tile_grid(
            shapely.centroid(geometries[is_subpixel]), tile, step
        )
    return layers


def encode_tile(tile: Tile, layers: dict[str, Geometries], labels: list[Label]) -> bytes | None:
    """Return the gzipped tile, or None when it has no feature."""
    features_by_layer = {
        name: create_features(geometries)
        for source_name, source_geometries in layers.items()
        for name, geometries in generalize_layer(source_name, source_geometries, tile).items()
    }
    features_by_layer["label"] = [
        {
            "geometry": convert_to_tile_grid(label.point, tile),
            "properties": {"name": label.name, "kind": label.kind},
        }
        for label in labels
        if label.min_zoom <= tile.zoom
    ]
    tile_layers = [
        {"name": name, "features": features}
        for name, features in features_by_layer.items()
        if features
    ]
    if not tile_layers:
        return None
    content = mapbox_vector_tile.encode(tile_layers, default_options={"extents": tile.extent})
    return gzip.compress(content, mtime=0)
