import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import NoCasesState from '@/components/case/noCasesState';
import EmptyState from '@/components/emptyState';
import IconButton from '@/components/iconButton';
import CaseGrid from '@/components/library/caseGrid';
import CaseGridSkeleton from '@/components/library/caseGridSkeleton';
import SearchHeader from '@/components/library/searchHeader';
import UnlockStrip from '@/components/library/unlockStrip';
import Screen from '@/components/screen';
import TabTitleBar from '@/components/tabs/tabTitleBar';
import { useCases, useRefreshCases } from '@/hooks/useCases';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { useLibrarySearch } from '@/hooks/useLibrarySearch';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { filterByTitle } from '@/lib/search';

export default function LibraryScreen() {
  const { t } = useTranslation();
  const { data, isPending, refetch } = useCases();
  const { isScrolled, scrollProps } = useHeaderTint();
  const refreshProps = usePullToRefresh(useRefreshCases());
  const { query, setQuery, closeSearch } = useLibrarySearch();

  const cases = data?.items ?? [];

  return (
    <Screen>
      {query === null ? (
        <TabTitleBar
          title={t('common.tabs.library')}
          isScrolled={isScrolled}
          actions={
            <IconButton icon={Search} label={t('library.search')} onPress={() => setQuery('')} />
          }
        />
      ) : (
        <SearchHeader
          query={query}
          onChangeQuery={setQuery}
          onClose={closeSearch}
          isScrolled={isScrolled}
        />
      )}
      {isPending && <CaseGridSkeleton />}
      {!isPending && cases.length === 0 && <NoCasesState onRetry={refetch} />}
      {cases.length > 0 && (
        <CaseGrid
          {...scrollProps}
          cases={filterByTitle(cases, query ?? '')}
          refreshControl={<RefreshControl {...refreshProps} />}
          ListHeaderComponent={query === null ? <UnlockStrip /> : null}
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title={t('library.noMatches.title')}
              message={t('library.noMatches.message', { query })}
            />
          }
        />
      )}
    </Screen>
  );
}
