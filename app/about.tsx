import { Image } from 'expo-image';
import { router } from 'expo-router';
import Code from 'lucide-react-native/icons/code';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIdentity from '@/components/about/appIdentity';
import Header from '@/components/header';
import Screen from '@/components/screen';
import SettingsRow from '@/components/settings/settingsRow';
import Text from '@/components/text';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { CONTENT_COLUMN_STYLE } from '@/lib/layout';

const EMBLEM_SIZE = 168;
const CREDIT_KEYS = ['content', 'fonts', 'maps'] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useHeaderTint();
  return (
    <Screen>
      <Header title={t('about.title')} isScrolled={isScrolled} />
      <ScrollView {...scrollProps} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={CONTENT_COLUMN_STYLE}>
          <View className="items-center gap-1 px-gutter pb-6">
            <Image
              accessible={false}
              accessibilityLabel=""
              source={require('@/assets/splash.png')}
              style={{ width: EMBLEM_SIZE, height: EMBLEM_SIZE }}
            />
            <AppIdentity isProminent />
          </View>
          <View className="border-y border-border py-2.5">
            <SettingsRow
              icon={ScrollText}
              label={t('about.terms')}
              onPress={() => router.navigate('/terms')}
            />
            <SettingsRow
              icon={ShieldCheck}
              label={t('about.privacy')}
              onPress={() => router.navigate('/privacy')}
            />
            <SettingsRow
              icon={Code}
              label={t('about.licenses')}
              onPress={() => router.navigate('/licenses')}
            />
          </View>
          <View className="gap-5 px-gutter py-6">
            <Text role="heading" variant="heading">
              {t('about.credits.title')}
            </Text>
            {CREDIT_KEYS.map((key) => (
              <View key={key} accessible className="items-start gap-1">
                <Text variant="overline">{t(`about.credits.${key}.title`)}</Text>
                <Text color="textMuted">{t(`about.credits.${key}.text`)}</Text>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
