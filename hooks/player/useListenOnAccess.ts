import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useHasFullAccess } from '@/hooks/useHasFullAccess';
import { useWeeklyUnlock } from '@/hooks/useWeeklyUnlock';
import type { ChapterPosition } from '@/lib/readingPosition';
import { showToast } from '@/lib/toast';
import { usePlaybackController } from '@/providers/playback';
import type { CaseDetail } from '@/types/api';

/**
 * Replaces the Paywall with the Player, playing from `position`, once the account has full access
 * to the case. Does nothing if `position` is null.
 */
export function useListenOnAccess(
  caseDetail: CaseDetail | undefined,
  position: ChapterPosition | null
): void {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const unlockedCaseId = useWeeklyUnlock()?.caseId;
  const hasFullAccess = useHasFullAccess(caseDetail?.access);
  // The profile records a purchase or an unlock before the case is refetched.
  const canListen =
    !!caseDetail && (hasFullAccess || isPremium || unlockedCaseId === caseDetail.id);

  const startListening = useEffectEvent(() => {
    if (!caseDetail || !position) return;
    if (isPremium) showToast(t('premium.confirmed'));
    controller.openCase(caseDetail, position);
    router.replace('/player');
  });
  useEffect(() => {
    if (isFocused && canListen) startListening();
  }, [isFocused, canListen]);
}
