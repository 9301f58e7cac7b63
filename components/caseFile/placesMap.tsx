import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapAnnotations from '@/components/caseFile/mapAnnotations';
import type { Language } from '@/lib/languages';
import { fitCamera, focusCamera, type Size } from '@/lib/mapCamera';
import type { NumberedLocation } from '@/lib/mapPins';
import { useServices } from '@/providers/services';

/** Shows all of `locations`, or the surroundings of the selected one. */
export default function PlacesMap({
  locations,
  selectedNumber,
  language,
  onError,
}: {
  locations: NumberedLocation[];
  selectedNumber: number | null;
  /** The language of the towns' names, which is that of the places. */
  language: Language;
  onError: () => void;
}) {
  const { t } = useTranslation();
  const { CaseMap } = useServices();
  const [size, setSize] = useState<Size | null>(null);

  const camera = useMemo(() => {
    const [firstLocation] = locations;
    if (!size?.width || !firstLocation) return null;
    const selectedLocation = locations.find(({ number }) => number === selectedNumber);
    return selectedLocation
      ? focusCamera(selectedLocation, locations, size)
      : fitCamera(firstLocation, locations, size);
  }, [locations, selectedNumber, size]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('caseFile.map.label')}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      className="h-80 overflow-hidden rounded-card bg-surface">
      {size && camera && (
        // Touches pass through to the tabs' swipe and the list's scroll.
        <View className="pointer-events-none flex-1">
          <CaseMap camera={camera} onError={onError} />
          <MapAnnotations
            locations={locations}
            selectedNumber={selectedNumber}
            camera={camera}
            size={size}
            language={language}
          />
          <View className="absolute inset-0 rounded-card border border-border" />
        </View>
      )}
    </View>
  );
}
