import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { createCaseQuery } from '@/api/cases';
import { useGetServerTime } from '@/hooks/useGetServerTime';
import { useProfile } from '@/hooks/useProfile';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { hasFullAccessAt } from '@/lib/access';
import { openListenPaywall, openPlayer } from '@/lib/navigation';
import { useDataLayer } from '@/providers/data';
import { usePlaybackController } from '@/providers/playback';
import type { CaseDetail } from '@/types/api';
import type { PositionController, ReaderAction } from '@/types/reader';

/** Starts the audio at the passage on screen. A guest gets the gate, a locked case the Paywall. */
export function useListenAction(
  caseDetail: CaseDetail,
  position: PositionController
): ReaderAction {
  const { t } = useTranslation();
  const { api, store, queryCache } = useDataLayer();
  const controller = usePlaybackController();
  const requireAccount = useRequireAccount();
  const { data: profile } = useProfile();
  const getServerTime = useGetServerTime();

  function startListening() {
    // After a sign-in at the gate, `caseDetail` still holds the guest's access.
    const { queryKey } = createCaseQuery(api, caseDetail.id, store.getState().preferences.language);
    const currentCase = queryCache.queryClient.getQueryData(queryKey) ?? caseDetail;
    const startPosition = { chapterIndex: position.chapterIndex, offset: position.getOffset() };
    const hasAudio = currentCase.audioLanguages.length > 0;
    if (hasAudio && !hasFullAccessAt(currentCase.access, getServerTime(), profile)) {
      openListenPaywall(currentCase.id, startPosition);
      return;
    }
    controller.openCase(currentCase, startPosition);
    openPlayer();
  }

  return {
    icon: Headphones,
    label: t('player.listen'),
    onPress: () => requireAccount(startListening),
  };
}
