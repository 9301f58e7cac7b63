import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useProfile } from '@/hooks/useProfile';
import { useIsSessionExpired } from '@/hooks/useSession';

function AccountLink({
  href,
  title,
  titleLineCount,
  description,
}: {
  href: Href;
  title: string;
  /** An email address has no spaces to wrap at. */
  titleLineCount?: number;
  description?: string;
}) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => router.navigate(href)}
      className="mx-gutter min-h-20 flex-row items-center gap-3.5 rounded-card bg-surface p-4 active:opacity-70">
      <Icon icon={CircleUserRound} size={40} color="textMuted" />
      <View className="flex-1 items-start">
        <Text className="max-w-full" numberOfLines={titleLineCount} ellipsizeMode="middle">
          {title}
        </Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </View>
      <Icon icon={ChevronRight} size={20} color="accent" isDirectional />
    </Pressable>
  );
}

export default function AccountCard() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const signedOutState = useIsSessionExpired() ? 'expired' : 'guest';
  const { data: profile } = useProfile();
  const plan = useIsPremium() ? 'premium' : 'free';

  if (isSignedIn) {
    return (
      <AccountLink
        href="/account"
        title={profile?.email ?? t('settings.account.signedIn')}
        titleLineCount={1}
        description={profile && t(`settings.account.${plan}`)}
      />
    );
  }

  return (
    <AccountLink
      href="/sign-in"
      title={t(`settings.account.${signedOutState}Title`)}
      description={t(`settings.account.${signedOutState}Description`)}
    />
  );
}
