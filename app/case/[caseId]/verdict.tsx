import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CaseLoadError from '@/components/case/caseLoadError';
import Header from '@/components/header';
import Screen from '@/components/screen';
import CaseVerdict from '@/components/verdict/caseVerdict';
import VerdictSkeleton from '@/components/verdict/verdictSkeleton';
import { useCase } from '@/hooks/useCases';

export default function VerdictScreen() {
  const { t } = useTranslation();
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const { data: caseDetail, error, refetch } = useCase(caseId);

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
      {error ? <CaseLoadError error={error} onRetry={refetch} /> : <VerdictSkeleton />}
    </Screen>
  );
}
