import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CaseFileBody from '@/components/caseFile/caseFileBody';
import Header from '@/components/header';
import Screen from '@/components/screen';
import { useCase } from '@/hooks/useCases';

export default function CaseFileScreen() {
  const { t } = useTranslation();
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const { data: caseDetail } = useCase(caseId);
  return (
    <Screen>
      <Header caption={caseDetail?.title} title={t('caseFile.title')} />
      <CaseFileBody key={caseId} caseId={caseId} />
    </Screen>
  );
}
