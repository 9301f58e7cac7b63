import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapOverlay from '@/components/caseFile/mapOverlay';
import Text from '@/components/text';
import { fitCamera, focusCamera, getScaleBar, type Size } from '@/lib/mapCamera';
import { layOutPins, type NumberedLocation } from '@/lib/mapPins';
import { useServices } from '@/providers/services';

const METERS_PER_KILOMETER = 1000;

function ScaleBar({ meters, width }: { meters: number; width: number }) {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-2.5 start-3 items-start">
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {meters < METERS_PER_KILOMETER
          ? t('caseFile.map.meters', { value: meters })
          : t('caseFile.map.kilometers', { value: meters / METERS_PER_KILOMETER })}
      </Text>
      <View className="h-1.5 border border-t-0 border-text" style={{ width }} />
    </View>
  );
}

/** Shows all of `locations`, or the surroundings of the selected one. */
export default function PlacesMap({
  locations,
  selectedNumber,
  onError,
}: {
  locations: NumberedLocation[];
  selectedNumber: number | null;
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
          <MapOverlay
            size={size}
            gridSpacing={getScaleBar(camera).width}
            pins={layOutPins(locations, camera, size)}
            selectedNumber={selectedNumber}
          />
          <ScaleBar {...getScaleBar(camera)} />
          <View className="absolute inset-0 rounded-card border border-border" />
        </View>
      )}
    </View>
  );
}
