import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import IconButton from '@/components/iconButton';
import { mergeClassNames } from '@/lib/classNames';
import { MAX_BAR_FONT_SCALE } from '@/lib/readerLayout';
import type { ContinueOffer } from '@/types/reader';

/** With `isCompact`, it fits in the height of the top bar. */
export default function ContinuePrompt({
  chapterIndex,
  onAccept,
  onDecline,
  isCompact = false,
}: ContinueOffer & { isCompact?: boolean }) {
  const { t } = useTranslation();
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center self-center rounded-card bg-accentFill pe-1',
        isCompact ? 'mx-2' : 'mx-gutter mb-3'
      )}>
      <Button
        label={t('reader.continueFrom', { number: chapterIndex + 1 })}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className={mergeClassNames('shrink pe-2', isCompact && 'min-h-11 py-1')}
        onPress={onAccept}
      />
      <IconButton
        icon={X}
        size={18}
        color="onAccent"
        label={t('common.notNow')}
        onPress={onDecline}
      />
    </View>
  );
}
