import towns from '@/assets/map/towns.json';
import MapFooter from '@/components/caseFile/mapFooter';
import MapOverlay from '@/components/caseFile/mapOverlay';
import TownLabels from '@/components/caseFile/townLabels';
import type { Language } from '@/lib/languages';
import { getScaleBar, type Size } from '@/lib/mapCamera';
import { layOutPins, type NumberedLocation } from '@/lib/mapPins';
import { findRegionTown, layOutTownLabels, listNamedTowns } from '@/lib/mapTowns';
import type { MapCamera } from '@/types/caseMap';

/** With fewer labels, the map points to the largest town in the region. */
const MIN_ORIENTING_LABEL_COUNT = 3;

/** The pins, towns and scale that the app draws over the base map. */
export default function MapAnnotations({
  locations,
  selectedNumber,
  camera,
  size,
  language,
}: {
  locations: NumberedLocation[];
  selectedNumber: number | null;
  camera: MapCamera;
  size: Size;
  language: Language;
}) {
  const scaleBar = getScaleBar(camera);
  const pins = layOutPins(locations, camera, size);
  const namedTowns = listNamedTowns(towns, language);
  const townLabels = layOutTownLabels(namedTowns, pins, camera, size);
  const hasFewLabels = townLabels.length < MIN_ORIENTING_LABEL_COUNT;

  return (
    <>
      <MapOverlay
        size={size}
        gridSpacing={scaleBar.width}
        townAnchors={townLabels.map(({ anchor }) => anchor)}
        pins={pins}
        selectedNumber={selectedNumber}
      />
      <TownLabels labels={townLabels} size={size} language={language} />
      <MapFooter
        scaleBar={scaleBar}
        regionTown={hasFewLabels ? findRegionTown(namedTowns, camera, size) : null}
        language={language}
      />
    </>
  );
}
