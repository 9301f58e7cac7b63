import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CaseFileBody from '@/components/caseFile/caseFileBody';
import IconButton from '@/components/iconButton';
import Text from '@/components/text';
import { usePageMargins } from '@/hooks/spread/usePageMargins';
import { useScreenBack } from '@/hooks/useHardwareBack';
import { useWritingDirection } from '@/hooks/useLanguage';
import { GUTTER } from '@/lib/layout';

/** With the padding of the file's own content, this clears the pane's half of the center gutter. */
const PANE_MARGIN = 6;
/** On a page whose text is narrower, the file uses the margins too, so that its tabs fit. */
const MIN_CONTENT_WIDTH = 320;

/** The case file in place of the trailing page. */
export default function CaseFilePane({
  caseId,
  textWidth,
  isBottomBarShown,
  onClose,
}: {
  caseId: string;
  /** The width of a page's text, which the file's content matches. */
  textWidth: number;
  isBottomBarShown: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const margins = usePageMargins();
  const direction = useWritingDirection();
  useScreenBack(true, onClose);

  return (
    <View className="flex-1 flex-row" style={{ paddingTop: margins.top }}>
      <View className="w-px bg-border" style={{ marginBottom: margins.top }} />
      <View
        role="complementary"
        aria-label={t('caseFile.title')}
        onAccessibilityEscape={onClose}
        className="mx-auto flex-1"
        style={{
          direction,
          maxWidth: Math.max(textWidth, MIN_CONTENT_WIDTH) + 2 * (GUTTER + PANE_MARGIN),
          paddingHorizontal: PANE_MARGIN,
          paddingBottom: isBottomBarShown ? margins.bottom : 0,
        }}>
        <View className="flex-row items-center justify-between px-2.5">
          <Text role="heading" variant="heading" className="shrink px-2.5">
            {t('caseFile.title')}
          </Text>
          <IconButton icon={X} label={t('spread.closeCaseFile')} onPress={onClose} />
        </View>
        <CaseFileBody caseId={caseId} />
      </View>
    </View>
  );
}
