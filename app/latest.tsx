import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '@/components/header';
import TitleSkeleton from '@/components/reader/titleSkeleton';
import Screen from '@/components/screen';
import { useLatestCaseId } from '@/hooks/useLatestCaseId';

/** The target of notifications and widgets, which are prepared before the case has a public ID. */
export default function LatestCaseScreen() {
  const { t } = useTranslation();
  const caseId = useLatestCaseId();

  useFocusEffect(
    useCallback(() => {
      if (caseId === null) router.dismissTo('/');
      if (caseId) router.replace({ pathname: '/case/[caseId]', params: { caseId } });
    }, [caseId])
  );

  return (
    <Screen>
      <Header title={t('home.latestCase')} />
      <TitleSkeleton />
    </Screen>
  );
}
