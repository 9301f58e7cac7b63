import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import Button from '@/components/button';
import ErrorState from '@/components/errorState';
import IconButton from '@/components/iconButton';
import EmptySection from '@/components/shelf/emptySection';
import HighlightRow from '@/components/shelf/highlightRow';
import SavedCaseRow from '@/components/shelf/savedCaseRow';
import SectionTabs from '@/components/shelf/sectionTabs';
import Skeleton from '@/components/skeleton';
import TabTitleBar from '@/components/tabs/tabTitleBar';
import Text from '@/components/text';
import { useShelf, type ShelfEntry, type ShelfSection } from '@/hooks/shelf/useShelf';
import { useShelfRemoval } from '@/hooks/shelf/useShelfRemoval';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { CONTENT_COLUMN_STYLE, GUTTER, MAX_CONTENT_WIDTH } from '@/lib/layout';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

/** Lets the last row scroll clear of the undo bar. */
const LIST_BOTTOM_PADDING = 64;

export default function AccountShelf() {
  const { t } = useTranslation();
  const { entries, status, refreshShelf } = useShelf();
  const { lastRemoval, removeCase, removeHighlight } = useShelfRemoval();
  const refreshProps = usePullToRefresh(refreshShelf);
  const [section, setSection] = useState<ShelfSection>('cases');

  function renderEntry({ item: { caseSummary, highlight } }: { item: ShelfEntry }) {
    return highlight ? (
      <HighlightRow
        highlight={highlight}
        caseSummary={caseSummary}
        onRemove={() => removeHighlight(highlight)}
      />
    ) : (
      <SavedCaseRow caseSummary={caseSummary} onRemove={() => removeCase(caseSummary.id)} />
    );
  }

  function renderEmptyList() {
    if (status === 'loading') {
      return (
        <Skeleton className="gap-3">
          {[0, 1, 2].map((index) => (
            <View key={index} className="h-[132px] rounded-card bg-surface" />
          ))}
        </Skeleton>
      );
    }
    return (
      <View className="-mx-gutter pt-16">
        {status === 'failed' ? (
          <ErrorState onRetry={refreshShelf} />
        ) : (
          <EmptySection section={section} />
        )}
      </View>
    );
  }

  return (
    <>
      <TabTitleBar
        title={t('common.tabs.shelf')}
        maxWidth={MAX_CONTENT_WIDTH}
        actions={
          <IconButton
            icon={RefreshCw}
            size={20}
            label={t('shelf.refresh')}
            isDisabled={refreshProps.refreshing}
            onPress={() => refreshProps.onRefresh?.()}
          />
        }
      />
      <View className="flex-1" style={CONTENT_COLUMN_STYLE}>
        <SectionTabs selectedSection={section} onSelect={setSection} />
        <FlashList
          key={section}
          testID="shelf-list"
          data={entries[section]}
          renderItem={renderEntry}
          keyExtractor={({ caseSummary, highlight }) => (highlight ?? caseSummary).id}
          // A new entry must appear at the top, not above the first visible row.
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: LIST_BOTTOM_PADDING }}
          refreshControl={<RefreshControl {...refreshProps} />}
          ListEmptyComponent={renderEmptyList()}
        />
        {lastRemoval && (
          <View className="absolute inset-x-0 bottom-3 mx-gutter flex-row items-center rounded-card bg-surfaceRaised py-1 pe-1 ps-4">
            <Text className="flex-1" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {lastRemoval.message}
            </Text>
            <Button
              label={t('shelf.undo')}
              variant="link"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              onPress={lastRemoval.undo}
            />
          </View>
        )}
      </View>
    </>
  );
}
