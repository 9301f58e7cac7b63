import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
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
import { useDownloadRemoval } from '@/hooks/useDownloadRemoval';
import { useDownloads } from '@/hooks/useDownloads';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { CONTENT_COLUMN_STYLE } from '@/lib/layout';
import { openLibrary } from '@/lib/navigation';
import { MAX_BAR_FONT_SCALE } from '@/lib/readerLayout';

const BOTTOM_PADDING = 16;

export default function DownloadsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useHeaderTint();
  const { cases, totalBytes } = useDownloads();
  const { askToRemoveCase, askToRemoveAll, sheetProps } = useDownloadRemoval(totalBytes);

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
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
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
            ...CONTENT_COLUMN_STYLE,
            paddingBottom: insets.bottom + BOTTOM_PADDING,
          }}
        />
      ) : (
        <EmptyState
          icon={Download}
          title={t('downloads.empty.title')}
          message={t('downloads.explanation')}>
          <Button label={t('downloads.empty.action')} onPress={openLibrary} />
        </EmptyState>
      )}
      <ConfirmationSheet {...sheetProps} icon={Trash} />
    </Screen>
  );
}
