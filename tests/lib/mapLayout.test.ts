import { fitCamera, focusCamera, getScaleBar, projectToFrame } from '@/lib/mapCamera';
import { layOutPins, PIN_RADIUS } from '@/lib/mapPins';

const SIZE = { width: 280, height: 320 };
const BERGEN = { number: 1, latitude: 60.39, longitude: 5.32 };
const ISDALEN = { number: 2, latitude: 60.39, longitude: 5.38 };
const STAVANGER = { number: 3, latitude: 58.97, longitude: 5.73 };
const NEW_YORK = { number: 4, latitude: 40.72, longitude: -74 };

test.each([
  ['within one country', [BERGEN, ISDALEN, STAVANGER]],
  ['across an ocean', [BERGEN, ISDALEN, STAVANGER, NEW_YORK]],
  ['at one position', [1, 2, 3, 4, 5, 6].map((number) => ({ ...BERGEN, number }))],
])('places %s get pins that do not overlap', (_, locations) => {
  const pins = layOutPins(locations, fitCamera(BERGEN, locations, SIZE), SIZE);

  const distances = pins.flatMap(({ head }, index) =>
    pins.slice(0, index).map((other) => Math.hypot(head.x - other.head.x, head.y - other.head.y))
  );
  expect(pins).toHaveLength(locations.length);
  expect(Math.min(...distances)).toBeGreaterThan(2 * PIN_RADIUS);
});

test('the camera crosses the antimeridian where that is shorter', () => {
  const camera = fitCamera(
    { latitude: 0, longitude: 170 },
    [{ latitude: 0, longitude: -172 }],
    SIZE
  );

  expect(camera.center[0]).toBeCloseTo(179);
});

test('a focused camera shows the target and its nearest neighbor only', () => {
  const locations = [BERGEN, ISDALEN, STAVANGER];

  const pins = layOutPins(locations, focusCamera(BERGEN, locations, SIZE), SIZE);

  expect(pins.map(({ number }) => number)).toEqual([1, 2]);
});

test('the projection is Web Mercator on a 512-point world', () => {
  const point = projectToFrame(
    { latitude: 66.51326, longitude: 90 },
    { center: [0, 0], zoom: 0 },
    SIZE
  );

  expect(point.x).toBeCloseTo(SIZE.width / 2 + 128);
  expect(point.y).toBeCloseTo(SIZE.height / 2 - 128);
});

test('the scale bar shows a round distance at the latitude of the center', () => {
  const { meters, width } = getScaleBar({ center: [0, 60], zoom: 10 });

  expect(meters).toBe(2000);
  expect(width).toBeCloseTo(52.3, 1);
});
