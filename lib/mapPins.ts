import { projectToFrame, type Point, type Size } from '@/lib/mapCamera';
import type { Place } from '@/types/api';
import type { Coordinates, MapCamera } from '@/types/caseMap';

export type NumberedLocation = Coordinates & { number: number };
/** A line joins the numbered `head` to the place's true position, `anchor`. */
export type Pin = { number: number; anchor: Point; head: Point };

export const PIN_RADIUS = 13;
const MIN_HEAD_DISTANCE = 2 * PIN_RADIUS + 3;
const MIN_ANCHOR_DISTANCE = PIN_RADIUS + 6;

/** Offsets from an anchor to its head, nearest first, and upright before slanted. */
const HEAD_OFFSETS: Point[] = [26, 42, 58, 74, 90].flatMap((distance) =>
  [0, 30, -30, 60, -60, 90, -90, 120, -120, 150, -150, 180].map((degrees) => ({
    x: distance * Math.sin((degrees * Math.PI) / 180),
    y: -distance * Math.cos((degrees * Math.PI) / 180),
  }))
);

/** Returns the places that have coordinates. Each keeps its number in the full list. */
export function listLocations(places: Place[]): NumberedLocation[] {
  return places.flatMap(({ latitude, longitude }, index) =>
    latitude === null || longitude === null ? [] : [{ latitude, longitude, number: index + 1 }]
  );
}

export function isInFrame({ x, y }: Point, { width, height }: Size, margin: number): boolean {
  return x >= margin && x <= width - margin && y >= margin && y <= height - margin;
}

export function isClearOf(point: Point, others: Point[], minDistance: number): boolean {
  return others.every(({ x, y }) => Math.hypot(x - point.x, y - point.y) >= minDistance);
}

/** Lays out a pin for each location in view, so that no head covers another head or an anchor. */
export function layOutPins(locations: NumberedLocation[], camera: MapCamera, size: Size): Pin[] {
  const visibleLocations = locations
    .map((location) => ({
      number: location.number,
      anchor: projectToFrame(location, camera, size),
    }))
    .filter(({ anchor }) => isInFrame(anchor, size, 0));
  const anchors = visibleLocations.map(({ anchor }) => anchor);

  const pins: Pin[] = [];
  for (const { number, anchor } of visibleLocations) {
    const heads = pins.map(({ head }) => head);
    const head = HEAD_OFFSETS.map(({ x, y }) => ({ x: anchor.x + x, y: anchor.y + y })).find(
      (candidate) =>
        isInFrame(candidate, size, PIN_RADIUS) &&
        isClearOf(candidate, heads, MIN_HEAD_DISTANCE) &&
        isClearOf(candidate, anchors, MIN_ANCHOR_DISTANCE)
    );
    pins.push({ number, anchor, head: head ?? anchor });
  }
  return pins;
}
