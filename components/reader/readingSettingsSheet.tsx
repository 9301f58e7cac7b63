import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import IconButton from '@/components/iconButton';
import SettingOptions from '@/components/reader/settingOptions';
import Sheet from '@/components/sheet';
import Slider from '@/components/slider';
import Text from '@/components/text';
import { useLanguage } from '@/hooks/useLanguage';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { getPageStyle, PAGE_COLORS, type PageStyle } from '@/lib/pageStyle';
import { LINE_SPACINGS, MAX_TEXT_SIZE, MIN_TEXT_SIZE, PAGE_THEMES } from '@/lib/preferences';

const SAMPLE_LINE_GAPS = { compact: 3, regular: 5, relaxed: 7 };
const PREVIEW_HEIGHT = 112;

function LineSpacingSample({ gap }: { gap: number }) {
  return (
    <View style={{ gap }}>
      <View className="h-0.5 w-7 rounded-full bg-textBody" />
      <View className="h-0.5 w-7 rounded-full bg-textBody" />
      <View className="h-0.5 w-4 rounded-full bg-textBody" />
    </View>
  );
}

/** Its height is fixed, so that the controls stay under the finger while the text size changes. */
function PagePreview({ pageStyle }: { pageStyle: PageStyle }) {
  const { t } = useTranslation();
  const { colors, fontSize, lineHeight } = pageStyle;
  const { fontScale } = useWindowDimensions();
  const lineCount = 2 * lineHeight * fontScale <= PREVIEW_HEIGHT ? 2 : 1;
  return (
    <View
      aria-hidden
      className="justify-center overflow-hidden rounded-card px-4"
      style={{ height: PREVIEW_HEIGHT, backgroundColor: colors.background }}>
      <Text
        variant="prose"
        numberOfLines={lineCount}
        style={{ color: colors.text, fontSize, lineHeight }}>
        {t('reader.settings.sampleText')}
      </Text>
    </View>
  );
}

export default function ReadingSettingsSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  // A drag changes only the preview; the chapter is laid out again once, on release.
  const [draftTextSize, setDraftTextSize] = useState<number | null>(null);
  const textSize = draftTextSize ?? preferences.textSize;

  function saveTextSize(newTextSize: number) {
    updatePreferences({ textSize: newTextSize });
    setDraftTextSize(null);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('reader.settings.title')}>
      <View className="gap-4">
        <Text role="heading" variant="heading">
          {t('reader.settings.title')}
        </Text>
        <PagePreview pageStyle={getPageStyle({ ...preferences, textSize }, language)} />
        <View>
          <View className="flex-row justify-between">
            <Text variant="caption">{t('reader.settings.textSize')}</Text>
            <Text variant="captionStrong">{textSize}</Text>
          </View>
          <View className="flex-row items-center gap-2">
            <IconButton
              icon={AArrowDown}
              label={t('reader.settings.smallerText')}
              isDisabled={textSize <= MIN_TEXT_SIZE}
              onPress={() => saveTextSize(textSize - 1)}
            />
            <View className="flex-1">
              <Slider
                label={t('reader.settings.textSize')}
                value={textSize}
                valueText={String(textSize)}
                minimum={MIN_TEXT_SIZE}
                maximum={MAX_TEXT_SIZE}
                onSlide={setDraftTextSize}
                onCommit={saveTextSize}
              />
            </View>
            <IconButton
              icon={AArrowUp}
              size={28}
              label={t('reader.settings.largerText')}
              isDisabled={textSize >= MAX_TEXT_SIZE}
              onPress={() => saveTextSize(textSize + 1)}
            />
          </View>
        </View>
        <SettingOptions
          label={t('reader.settings.lineSpacing')}
          selectedValue={preferences.lineSpacing}
          onSelect={(lineSpacing) => updatePreferences({ lineSpacing })}
          options={LINE_SPACINGS.map((value) => ({
            value,
            label: t(`reader.settings.lineSpacings.${value}`),
            sample: <LineSpacingSample gap={SAMPLE_LINE_GAPS[value]} />,
          }))}
        />
        <SettingOptions
          label={t('reader.settings.pageTheme')}
          selectedValue={preferences.pageTheme}
          onSelect={(pageTheme) => updatePreferences({ pageTheme })}
          options={PAGE_THEMES.map((value) => ({
            value,
            label: t(`reader.settings.pageThemes.${value}`),
            backgroundColor: PAGE_COLORS[value].background,
            sample: (
              <Text variant="prose" style={{ color: PAGE_COLORS[value].text }}>
                {t('reader.settings.sampleLetters')}
              </Text>
            ),
          }))}
        />
      </View>
    </Sheet>
  );
}
