import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import detailTiles from '@/assets/map/detail.pmtiles';
import worldTiles from '@/assets/map/world.pmtiles';
import { colors } from '@/lib/colors';

export const TILE_ASSETS = [worldTiles, detailTiles];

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
      { ...worldLayer, id: 'land', type: 'fill', paint: { 'fill-color': colors.mapLand } },
      {
        ...worldLayer,
        id: 'borders',
        type: 'line',
        // Closer in, these coarse outlines would end visibly at the edge of a detailed area.
        maxzoom: 6,
        paint: { 'line-color': colors.borderStrong, 'line-width': 0.7 },
      },
      // Where detailed tiles exist, their land covers the coarse coastline, and water is cut in.
      {
        ...detailLayer,
        id: 'detail-land',
        type: 'fill',
        filter: ['==', ['get', 'kind'], 'land'],
        paint: { 'fill-color': colors.mapLand, 'fill-antialias': false },
      },
      {
        ...detailLayer,
        id: 'detail-water',
        type: 'fill',
        filter: ['==', ['get', 'kind'], 'water'],
        paint: { 'fill-color': colors.mapWater },
      },
    ],
  };
}
