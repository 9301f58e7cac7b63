import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '@/components/button';
import ConfirmationSheet from '@/components/confirmationSheet';
import DownloadRow from '@/components/downloads/downloadRow';
import UsageSummary from '@/components/downloads/usageSummary';
import EmptyState from '@/components/emptyState';
import Header from '@/components/header';
import Screen from '@/components/screen';
import { useDownloads, useFormatSize, type DownloadedCase } from '@/hooks/useDownloads';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { clearDownloads, selectRequestedCaseIds } from '@/store/downloads/removal';

const BOTTOM_PADDING = 16;

type Removal = { caseIds: string[]; title: string; message: string; confirmLabel: string };

export default function DownloadsScreen() {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const insets = useSafeAreaInsets();
  const formatSize = useFormatSize();
  const { isScrolled, scrollProps } = useHeaderTint();
  const { cases, totalBytes } = useDownloads();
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

  return (
    <Screen>
      <Header
        title={t('downloads.title')}
        isScrolled={isScrolled}
        actions={
          cases.length > 0 && (
            <Button
              label={t('downloads.removeAll.label')}
              variant="plain"
              className="px-3"
              onPress={askToRemoveAll}
            />
          )
        }
      />
      {cases.length > 0 ? (
        <FlatList
          {...scrollProps}
          data={cases}
          keyExtractor={({ caseId }) => caseId}
          renderItem={({ item }) => (
            <DownloadRow download={item} onRemove={(title) => askToRemoveCase(item, title)} />
          )}
          ListHeaderComponent={<UsageSummary caseCount={cases.length} totalBytes={totalBytes} />}
          contentContainerStyle={{
            width: '100%',
            maxWidth: MAX_CONTENT_WIDTH,
            alignSelf: 'center',
            paddingBottom: insets.bottom + BOTTOM_PADDING,
          }}
        />
      ) : (
        <EmptyState
          icon={Download}
          title={t('downloads.empty.title')}
          message={t('downloads.explanation')}>
          <Button
            label={t('downloads.empty.action')}
            onPress={() => router.dismissTo('/library')}
          />
        </EmptyState>
      )}
      <ConfirmationSheet
        {...question}
        icon={Trash}
        isOpen={isSheetOpen}
        onConfirm={confirmRemoval}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
