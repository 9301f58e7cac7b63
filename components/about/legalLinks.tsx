import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FooterAction from '@/components/footerAction';

export default function LegalLinks() {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row flex-wrap justify-center">
      {(['terms', 'privacy'] as const).map((page) => (
        <FooterAction
          key={page}
          role="link"
          label={t(`about.links.${page}`)}
          onPress={() => router.navigate(`/${page}`)}
        />
      ))}
    </View>
  );
}
