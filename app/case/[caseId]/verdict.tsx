import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import ErrorState from '@/components/errorState';
import Header from '@/components/header';
import CaseNotFound from '@/components/reader/caseNotFound';
import Screen from '@/components/screen';
import CaseVerdict from '@/components/verdict/caseVerdict';
import VerdictSkeleton from '@/components/verdict/verdictSkeleton';
import { useCase } from '@/hooks/useCases';
import { useIsOffline } from '@/hooks/useIsOffline';

export default function VerdictScreen() {
  const { t } = useTranslation();
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const { data: caseDetail, error, refetch } = useCase(caseId);
  const isOffline = useIsOffline();

  if (caseDetail) {
    return (
      <Screen>
        <CaseVerdict key={caseDetail.id} caseDetail={caseDetail} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('verdict.title')} />
      {!error && <VerdictSkeleton />}
      {hasErrorCode(error, 'case_not_found') ? (
        <CaseNotFound />
      ) : (
        error && <ErrorState isOffline={isOffline} onRetry={refetch} />
      )}
    </Screen>
  );
}
