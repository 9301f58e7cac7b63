import { isCaseNotFoundError } from '@/api/errors';
import CaseNotFound from '@/components/case/caseNotFound';
import ErrorState from '@/components/errorState';

export default function CaseLoadError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  return isCaseNotFoundError(error) ? <CaseNotFound /> : <ErrorState onRetry={onRetry} />;
}
