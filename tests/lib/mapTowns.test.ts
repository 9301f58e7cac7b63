import bundledTowns from '@/assets/map/towns.json';
import { LANGUAGES } from '@/lib/languages';
import { fitCamera } from '@/lib/mapCamera';
import { layOutPins } from '@/lib/mapPins';
import { findRegionTown, layOutTownLabels, listNamedTowns, type NamedTown } from '@/lib/mapTowns';
import type { MapCamera } from '@/types/caseMap';

const SIZE = { width: 350, height: 320 };
const MUNICH = { name: 'Munich', latitude: 48.137, longitude: 11.575 };
const PASING = { name: 'Pasing', latitude: 48.142, longitude: 11.46 };
const DACHAU = { name: 'Dachau', latitude: 48.26, longitude: 11.434 };
const BERLIN = { name: 'Berlin', latitude: 52.524, longitude: 13.411 };
const MUNICH_CAMERA: MapCamera = { center: [11.575, 48.137], zoom: 7.8 };
const FARM_CAMERA: MapCamera = { center: [11.322, 48.594], zoom: 12 };

function listLabeledNames(towns: NamedTown[]): string[] {
  return layOutTownLabels(towns, [], MUNICH_CAMERA, SIZE).map(({ name }) => name);
}

describe('names', () => {
  test('a town without a name in the language is left out', () => {
    const towns = [{ latitude: 48.26, longitude: 11.434, names: { en: 'Dachau' } }];

    expect(listNamedTowns(towns, 'ar')).toEqual([]);
  });

  test.each([
    ['ar', /[\u0600-\u06ff]/],
    ['ja', /[\u3040-\u9fff]/],
    ['ru', /[\u0400-\u04ff]/],
  ] as const)('the bundled names in %s are in its script', (language, script) => {
    expect(listNamedTowns(bundledTowns, language).filter(({ name }) => !script.test(name))).toEqual(
      []
    );
  });

  test.each(LANGUAGES)('every bundled town has a name in %s', (language) => {
    expect(listNamedTowns(bundledTowns, language)).toHaveLength(bundledTowns.length);
  });
});

describe('labels', () => {
  test('only the towns in view are labeled', () => {
    expect(listLabeledNames([BERLIN, MUNICH, DACHAU])).toEqual(['Munich', 'Dachau']);
  });

  test('a town next to an earlier one is left out', () => {
    expect(listLabeledNames([MUNICH, PASING])).toEqual(['Munich']);
  });

  test('a suburb is not labeled instead of a town whose name does not fit', () => {
    const town = { ...MUNICH, name: 'M'.repeat(60) };
    const suburb = { name: 'Haidhausen', latitude: 48.13, longitude: 11.595 };

    expect(listLabeledNames([town, suburb])).toEqual([]);
  });

  test('a name moves above its town when a pin is below it', () => {
    const pin = { number: 1, anchor: { x: 175, y: 216 }, head: { x: 175, y: 190 } };

    const [label] = layOutTownLabels([MUNICH], [pin], MUNICH_CAMERA, SIZE);

    expect(label!.center.y).toBeLessThan(label!.anchor.y);
  });

  test('a town with a pin in it is labeled at the pin', () => {
    const location = { number: 1, latitude: 48.13, longitude: 11.57 };
    const camera = fitCamera(location, [location], SIZE);
    const pins = layOutPins([location], camera, SIZE);

    const [label] = layOutTownLabels([MUNICH], pins, camera, SIZE);

    expect(label!.anchor).toEqual(pins[0]!.anchor);
  });
});

describe('the region’s town', () => {
  test('is the first within 150 km, with its distance and bearing', () => {
    const town = findRegionTown([BERLIN, MUNICH, DACHAU], FARM_CAMERA, SIZE)!;

    expect(town.name).toBe('Munich');
    expect(Math.round(town.meters / 1000)).toBe(54);
    expect(Math.round(town.bearingDegrees)).toBe(160);
  });

  test('is null when it is in view', () => {
    expect(findRegionTown([MUNICH], MUNICH_CAMERA, SIZE)).toBeNull();
  });

  test('is null when every town is far away', () => {
    expect(findRegionTown([BERLIN], FARM_CAMERA, SIZE)).toBeNull();
  });
});
