import type { Coordinates, MapCamera } from '@/types/caseMap';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

const WORLD_SIZE_AT_ZOOM_0 = 512;
const EQUATOR_LENGTH_METERS = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LATITUDE = 85;
const FIT_PADDING = 48;
/** Beyond this zoom the bundled tiles show no more detail. */
const MAX_ZOOM = 12;
const SINGLE_PLACE_ZOOM = 7;
const MAX_SCALE_BAR_WIDTH = 96;

/** Web Mercator, in points at zoom 0. */
function projectToWorld({ latitude, longitude }: Coordinates): Point {
  const clampedLatitude = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, latitude)
  );
  const mercatorY = Math.asinh(Math.tan(clampedLatitude * RADIANS_PER_DEGREE));
  return {
    x: (0.5 + longitude / 360) * WORLD_SIZE_AT_ZOOM_0,
    y: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE_AT_ZOOM_0,
  };
}

function unprojectFromWorld({ x, y }: Point): MapCamera['center'] {
  const mercatorY = (0.5 - y / WORLD_SIZE_AT_ZOOM_0) * 2 * Math.PI;
  return [
    (x / WORLD_SIZE_AT_ZOOM_0 - 0.5) * 360,
    Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
  ];
}

/** The offset from `origin` to `point`, across the antimeridian where that is shorter. */
function getWorldOffset(origin: Point, point: Point): Point {
  const x = point.x - origin.x;
  return {
    x: x - Math.round(x / WORLD_SIZE_AT_ZOOM_0) * WORLD_SIZE_AT_ZOOM_0,
    y: point.y - origin.y,
  };
}

/** Returns the closest camera that shows `anchor` and all of `locations` in a frame of `size`. */
export function fitCamera(anchor: Coordinates, locations: Coordinates[], size: Size): MapCamera {
  const origin = projectToWorld(anchor);
  const offsets = locations.map((location) => getWorldOffset(origin, projectToWorld(location)));
  const xs = offsets.map(({ x }) => x);
  const ys = offsets.map(({ y }) => y);
  const [left, right] = [Math.min(0, ...xs), Math.max(0, ...xs)];
  const [top, bottom] = [Math.min(0, ...ys), Math.max(0, ...ys)];
  const scale = Math.min(
    (size.width - 2 * FIT_PADDING) / (right - left),
    (size.height - 2 * FIT_PADDING) / (bottom - top)
  );
  return {
    center: unprojectFromWorld({
      x: origin.x + (left + right) / 2,
      y: origin.y + (top + bottom) / 2,
    }),
    zoom: Number.isFinite(scale)
      ? Math.max(0, Math.min(MAX_ZOOM, Math.log2(scale)))
      : SINGLE_PLACE_ZOOM,
  };
}

/** Returns a camera on `target` and the nearest other of `locations`, which gives it context. */
export function focusCamera(target: Coordinates, locations: Coordinates[], size: Size): MapCamera {
  const origin = projectToWorld(target);
  function getDistance(location: Coordinates): number {
    const { x, y } = getWorldOffset(origin, projectToWorld(location));
    return Math.hypot(x, y);
  }
  const neighbors = locations
    .filter((location) => getDistance(location) > 0)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return fitCamera(target, neighbors.slice(0, 1), size);
}

export function projectToFrame(location: Coordinates, camera: MapCamera, size: Size): Point {
  const [longitude, latitude] = camera.center;
  const { x, y } = getWorldOffset(
    projectToWorld({ longitude, latitude }),
    projectToWorld(location)
  );
  const scale = 2 ** camera.zoom;
  return { x: size.width / 2 + x * scale, y: size.height / 2 + y * scale };
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(first: Coordinates, second: Coordinates): number {
  const getHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    getHaversine(second.latitude - first.latitude) +
    getHaversine(second.longitude - first.longitude) *
      Math.cos(first.latitude * RADIANS_PER_DEGREE) *
      Math.cos(second.latitude * RADIANS_PER_DEGREE);
  return (Math.asin(Math.sqrt(haversine)) * EQUATOR_LENGTH_METERS) / Math.PI;
}

/** The scale at the map's center. */
export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (
    (EQUATOR_LENGTH_METERS * Math.cos(center[1] * RADIANS_PER_DEGREE)) /
    (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom)
  );
}

/** The longest round distance (1, 2 or 5 × 10^n meters) that fits the bar, at the map's center. */
export function getScaleBar(camera: MapCamera): { meters: number; width: number } {
  const metersPerPoint = getMetersPerPoint(camera);
  const maxMeters = metersPerPoint * MAX_SCALE_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1);
  return { meters, width: meters / metersPerPoint };
}
