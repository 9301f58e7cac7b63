import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { useAppSelector } from '@/store/hooks';
import { selectSavedCaseIds } from '@/store/shelf';
import { enqueueWrite } from '@/store/writes/enqueueWrite';
import type { ReaderAction } from '@/types/reader';

/** Saves the case to the Shelf, or removes it. A guest's save completes after the sign-in. */
export function useSaveAction(caseId: string): ReaderAction {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const requireAccount = useRequireAccount();
  const isSaved = useAppSelector((state) => selectSavedCaseIds(state).includes(caseId));

  function toggleSaved() {
    enqueueWrite(dataLayer, 'shelf', { caseId, isDeleted: isSaved });
    showToast(t(isSaved ? 'shelf.toasts.removed' : 'shelf.toasts.saved'));
  }

  return {
    icon: Bookmark,
    label: t(isSaved ? 'shelf.saved' : 'shelf.save'),
    isFilled: isSaved,
    color: isSaved ? 'accent' : undefined,
    onPress: () => requireAccount(toggleSaved),
  };
}
