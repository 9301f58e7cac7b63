import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useProfile } from '@/hooks/useProfile';
import { useIsSessionExpired } from '@/hooks/useSession';

const CARD_CLASS_NAME =
  'mx-gutter min-h-20 flex-row items-center gap-3.5 rounded-card bg-surface p-4';

function AccountSummary({ title, description }: { title: string; description?: string }) {
  return (
    <>
      <Icon icon={CircleUserRound} size={40} color="textMuted" />
      <View className="flex-1 items-start">
        <Text className="max-w-full">{title}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </View>
    </>
  );
}

export default function AccountCard() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const signedOutState = useIsSessionExpired() ? 'expired' : 'guest';
  const { data: profile } = useProfile();

  if (isSignedIn) {
    const plan = profile?.premiumUntil ? 'premium' : 'free';
    return (
      <View accessible className={CARD_CLASS_NAME}>
        <AccountSummary
          title={profile?.email ?? t('settings.account.signedIn')}
          description={profile && t(`settings.account.${plan}`)}
        />
      </View>
    );
  }

  const title = t(`settings.account.${signedOutState}Title`);
  const description = t(`settings.account.${signedOutState}Description`);
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => router.push('/sign-in')}
      className={`${CARD_CLASS_NAME} active:opacity-70`}>
      <AccountSummary title={title} description={description} />
      <Icon icon={ChevronRight} size={20} color="accent" isDirectional />
    </Pressable>
  );
}
