import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { mergeClassNames } from '@/lib/classNames';
import type { Language } from '@/lib/languages';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import type { Place } from '@/types/api';

const ROW_CLASS_NAME = 'flex-row gap-3 border-b border-border py-3.5';

/** `onPress` is given only for a place that has a pin on the map. */
export default function PlaceRow({
  place,
  number,
  language,
  note,
  isSelected = false,
  onPress,
}: {
  place: Place;
  number: number;
  language: Language;
  note?: string;
  isSelected?: boolean;
  onPress?: () => void;
}) {
  const content = (
    <>
      <View
        className={mergeClassNames(
          'size-7 items-center justify-center rounded-full',
          onPress ? 'bg-accentFill' : 'bg-surfaceRaised',
          isSelected && 'bg-note'
        )}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'background' : 'onAccent'}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-1 pt-0.5">
        <Text variant="cardTitle" language={language}>
          {place.name}
        </Text>
        {!!place.description && (
          <Text color="textBody" language={language}>
            {place.description}
          </Text>
        )}
        {!!note && (
          <Text variant="caption" className="self-start">
            {note}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
      </View>
    );

  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS_NAME} active:opacity-60`}>
      {content}
      <View className="pt-1">
        <Icon icon={LocateFixed} size={20} color={isSelected ? 'note' : 'textMuted'} />
      </View>
    </Pressable>
  );
}
