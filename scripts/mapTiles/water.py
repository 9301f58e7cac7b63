"""Read the sea, the lakes and the rivers."""

import json
from pathlib import Path

import numpy as np
import pyogrio.raw
import shapely
from shapely import LineString, Polygon
from shapely.geometry import shape

# The source snaps inland water to a coarse grid, which reduces a smaller lake to a triangle.
MIN_LAKE_AREA_SQUARE_DEGREES = 0.002
LINE_SMOOTHING_PASS_COUNT = 3


def smooth_coordinates(line: LineString) -> np.ndarray:
    """Return the coordinates of `line` after one pass of Chaikin's corner cutting."""
    coordinates = shapely.get_coordinates(line)
    starts, ends = coordinates[:-1], coordinates[1:]
    return np.hstack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends]).reshape(-1, 2)


def smooth_polygon(polygon: Polygon) -> Polygon:
    holes = [smooth_coordinates(ring) for ring in polygon.interiors]
    return Polygon(smooth_coordinates(polygon.exterior), holes)


def smooth_line(line: LineString) -> LineString:
    """Return `line` with rounded corners and the same ends, so that tributaries stay joined."""
    for _ in range(LINE_SMOOTHING_PASS_COUNT):
        line = LineString([line.coords[0], *smooth_coordinates(line), line.coords[-1]])
    return line


def read_polygons(package: Path) -> np.ndarray:
    """Return the polygons of the geo-maps `package`."""
    collection = json.loads((package / "map.geo.json").read_bytes())
    return shapely.get_parts([shape(geometry) for geometry in collection["geometries"]])


def read_smooth_polygons(package: Path, *, areas: list[Polygon]) -> list[Polygon]:
    """Return the polygons of the geo-maps `package` that touch `areas`, smoothed."""
    polygons = read_polygons(package)
    _, indexes = shapely.STRtree(polygons).query(areas)
    return [smooth_polygon(polygon) for polygon in polygons[np.unique(indexes)]]


def read_sea(coastline_package: Path, *, areas: list[Polygon]) -> list[Polygon]:
    """Return the parts of `areas` that are not land."""
    land = read_smooth_polygons(coastline_package, areas=areas)
    seas = [
        area - shapely.union_all(shapely.make_valid(shapely.clip_by_rect(land, *area.bounds)))
        for area in areas
    ]
    return [part for part in shapely.get_parts(seas) if not part.is_empty]


def read_lakes(lake_package: Path, *, areas: list[Polygon]) -> list[Polygon]:
    lakes = read_smooth_polygons(lake_package, areas=areas)
    return [smooth_polygon(lake) for lake in lakes if lake.area >= MIN_LAKE_AREA_SQUARE_DEGREES]


def read_rivers(path: Path) -> list[LineString]:
    """Return the center lines in Natural Earth's shapefile at `path`."""
    geometries = shapely.from_wkb(pyogrio.raw.read(path, columns=[])[2])
    return list(shapely.get_parts(geometries))
