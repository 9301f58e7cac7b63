import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionSheet from '@/components/optionSheet';
import SettingsRow from '@/components/settings/settingsRow';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/languages';

const OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  labelLanguage: language,
}));

export default function LanguageRow() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Languages}
        label={t('settings.language')}
        description={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('settings.language')}
        options={OPTIONS}
        selectedValue={language}
        onSelect={(selectedLanguage) => updatePreferences({ language: selectedLanguage })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
