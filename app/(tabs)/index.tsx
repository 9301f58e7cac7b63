import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import NoCasesState from '@/components/case/noCasesState';
import ContinueReadingCard from '@/components/home/continueReadingCard';
import FeaturedCase from '@/components/home/featuredCase';
import HomeColumns from '@/components/home/homeColumns';
import HomeSkeleton from '@/components/home/homeSkeleton';
import NextCaseCard from '@/components/home/nextCaseCard';
import NotificationBell from '@/components/home/notificationBell';
import RecentCases from '@/components/home/recentCases';
import Screen from '@/components/screen';
import TabTitleBar from '@/components/tabs/tabTitleBar';
import { useCases, useRefreshCases } from '@/hooks/useCases';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { useHomeLayout } from '@/hooks/useHomeLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSchedule } from '@/hooks/useSchedule';

const RECENT_CASE_COUNT = 8;

export default function HomeScreen() {
  const { t } = useTranslation();
  const { hasTwoColumns, featuredHeight, gridColumnCount } = useHomeLayout();
  const casesQuery = useCases();
  const { refetch: refetchSchedule } = useSchedule();
  const { isScrolled, scrollProps } = useHeaderTint();
  const refreshCases = useRefreshCases();
  const refresh = () => Promise.all([refreshCases(), refetchSchedule()]);
  const refreshProps = usePullToRefresh(refresh);

  const cases = casesQuery.data?.items ?? [];
  const [featuredCase, ...olderCases] = cases;
  const scrollViewProps = {
    ...scrollProps,
    refreshControl: <RefreshControl {...refreshProps} />,
    showsVerticalScrollIndicator: false,
  };
  const content = (
    <View className="gap-4 pb-6">
      <View className="gap-3 px-gutter">
        {featuredCase && !hasTwoColumns && (
          <FeaturedCase caseSummary={featuredCase} minHeight={featuredHeight} />
        )}
        <NextCaseCard />
        <ContinueReadingCard cases={cases} />
      </View>
      <RecentCases
        cases={olderCases.slice(0, RECENT_CASE_COUNT)}
        gridColumnCount={gridColumnCount}
      />
    </View>
  );

  return (
    <Screen>
      <TabTitleBar
        title={t('common.appName')}
        language="en"
        variant="heading"
        actions={<NotificationBell />}
        isScrolled={isScrolled}
      />
      {casesQuery.isPending && <HomeSkeleton />}
      {!casesQuery.isPending && !featuredCase && <NoCasesState onRetry={refresh} />}
      {featuredCase &&
        (hasTwoColumns ? (
          <HomeColumns featuredCase={featuredCase} {...scrollViewProps}>
            {content}
          </HomeColumns>
        ) : (
          <ScrollView {...scrollViewProps}>{content}</ScrollView>
        ))}
    </Screen>
  );
}
