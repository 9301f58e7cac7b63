import { Camera, Map } from '@maplibre/maplibre-react-native';
import { useAssets } from 'expo-asset';
import { useEffect, useMemo } from 'react';
import { createMapStyle, TILE_ASSETS } from '@/lib/mapStyle';
import type { CaseMapProps } from '@/types/caseMap';

export default function CaseMap({ camera, onError }: CaseMapProps) {
  // MapLibre reads PMTiles by byte range, which needs a file on disk; `useAssets` copies them there.
  const [assets, assetError] = useAssets(TILE_ASSETS);
  const mapStyle = useMemo(
    () => assets && createMapStyle(assets.map(({ localUri, uri }) => localUri ?? uri)),
    [assets]
  );

  useEffect(() => {
    if (assetError) onError();
  }, [assetError, onError]);

  if (!mapStyle) return null;
  return (
    <Map
      mapStyle={mapStyle}
      onDidFailLoadingMap={() => onError()}
      // A surface view ignores its parent's rounded corners and the pager's movement.
      androidView="texture"
      dragPan={false}
      touchZoom={false}
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}>
      <Camera {...camera} initialViewState={camera} duration={0} />
    </Map>
  );
}
