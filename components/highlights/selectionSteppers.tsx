import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import IconButton from '@/components/iconButton';
import Text from '@/components/text';
import type { TextSelection } from '@/hooks/highlights/useTextSelection';
import { stepSelectionEnd, stepSentence, type StepDirection } from '@/lib/highlights/selection';

const STEPPERS = ['sentence', 'start', 'end'] as const;

/** Moves the selection for screen reader users, who cannot tap a word, and reads each result. */
export default function SelectionSteppers({ selection }: { selection: TextSelection }) {
  const { t } = useTranslation();
  const { chapter, range, quote, setRange } = selection;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('highlights.selected', { quote }));
  }, [quote, t]);

  function stepSelection(stepper: (typeof STEPPERS)[number], direction: StepDirection) {
    setRange(
      stepper === 'sentence'
        ? stepSentence(chapter, range, direction)
        : stepSelectionEnd(chapter, range, stepper, direction)
    );
  }

  return (
    <View className="flex-row justify-around pt-2">
      {STEPPERS.map((stepper) => (
        <View key={stepper} className="shrink items-center">
          <Text variant="caption">{t(`highlights.steppers.${stepper}.label`)}</Text>
          <View className="flex-row">
            {(['previous', 'next'] as const).map((direction) => (
              <IconButton
                key={direction}
                icon={direction === 'next' ? ChevronRight : ChevronLeft}
                isDirectional
                label={t(`highlights.steppers.${stepper}.${direction}`)}
                onPress={() => stepSelection(stepper, direction)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
