import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, ServerUnreachableError } from '@/api/errors';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { deleteAccount } from '@/store/session';

function getErrorKey(error: unknown) {
  if (error instanceof ServerUnreachableError) return 'account.delete.errors.unreachable';
  if (hasErrorCode(error, 'session_expired')) return 'account.delete.errors.sessionExpired';
  return 'account.delete.errors.unexpected';
}

/** Reports the outcome as a toast, which outlives the Account screen. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  return useMutation({
    mutationFn: () => deleteAccount(dataLayer),
    onSuccess: () => showToast(t('account.delete.done')),
    onError: (error) => showToast(t(getErrorKey(error)), 'danger'),
  });
}
