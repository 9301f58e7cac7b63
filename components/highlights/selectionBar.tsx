import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SelectionSteppers from '@/components/highlights/selectionSteppers';
import ActionButton from '@/components/reader/actionButton';
import Text from '@/components/text';
import type { TextSelection } from '@/hooks/highlights/useTextSelection';
import { useIsScreenReaderOn } from '@/hooks/useIsScreenReaderOn';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';
import { showToast } from '@/lib/toast';
import { useServices } from '@/providers/services';

/** Replaces the reader's bottom bar while a selection is open. */
export default function SelectionBar({
  selection,
  caseTitle,
}: {
  selection: TextSelection;
  caseTitle: string;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { shareService } = useServices();
  const isScreenReaderOn = useIsScreenReaderOn();

  function shareQuote() {
    const text = t('highlights.shareText', { quote: selection.quote, caseTitle });
    shareService.shareText({ text }).catch(() => showToast(t('highlights.shareFailed'), 'danger'));
  }

  return (
    <View
      role="toolbar"
      aria-label={t('highlights.toolbar')}
      onAccessibilityEscape={selection.close}
      className="items-center bg-chrome px-2.5"
      style={{ paddingBottom: insets.bottom }}>
      <View className="w-full" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {isScreenReaderOn ? (
          <SelectionSteppers selection={selection} />
        ) : (
          <Text variant="caption" color="textBody" className="px-3 pt-3 text-center">
            {t('highlights.hint')}
          </Text>
        )}
        <View className="flex-row flex-wrap justify-around">
          {selection.canHighlight && (
            <ActionButton
              icon={Highlighter}
              color="note"
              label={t('highlights.highlight')}
              onPress={selection.addHighlight}
            />
          )}
          {selection.canRemove && (
            <ActionButton
              icon={Eraser}
              label={t('highlights.remove')}
              onPress={selection.removeHighlights}
            />
          )}
          <ActionButton icon={Share2} label={t('highlights.share')} onPress={shareQuote} />
          <ActionButton icon={X} label={t('common.cancel')} onPress={selection.close} />
        </View>
      </View>
    </View>
  );
}
