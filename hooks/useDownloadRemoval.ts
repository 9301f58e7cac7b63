import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatSize, type DownloadedCase } from '@/hooks/useDownloads';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { clearDownloads, selectRequestedCaseIds } from '@/store/downloads/removal';

type Removal = { caseIds: string[]; title: string; message: string; confirmLabel: string };

/** Removes downloads after a confirmation. Pass `sheetProps` to a `ConfirmationSheet`. */
export function useDownloadRemoval(totalBytes: number) {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const formatSize = useFormatSize();
  // Separate from `isSheetOpen`, so that the sheet keeps its text while it closes.
  const [{ caseIds, ...question }, setRemoval] = useState<Removal>({
    caseIds: [],
    title: '',
    message: '',
    confirmLabel: '',
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function askToRemoveCase({ caseId, byteCount }: DownloadedCase, title: string) {
    setRemoval({
      caseIds: [caseId],
      title: t('downloads.removeOne.title', { title }),
      message: t('downloads.removeOne.message', { size: formatSize(byteCount) }),
      confirmLabel: t('downloads.removeOne.confirm'),
    });
    setIsSheetOpen(true);
  }

  function askToRemoveAll() {
    setRemoval({
      caseIds: selectRequestedCaseIds(dataLayer.store.getState()),
      title: t('downloads.removeAll.title'),
      message: t('downloads.removeAll.message', { size: formatSize(totalBytes) }),
      confirmLabel: t('downloads.removeAll.confirm'),
    });
    setIsSheetOpen(true);
  }

  function confirmRemoval() {
    setIsSheetOpen(false);
    clearDownloads(dataLayer, caseIds).catch(() =>
      showToast(t('downloads.removeFailed'), 'danger')
    );
  }

  return {
    askToRemoveCase,
    askToRemoveAll,
    sheetProps: {
      ...question,
      isOpen: isSheetOpen,
      onConfirm: confirmRemoval,
      onClose: () => setIsSheetOpen(false),
    },
  };
}
