import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestEmailCode, verifyEmailCode } from '@/api/auth';
import { ApiError, ServerUnreachableError } from '@/api/errors';
import { useLanguage } from '@/hooks/useLanguage';
import { showToast } from '@/lib/toast';
import { useApi, useDataLayer } from '@/providers/data';
import { startSession } from '@/store/session';
import type { ErrorCode } from '@/types/api';

/** Errors that are shown beside the field. Any other error is shown as a toast. */
const FIELD_ERROR_KEYS = {
  invalid_request: 'signIn.errors.invalidEmail',
  rate_limited: 'signIn.errors.rateLimited',
  invalid_code: 'signIn.errors.invalidCode',
  code_expired: 'signIn.errors.codeExpired',
} as const satisfies Partial<Record<ErrorCode, string>>;

export function isFieldError(
  error: unknown
): error is ApiError & { code: keyof typeof FIELD_ERROR_KEYS } {
  return error instanceof ApiError && error.code in FIELD_ERROR_KEYS;
}

function useSignInMutation<Variables>(mutationFn: (variables: Variables) => Promise<void>) {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn,
    onError: (error) => {
      if (isFieldError(error)) return;
      const cause = error instanceof ServerUnreachableError ? 'unreachable' : 'unexpected';
      showToast(t(`signIn.errors.${cause}`), 'danger');
    },
  });
  const { error } = mutation;
  return { ...mutation, fieldError: isFieldError(error) ? t(FIELD_ERROR_KEYS[error.code]) : null };
}

export function useRequestEmailCode() {
  const api = useApi();
  const language = useLanguage();
  return useSignInMutation((email: string) => requestEmailCode(api, email, language));
}

export function useVerifyEmailCode(email: string) {
  const dataLayer = useDataLayer();
  return useSignInMutation(async (code: string) =>
    startSession(dataLayer, await verifyEmailCode(dataLayer.api, email, code))
  );
}
