import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useProfile } from '@/hooks/useProfile';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

/** The address is absent until the profile loads, and if the provider did not prove one. */
export default function AccountIdentity() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const plan = useIsPremium() ? 'premium' : 'free';

  return (
    <View className="items-center gap-1 px-gutter pb-7 pt-4">
      <View className="mb-3 size-20 items-center justify-center rounded-full bg-chrome">
        <Icon icon={UserRound} size={36} color="accent" />
      </View>
      {profile && <Text variant="overline">{t(`settings.account.${plan}`)}</Text>}
      <Text
        selectable
        variant="cardTitle"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="max-w-full text-center">
        {profile?.email ?? t('settings.account.signedIn')}
      </Text>
      <Text variant="caption" className="text-center">
        {t('account.syncNote')}
      </Text>
    </View>
  );
}
