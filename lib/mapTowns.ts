import type { Language } from '@/lib/languages';
import {
  getDistanceMeters,
  getMetersPerPoint,
  projectToFrame,
  type Point,
  type Size,
} from '@/lib/mapCamera';
import { isClearOf, isInFrame, PIN_RADIUS, type Pin } from '@/lib/mapPins';
import type { Coordinates, MapCamera } from '@/types/caseMap';

/** A record of `assets/map/towns.json`. A town gets no label in a language that it has no name in. */
export type Town = Coordinates & { names: Partial<Record<Language, string>> };
export type NamedTown = Coordinates & { name: string };
/** `anchor` is the town's position, and `center` is the center of its name. */
export type TownLabel = { name: string; anchor: Point; center: Point };
/** `bearingDegrees` runs clockwise from north. */
export type TownDirection = { name: string; meters: number; bearingDegrees: number };

type Box = Point & Size;

const LABEL_HEIGHT = 18;
const LABEL_GAP = 5;
/** Estimates at the labels' font size. Japanese characters are full-width. */
const CHARACTER_WIDTH = 7;
const FULL_WIDTH_CHARACTER_WIDTH = 12.5;
const ANCHOR_SIZE = 6;
/** The scale bar takes one of the bottom corners, depending on the layout direction. */
const SCALE_BAR_SIZE = { width: 110, height: 36 };
/** A pin this close to a town's center, on the ground and on the map, stands for the town. */
const MAX_SNAP_METERS = 4000;
const MAX_SNAP_DISTANCE = 20;
/** A smaller town this close to a labeled one is left out, as a suburb is on a country's map. */
const MIN_TOWN_DISTANCE = 44;
/** Even a town whose name does not fit hides a smaller one that is this close. */
const MIN_UNLABELED_TOWN_DISTANCE = 12;
const REGION_RADIUS_METERS = 150_000;

export function listNamedTowns(towns: Town[], language: Language): NamedTown[] {
  return towns.flatMap(({ latitude, longitude, names }) => {
    const name = names[language];
    return name ? [{ latitude, longitude, name }] : [];
  });
}

function estimateLabelWidth(name: string): number {
  const isFullWidth = /[\u3000-\u9fff]/.test(name);
  return name.length * (isFullWidth ? FULL_WIDTH_CHARACTER_WIDTH : CHARACTER_WIDTH);
}

function createSquare(center: Point, side: number): Box {
  return { ...center, width: side, height: side };
}

function hasOverlap(box: Box, others: Box[]): boolean {
  return others.some(
    ({ x, y, width, height }) =>
      2 * Math.abs(box.x - x) < box.width + width && 2 * Math.abs(box.y - y) < box.height + height
  );
}

function isBoxInFrame({ x, y, width, height }: Box, frame: Size): boolean {
  return (
    isInFrame({ x: x - width / 2, y: y - height / 2 }, frame, LABEL_GAP) &&
    isInFrame({ x: x + width / 2, y: y + height / 2 }, frame, LABEL_GAP)
  );
}

/** The boxes below, above, right, left and further below `anchor`, in order of preference. */
function listLabelBoxes({ x, y }: Point, name: string): Box[] {
  const size = { width: estimateLabelWidth(name), height: LABEL_HEIGHT };
  const offsetX = size.width / 2 + LABEL_GAP;
  const offsetY = size.height / 2 + LABEL_GAP;
  return [
    { ...size, x, y: y + offsetY },
    { ...size, x, y: y - offsetY },
    { ...size, x: x + offsetX, y },
    { ...size, x: x - offsetX, y },
    { ...size, x, y: y + PIN_RADIUS + offsetY },
  ];
}

function listBottomCornerBoxes({ width, height }: Size): Box[] {
  const x = SCALE_BAR_SIZE.width / 2;
  const y = height - SCALE_BAR_SIZE.height / 2;
  return [x, width - x].map((centerX) => ({ ...SCALE_BAR_SIZE, x: centerX, y }));
}

function snapToPin(point: Point, pins: Pin[], camera: MapCamera): Point {
  const maxDistance = Math.min(MAX_SNAP_DISTANCE, MAX_SNAP_METERS / getMetersPerPoint(camera));
  return pins.find(({ anchor }) => !isClearOf(point, [anchor], maxDistance))?.anchor ?? point;
}

/** Labels the `towns` in view, in their order, wherever a name covers no pin and no other town. */
export function layOutTownLabels(
  towns: NamedTown[],
  pins: Pin[],
  camera: MapCamera,
  size: Size
): TownLabel[] {
  const pinAnchorBoxes = pins.map(({ anchor }) => createSquare(anchor, ANCHOR_SIZE));
  const occupiedBoxes = [
    ...listBottomCornerBoxes(size),
    ...pins.map(({ head }) => createSquare(head, 2 * PIN_RADIUS)),
  ];
  const labels: TownLabel[] = [];
  const previousAnchors: Point[] = [];

  for (const { name, ...location } of towns) {
    const anchor = snapToPin(projectToFrame(location, camera, size), pins, camera);
    const anchorBox = createSquare(anchor, ANCHOR_SIZE);
    const labeledAnchors = labels.map((label) => label.anchor);
    const isAnchorClear =
      isInFrame(anchor, size, LABEL_GAP) &&
      isClearOf(anchor, labeledAnchors, MIN_TOWN_DISTANCE) &&
      isClearOf(anchor, previousAnchors, MIN_UNLABELED_TOWN_DISTANCE) &&
      !hasOverlap(anchorBox, occupiedBoxes);
    previousAnchors.push(anchor);
    if (!isAnchorClear) continue;

    const labelBox = listLabelBoxes(anchor, name).find(
      (box) => isBoxInFrame(box, size) && !hasOverlap(box, [...occupiedBoxes, ...pinAnchorBoxes])
    );
    if (!labelBox) continue;
    occupiedBoxes.push(anchorBox, labelBox);
    labels.push({ name, anchor, center: { x: labelBox.x, y: labelBox.y } });
  }
  return labels;
}

/** Returns the way to the first of `towns` in the map's region, unless that town is in view. */
export function findRegionTown(
  towns: NamedTown[],
  camera: MapCamera,
  size: Size
): TownDirection | null {
  const center = { longitude: camera.center[0], latitude: camera.center[1] };
  const town = towns.find((other) => getDistanceMeters(center, other) <= REGION_RADIUS_METERS);
  if (!town) return null;

  const point = projectToFrame(town, camera, size);
  if (isInFrame(point, size, 0)) return null;
  const bearingRadians = Math.atan2(point.x - size.width / 2, size.height / 2 - point.y);
  return {
    name: town.name,
    meters: getDistanceMeters(center, town),
    bearingDegrees: (bearingRadians * 180) / Math.PI,
  };
}
