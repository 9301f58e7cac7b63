import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, ServerUnreachableError } from '@/api/errors';
import { createProfileQuery } from '@/api/profile';
import { unlockCase } from '@/api/unlocks';
import { useProfile } from '@/hooks/useProfile';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import type { CaseSummary } from '@/types/api';

/** Spends the weekly unlock and reports the outcome. It is pending until the content has reloaded. */
export function useUnlockCase({ id, title }: Pick<CaseSummary, 'id' | 'title'>) {
  const { t } = useTranslation();
  const { api, queryCache } = useDataLayer();
  const { data: profile } = useProfile();

  return useMutation({
    mutationFn: () => unlockCase(api, id),
    onSuccess: async (weeklyUnlock) => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      showToast(t('unlock.done', { title }));
      if (profile && weeklyUnlock) {
        // The unlock must show as used even if the refetch below fails.
        const { queryKey } = createProfileQuery(api, profile.id);
        await queryCache.saveQueryData(queryKey, { ...profile, weeklyUnlock });
      }
      await queryCache.refreshQueries();
    },
    onError: async (error) => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      if (hasErrorCode(error, 'weekly_unlock_used')) {
        showToast(t('unlock.used'), 'danger');
        await queryCache.refreshQueries();
      } else {
        const isOffline = error instanceof ServerUnreachableError;
        showToast(t(isOffline ? 'unlock.offline' : 'unlock.failed'), 'danger');
      }
    },
  });
}
