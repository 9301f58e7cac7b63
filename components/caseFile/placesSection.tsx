import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Minimize from 'lucide-react-native/icons/minimize';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import Button from '@/components/button';
import PlaceRow from '@/components/caseFile/placeRow';
import PlacesMap from '@/components/caseFile/placesMap';
import SectionScrollView from '@/components/caseFile/sectionScrollView';
import ReaderNotice from '@/components/reader/readerNotice';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';
import { listLocations } from '@/lib/mapPins';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import type { Place } from '@/types/api';

/** The map above the list of places. Without coordinates or tiles, the list stands alone. */
export default function PlacesSection({
  places,
  language,
}: {
  places: Place[];
  language: Language;
}) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);
  const locations = useMemo(() => listLocations(places), [places]);
  const isMapShown = locations.length > 0 && !hasMapFailed;

  function selectPlace(number: number) {
    setSelectedNumber(number);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function getMapProps(place: Place, number: number) {
    if (!isMapShown) return {};
    if (place.latitude === null) return { note: t('caseFile.map.notOnMap') };
    return {
      note: place.isApproximate ? t('caseFile.map.approximate') : undefined,
      isSelected: number === selectedNumber,
      onPress: () => selectPlace(number),
    };
  }

  return (
    <SectionScrollView ref={scrollRef} language={language}>
      {hasMapFailed && <ReaderNotice icon={MapPinOff} message={t('caseFile.map.failed')} />}
      {isMapShown && (
        <View className="gap-1.5">
          <PlacesMap
            locations={locations}
            selectedNumber={selectedNumber}
            language={language}
            onError={() => setHasMapFailed(true)}
          />
          <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} className="self-end">
            {t('caseFile.map.credit')}
          </Text>
          {selectedNumber !== null && (
            <Button
              label={t('caseFile.map.showAll')}
              variant="outline"
              icon={Minimize}
              className="mt-1.5 min-h-11"
              onPress={() => setSelectedNumber(null)}
            />
          )}
        </View>
      )}
      <View>
        {places.map((place, index) => (
          <PlaceRow
            key={place.id}
            place={place}
            number={index + 1}
            language={language}
            {...getMapProps(place, index + 1)}
          />
        ))}
      </View>
    </SectionScrollView>
  );
}
