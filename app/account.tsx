import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AccountIdentity from '@/components/account/accountIdentity';
import DeleteAccountSection from '@/components/account/deleteAccountSection';
import Header from '@/components/header';
import Screen from '@/components/screen';
import SignOutRow from '@/components/settings/signOutRow';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { CONTENT_COLUMN_STYLE, GUTTER } from '@/lib/layout';

export default function AccountScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const { isScrolled, scrollProps } = useHeaderTint();

  // Covers a sign-out, a deletion, an expired session and a guest who follows a link.
  useEffect(() => {
    if (!isSignedIn) router.dismissTo('/settings');
  }, [isSignedIn]);

  return (
    <Screen>
      <Header title={t('account.title')} isScrolled={isScrolled} />
      <ScrollView
        {...scrollProps}
        contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}>
        <View style={CONTENT_COLUMN_STYLE}>
          <AccountIdentity />
          <View className="border-y border-border py-2.5">
            <SignOutRow />
          </View>
          <DeleteAccountSection />
        </View>
      </ScrollView>
    </Screen>
  );
}
