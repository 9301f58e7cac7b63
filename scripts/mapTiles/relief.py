"""Trace elevation and depth bands from the ETOPO5 grid."""

from pathlib import Path

import contourpy
import numpy as np
import shapely
from scipy.io import netcdf_file
from scipy.ndimage import gaussian_filter
from shapely import Polygon

ELEVATIONS_METERS = (200, 400, 500, 750, 1100, 1600, 2300, 3200)
DEPTHS_METERS = (200, 3000, 4500)
# In grid cells of 5 arcminutes. The sea floor shows only at low zoom, so it is smoothed more.
LAND_SMOOTHING_SIGMA = 0.8
SEA_SMOOTHING_SIGMA = 3
MIN_BAND_AREA_SQUARE_DEGREES = 0.03


def read_elevation_grid(path: Path) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    """Return the longitudes from -180 to 180, the latitudes, and the elevations in meters."""
    with netcdf_file(path, mmap=False) as dataset:
        elevations = dataset.variables["ROSE"].data.astype(float)
    row_count, column_count = elevations.shape
    # The file's first column is the prime meridian.
    elevations = np.roll(elevations, column_count // 2, axis=1)
    return (
        np.linspace(-180, 180, column_count + 1),
        np.linspace(-90, 90, row_count),
        np.hstack([elevations, elevations[:, :1]]),
    )


def trace_bands(
    longitudes: np.ndarray, latitudes: np.ndarray, values: np.ndarray, *, levels: tuple[int, ...]
) -> list[Polygon]:
    """Return, for each of `levels`, the polygons in which `values` exceed it. They nest."""
    generator = contourpy.contour_generator(longitudes, latitudes, values, fill_type="OuterOffset")
    polygons = []
    for level in levels:
        for points, offsets in zip(*generator.filled(level, np.inf), strict=True):
            shell, *holes = np.split(points, offsets[1:-1])
            if is_large_ring(shell):
                polygons.append(Polygon(shell, [hole for hole in holes if is_large_ring(hole)]))
    return polygons


def is_large_ring(ring: np.ndarray) -> bool:
    return shapely.area(Polygon(ring)) >= MIN_BAND_AREA_SQUARE_DEGREES


def read_relief(path: Path) -> dict[str, list[Polygon]]:
    """Return the bands of the ETOPO5 file at `path`, by feature kind."""
    longitudes, latitudes, elevations = read_elevation_grid(path)
    heights = gaussian_filter(elevations.clip(min=0), LAND_SMOOTHING_SIGMA)
    depths = gaussian_filter(-elevations, SEA_SMOOTHING_SIGMA)
    return {
        "elevation": trace_bands(longitudes, latitudes, heights, levels=ELEVATIONS_METERS),
        "depth": trace_bands(longitudes, latitudes, depths, levels=DEPTHS_METERS),
    }
