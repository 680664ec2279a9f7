"""Builds the app's world tile archive from public data. docs/map.md has the commands."""

import argparse
from collections.abc import Iterator
from itertools import compress, product
from pathlib import Path

import numpy as np
import shapely
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write as open_archive

from labels import Label, read_country_labels, read_sea_labels, read_town_labels
from sources import Geometries, read_depth_bands, read_land, read_shapefile
from tile_encoding import MAX_ZOOM, Tile, encode_tile

MAX_DEPTH_ZOOM = 4
# Keeps the edges that clipping creates, and their outlines, outside the visible tile.
CLIP_MARGIN_PX = 8
ATTRIBUTION = "© OpenStreetMap contributors, GeoNames, Natural Earth, NOAA"


def clip_layers(layers: dict[str, Geometries], tile: Tile) -> dict[str, Geometries]:
    """Return the parts of layers within tile, without the layers that have none."""
    bounds = tile.get_bounds(CLIP_MARGIN_PX)
    clipped_layers = {}
    for name, geometries in layers.items():
        if name.startswith("depth_") and tile.zoom > MAX_DEPTH_ZOOM:
            continue
        parts = shapely.get_parts(shapely.clip_by_rect(geometries, *bounds))
        if len(parts) > 0:
            clipped_layers[name] = parts
    return clipped_layers


def build_tiles(
    tile: Tile, parent_layers: dict[str, Geometries], parent_labels: list[Label]
) -> Iterator[tuple[int, bytes]]:
    """Yield the id and content of tile and its descendants. Open ocean has no tile."""
    layers = clip_layers(parent_layers, tile)
    label_points = [label.point for label in parent_labels]
    is_inside = shapely.intersects(shapely.box(*tile.get_bounds()), label_points)
    labels = list(compress(parent_labels, is_inside))
    if content := encode_tile(tile, layers, labels):
        yield zxy_to_tileid(*tile), content
    if tile.zoom < MAX_ZOOM and (layers or labels):
        for x_offset, y_offset in product((0, 1), repeat=2):
            child = Tile(tile.zoom + 1, 2 * tile.x + x_offset, 2 * tile.y + y_offset)
            yield from build_tiles(child, layers, labels)


def write_archive(output_path: Path, tiles: Iterator[tuple[int, bytes]]) -> None:
    # Consumes tiles first, so that a failed build leaves an existing archive intact.
    sorted_tiles = sorted(tiles)
    header = {"tile_type": TileType.MVT, "tile_compression": Compression.GZIP}
    with open_archive(output_path) as archive:
        for tile_id, content in sorted_tiles:
            archive.write_tile(tile_id, content)
        archive.finalize(header, {"name": "world", "attribution": ATTRIBUTION})


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("natural_earth_directory", type=Path, help="holds physical/ and cultural/")
    parser.add_argument("geonames_path", type=Path, help="cities500.txt")
    parser.add_argument("etopo_path", type=Path, help="etopo5.cdf")
    parser.add_argument("output_path", type=Path, help="the .pmtiles file to write")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    physical_directory = arguments.natural_earth_directory / "physical"
    cultural_directory = arguments.natural_earth_directory / "cultural"
    land = read_land()
    lakes, _ = read_shapefile(physical_directory / "ne_10m_lakes.shp")
    boundaries, _ = read_shapefile(cultural_directory / "ne_10m_admin_0_boundary_lines_land.shp")
    source_layers = {"land": land, "lake": lakes, "boundary": boundaries}
    source_layers |= read_depth_bands(arguments.etopo_path)
    # clip_by_rect needs valid input, and the projection flattens the poles onto a line.
    layers = {
        name: shapely.make_valid(geometries, method="structure", keep_collapsed=False)
        for name, geometries in source_layers.items()
    }
    labels = [
        *read_country_labels(cultural_directory / "ne_10m_admin_0_countries.shp"),
        *read_sea_labels(physical_directory / "ne_10m_geography_marine_polys.shp"),
        *read_town_labels(arguments.geonames_path, np.concatenate([land, lakes])),
    ]
    write_archive(arguments.output_path, build_tiles(Tile(0, 0, 0), layers, labels))


if __name__ == "__main__":
    main()
