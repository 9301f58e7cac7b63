import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import AccountGate from '@/components/gate/accountGate';
import Screen from '@/components/screen';
import AccountShelf from '@/components/shelf/accountShelf';
import TabTitleBar from '@/components/tabs/tabTitleBar';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';

export default function ShelfScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      {isSignedIn ? (
        <AccountShelf />
      ) : (
        <>
          <TabTitleBar title={t('common.tabs.shelf')} maxWidth={MAX_CONTENT_WIDTH} />
          <ScrollView contentContainerClassName="grow justify-center px-8 py-10">
            <AccountGate title={t('shelf.gate.title')} message={t('shelf.gate.message')} />
          </ScrollView>
        </>
      )}
    </Screen>
  );
}
