import { router, usePathname } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import CaseNotFound from '@/components/case/caseNotFound';
import EmptyState from '@/components/emptyState';
import Header from '@/components/header';
import Screen from '@/components/screen';

const CASE_PATH_PATTERN = /^\/case(\/|$)/;

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const pathname = usePathname();
  return (
    <Screen>
      <Header />
      {CASE_PATH_PATTERN.test(pathname) ? (
        <CaseNotFound />
      ) : (
        <EmptyState
          icon={Unlink}
          title={t('links.notFound.title')}
          message={t('links.notFound.message')}>
          <Button label={t('links.notFound.openHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
