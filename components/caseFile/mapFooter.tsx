import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';
import type { TownDirection } from '@/lib/mapTowns';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

const METERS_PER_KILOMETER = 1000;

function Distance({ meters }: { meters: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="captionStrong" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
      {meters < METERS_PER_KILOMETER
        ? t('caseFile.map.meters', { value: Math.round(meters) })
        : t('caseFile.map.kilometers', { value: Math.round(meters / METERS_PER_KILOMETER) })}
    </Text>
  );
}

/** The scale bar, and an arrow to `regionTown`, whose name is in `language`. */
export default function MapFooter({
  scaleBar,
  regionTown,
  language,
}: {
  scaleBar: { meters: number; width: number };
  regionTown: TownDirection | null;
  language: Language;
}) {
  return (
    <View className="absolute inset-x-3 bottom-2.5 flex-row items-end justify-between gap-1.5">
      <View className="items-start">
        <Distance meters={scaleBar.meters} />
        <View className="h-1.5 border border-t-0 border-text" style={{ width: scaleBar.width }} />
      </View>
      {regionTown && (
        <View className="shrink flex-row items-center gap-1 rounded-card bg-background/80 px-2 py-1">
          <View style={{ transform: [{ rotate: `${regionTown.bearingDegrees}deg` }] }}>
            <Icon icon={Navigation2} size={13} color="note" isFilled />
          </View>
          <Text
            variant="caption"
            color="textBody"
            language={language}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            className="shrink">
            {regionTown.name}
          </Text>
          <Distance meters={regionTown.meters} />
        </View>
      )}
    </View>
  );
}
