import { Asset } from 'expo-asset';
import type * as MapLibre from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createMapStyle, TILE_ASSETS } from '@/lib/mapStyle';
import type { CaseMapProps } from '@/types/caseMap';

// maplibre-gl starts its worker from a file beside itself, so it is served from dev/public
// (`npm run copy:maplibre`) instead of being bundled.
const MAPLIBRE_URL = '/maplibre/maplibre-gl.mjs';

/** Metro's asset server ignores range requests, so each archive is fetched whole. */
async function fetchArchive(uri: string): Promise<PMTiles> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}.`);
  return new PMTiles(new FileSource(new File([await response.blob()], uri)));
}

async function createMap(container: HTMLElement): Promise<MapLibre.Map> {
  const mapLibre: typeof MapLibre = await import(/* @metro-ignore */ MAPLIBRE_URL);
  const tileUris = TILE_ASSETS.map((asset) => Asset.fromModule(asset).uri);
  const protocol = new Protocol();
  for (const archive of await Promise.all(tileUris.map(fetchArchive))) protocol.add(archive);
  mapLibre.addProtocol('pmtiles', protocol.tile);
  return new mapLibre.Map({
    container,
    style: createMapStyle(tileUris) as MapLibre.StyleSpecification,
    interactive: false,
    attributionControl: false,
  });
}

/** Draws the phone's tiles and style with maplibre-gl. It is `aria-busy` until they are drawn. */
export default function BrowserCaseMap({ camera, onError }: CaseMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre.Map | null>(null);
  const [drawnCamera, setDrawnCamera] = useState<CaseMapProps['camera'] | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!containerRef.current) return;
    const mapPromise = createMap(containerRef.current);
    mapPromise.then(
      (createdMap) => {
        createdMap.on('error', () => reportError());
        setMap(createdMap);
      },
      () => reportError()
    );
    return () =>
      void mapPromise.then(
        (createdMap) => createdMap.remove(),
        () => undefined
      );
  }, []);

  useEffect(() => {
    void map?.jumpTo(camera).once('idle', () => setDrawnCamera(camera));
  }, [map, camera]);

  return <div ref={containerRef} aria-busy={drawnCamera !== camera} style={{ height: '100%' }} />;
}
