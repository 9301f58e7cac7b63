import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReadingSettingsSheet from '@/components/reader/readingSettingsSheet';
import SettingsRow from '@/components/settings/settingsRow';
import { usePreferences } from '@/hooks/usePreferences';

export default function TextSizeRow() {
  const { t } = useTranslation();
  const { textSize } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={ALargeSmall}
        label={t('settings.textSize')}
        description={String(textSize)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ReadingSettingsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
