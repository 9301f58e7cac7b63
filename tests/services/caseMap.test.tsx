import { Camera, Map } from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import { useAssets, type Asset } from 'expo-asset';
import CaseMap from '@/services/caseMap';
import type { MapCamera } from '@/types/caseMap';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: jest.fn(({ children }) => children),
  Camera: jest.fn(() => null),
}));
jest.mock('expo-asset', () => ({ useAssets: jest.fn() }));
jest.mock('@/assets/map/world.pmtiles', () => 1);
jest.mock('@/assets/map/detail.pmtiles', () => 2);

const CAMERA: MapCamera = { center: [-7.2, 58.25], zoom: 7 };
const ASSETS = [
  { localUri: 'file:///cache/world.pmtiles' },
  { localUri: 'file:///cache/detail.pmtiles' },
] as Asset[];
const onError = jest.fn();

function renderMap(assetsResult: ReturnType<typeof useAssets> = [ASSETS, undefined]) {
  jest.mocked(useAssets).mockReturnValue(assetsResult);
  render(<CaseMap camera={CAMERA} onError={onError} />);
}

test('the style reads both archives from disk', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Map).props.mapStyle.sources).toEqual({
    world: { type: 'vector', url: 'pmtiles://file:///cache/world.pmtiles' },
    detail: { type: 'vector', url: 'pmtiles://file:///cache/detail.pmtiles' },
  });
});

test('the map waits until the archives are on disk', () => {
  renderMap([undefined, undefined]);

  expect(Map).not.toHaveBeenCalled();
});

test('a new camera applies without animation, so that the pins stay aligned', () => {
  renderMap();

  screen.rerender(<CaseMap camera={{ ...CAMERA, zoom: 9 }} onError={onError} />);

  expect(screen.UNSAFE_getByType(Camera).props).toMatchObject({ ...CAMERA, zoom: 9, duration: 0 });
});

test('a failed copy of the archives calls onError', () => {
  renderMap([undefined, new Error('The disk is full.')]);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a failed map load calls onError', () => {
  renderMap();

  act(() => screen.UNSAFE_getByType(Map).props.onDidFailLoadingMap());

  expect(onError).toHaveBeenCalledTimes(1);
});
