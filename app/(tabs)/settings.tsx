import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppIdentity from '@/components/about/appIdentity';
import Screen from '@/components/screen';
import AboutRow from '@/components/settings/aboutRow';
import AccountCard from '@/components/settings/accountCard';
import DownloadsRow from '@/components/settings/downloadsRow';
import LanguageRow from '@/components/settings/languageRow';
import NotificationsRow from '@/components/settings/notificationsRow';
import SignOutRow from '@/components/settings/signOutRow';
import SubscriptionRow from '@/components/settings/subscriptionRow';
import TextSizeRow from '@/components/settings/textSizeRow';
import UnsentChangesRow from '@/components/settings/unsentChangesRow';
import TabTitleBar from '@/components/tabs/tabTitleBar';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { CONTENT_COLUMN_STYLE, MAX_CONTENT_WIDTH } from '@/lib/layout';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { isScrolled, scrollProps } = useHeaderTint();
  return (
    <Screen>
      <TabTitleBar
        title={t('common.tabs.settings')}
        isScrolled={isScrolled}
        maxWidth={MAX_CONTENT_WIDTH}
      />
      <ScrollView {...scrollProps} contentContainerClassName="grow">
        <View className="grow" style={CONTENT_COLUMN_STYLE}>
          <AccountCard />
          <View className="border-b border-border py-2.5">
            <LanguageRow />
            <TextSizeRow />
            <NotificationsRow />
          </View>
          <View className="border-b border-border py-2.5">
            <SubscriptionRow />
            <DownloadsRow />
            <UnsentChangesRow />
          </View>
          <View className="py-2.5">
            <AboutRow />
            <SignOutRow />
          </View>
          <View className="grow items-center justify-end gap-0.5 px-gutter py-6">
            <AppIdentity />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
