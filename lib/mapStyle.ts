import type {
  FilterSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import detailTiles from '@/assets/map/detail.pmtiles';
import worldTiles from '@/assets/map/world.pmtiles';
import { colors } from '@/lib/colors';

export const TILE_ASSETS = [worldTiles, detailTiles];

const DETAIL_MIN_ZOOM = 6;
/** Closer in, the relief and the rivers would be visibly misplaced. */
const COARSE_FEATURE_MAX_ZOOM = 10.5;

function filterByKind(kind: string): FilterSpecification {
  return ['==', ['get', 'kind'], kind];
}

const RIVER_LAYER: Omit<LineLayerSpecification, 'id' | 'source'> = {
  type: 'line',
  filter: filterByKind('river'),
  maxzoom: COARSE_FEATURE_MAX_ZOOM,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': colors.mapRiver,
    'line-width': ['interpolate', ['linear'], ['zoom'], 2, 0.5, COARSE_FEATURE_MAX_ZOOM, 2],
  },
};

/** `tileUris` are the locations of `TILE_ASSETS`, in the same order. */
export function createMapStyle([worldUri, detailUri]: string[]): StyleSpecification {
  const worldLayer = { source: 'world', 'source-layer': 'world' };
  const detailLayer = { source: 'detail', 'source-layer': 'detail' };
  return {
    version: 8,
    sources: {
      world: { type: 'vector', url: `pmtiles://${worldUri}` },
      detail: { type: 'vector', url: `pmtiles://${detailUri}` },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.mapWater } },
      // The bands of depth and of elevation nest, so their translucent fills add up.
      {
        ...worldLayer,
        id: 'depth',
        type: 'fill',
        filter: filterByKind('depth'),
        maxzoom: DETAIL_MIN_ZOOM,
        paint: { 'fill-color': 'black', 'fill-opacity': 0.16 },
      },
      {
        ...worldLayer,
        id: 'land',
        type: 'fill',
        filter: filterByKind('land'),
        paint: { 'fill-color': colors.mapLand },
      },
      { ...worldLayer, ...RIVER_LAYER, id: 'rivers', minzoom: 2 },
      // Where detailed tiles exist, their land covers the coarse coastline, and water is cut in.
      {
        ...detailLayer,
        id: 'detail-land',
        type: 'fill',
        filter: filterByKind('land'),
        paint: { 'fill-color': colors.mapLand, 'fill-antialias': false },
      },
      {
        ...worldLayer,
        id: 'elevation',
        type: 'fill',
        filter: filterByKind('elevation'),
        maxzoom: COARSE_FEATURE_MAX_ZOOM,
        paint: { 'fill-color': colors.textBody, 'fill-opacity': 0.03 },
      },
      { ...detailLayer, ...RIVER_LAYER, id: 'detail-rivers' },
      {
        ...worldLayer,
        id: 'borders',
        type: 'line',
        filter: filterByKind('land'),
        // Closer in, these coarse outlines would end visibly at the edge of a detailed area.
        maxzoom: DETAIL_MIN_ZOOM,
        paint: { 'line-color': colors.borderStrong, 'line-width': 0.7 },
      },
      {
        ...detailLayer,
        id: 'detail-water',
        type: 'fill',
        filter: filterByKind('water'),
        paint: { 'fill-color': colors.mapWater },
      },
    ],
  };
}
