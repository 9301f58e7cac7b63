import { useTranslation } from 'react-i18next';
import { isCaseNotFoundError } from '@/api/errors';
import CaseNotFound from '@/components/case/caseNotFound';
import CaseFileSection from '@/components/caseFile/caseFileSection';
import CaseFileSkeleton from '@/components/caseFile/caseFileSkeleton';
import CaseFileTabs from '@/components/caseFile/caseFileTabs';
import SectionScrollView from '@/components/caseFile/sectionScrollView';
import ErrorState from '@/components/errorState';
import AccountGate from '@/components/gate/accountGate';
import { useCaseFile } from '@/hooks/caseFile/useCaseFile';
import { useCase } from '@/hooks/useCases';
import { useHasFullAccess } from '@/hooks/useHasFullAccess';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useWeeklyUnlock } from '@/hooks/useWeeklyUnlock';

/** The case file in all its states. It fills its parent and reads neither the route nor the window. */
export default function CaseFileBody({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const caseQuery = useCase(caseId);
  const fileQuery = useCaseFile(caseId);
  const hasFullAccess = useHasFullAccess(fileQuery.data?.access);
  const isUnlockedThisWeek = useWeeklyUnlock()?.caseId === caseId;
  const { data: caseDetail } = caseQuery;
  const { data: caseFile } = fileQuery;

  function refetchQueries() {
    void caseQuery.refetch();
    void fileQuery.refetch();
  }

  if (isCaseNotFoundError(caseQuery.error)) return <CaseNotFound />;
  if (!isSignedIn) {
    return (
      <SectionScrollView isCentered>
        <AccountGate title={t('caseFile.guest.title')} message={t('caseFile.guest.message')} />
      </SectionScrollView>
    );
  }

  const errorState = <ErrorState onRetry={refetchQueries} />;
  if (!caseDetail || !caseFile) {
    return caseQuery.error || fileQuery.error ? errorState : <CaseFileSkeleton />;
  }

  // The unlock succeeded, but the request for the sections that it opened failed.
  const isFileOutdated = isUnlockedThisWeek && !hasFullAccess && fileQuery.isError;
  return (
    <CaseFileTabs
      renderSection={(section) =>
        isFileOutdated && section !== 'evidence' ? (
          errorState
        ) : (
          <CaseFileSection
            section={section}
            caseDetail={caseDetail}
            caseFile={caseFile}
            hasFullAccess={hasFullAccess}
          />
        )
      }
    />
  );
}
