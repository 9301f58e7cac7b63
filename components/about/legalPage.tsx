import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ErrorState from '@/components/errorState';
import Header from '@/components/header';
import Screen from '@/components/screen';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/providers/services';

/** The server holds the text, so that it changes without an app release. */
export default function LegalPage({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  const { apiUrl, WebPage } = useServices();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Screen>
      <Header title={t(`about.${page}`)} />
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        {hasFailed ? (
          <ErrorState onRetry={() => setHasFailed(false)} />
        ) : (
          <WebPage url={`${apiUrl}/${page}?lang=${language}`} onError={() => setHasFailed(true)} />
        )}
      </View>
    </Screen>
  );
}
