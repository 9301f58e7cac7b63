import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createNonce, verifyPlatformCredential } from '@/api/auth';
import { hasErrorCode, ServerUnreachableError } from '@/api/errors';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { useServices } from '@/providers/services';
import { startSession } from '@/store/session';
import type { IdentityProvider } from '@/types/api';

const PROVIDER_NAMES: Record<IdentityProvider, string> = { apple: 'Apple', google: 'Google' };

function getErrorKey(error: unknown) {
  if (error instanceof ServerUnreachableError) return 'signIn.errors.unreachable';
  if (hasErrorCode(error, 'rate_limited')) return 'signIn.errors.tooManyAttempts';
  if (hasErrorCode(error, 'provider_not_configured', 'provider_unavailable')) {
    return 'signIn.errors.providerUnavailable';
  }
  return 'signIn.errors.providerFailed';
}

/** The mutation's result is false if the reader canceled in the provider's interface. */
export function usePlatformSignIn() {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const { platformSignIn } = useServices();

  return useMutation({
    mutationFn: async (provider: IdentityProvider): Promise<boolean> => {
      const requestCredential = platformSignIn[provider];
      if (!requestCredential) throw new Error(`Provider ${provider} is not configured.`);

      const { nonce, nonceHash } = await createNonce(dataLayer.api);
      const credential = await requestCredential(nonceHash);
      if (!credential) return false;

      const request = { provider, nonce, ...credential };
      await startSession(dataLayer, await verifyPlatformCredential(dataLayer.api, request));
      return true;
    },
    onError: (error, provider) =>
      showToast(t(getErrorKey(error), { provider: PROVIDER_NAMES[provider] }), 'danger'),
  });
}
