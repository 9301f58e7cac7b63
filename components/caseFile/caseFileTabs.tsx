import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { TabBar, TabView, type TabBarItemProps } from 'react-native-tab-view';
import Text from '@/components/text';
import { useWritingDirection } from '@/hooks/useLanguage';
import { colors } from '@/lib/colors';
import { CONTENT_COLUMN_STYLE, MAX_CONTENT_WIDTH } from '@/lib/layout';
import { MAX_BAR_FONT_SCALE } from '@/lib/readerLayout';
import { TAB_ROLE } from '@/lib/tabRoles';

const CASE_FILE_SECTIONS = ['evidence', 'timeline', 'map', 'theories'] as const;

export type Section = (typeof CASE_FILE_SECTIONS)[number];
type SectionRoute = { key: Section; title: string };

/** The library's tab has the fixed role `tab`, which VoiceOver does not announce. */
function renderTab({
  route,
  navigationState,
  style,
  onLayout,
  onPress,
}: TabBarItemProps<SectionRoute>) {
  const isSelected = navigationState.routes[navigationState.index]?.key === route.key;
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={route.title}
      aria-selected={isSelected}
      onLayout={onLayout}
      onPress={onPress}
      className="min-h-12 items-center justify-center py-2.5 active:opacity-60"
      style={style}>
      <Text
        variant="bodyStrong"
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {route.title}
      </Text>
    </Pressable>
  );
}

export default function CaseFileTabs({
  renderSection,
}: {
  renderSection: (section: Section) => ReactNode;
}) {
  const { t } = useTranslation();
  const direction = useWritingDirection();
  const [index, setIndex] = useState(0);
  const routes = CASE_FILE_SECTIONS.map((key) => ({ key, title: t(`caseFile.tabs.${key}`) }));

  return (
    <TabView
      lazy
      direction={direction}
      navigationState={{ index, routes }}
      onIndexChange={setIndex}
      renderScene={({ route }) => renderSection(route.key)}
      renderTabBar={(tabBarProps) => (
        <TabBar
          {...tabBarProps}
          direction={direction}
          // The tabs share the width, and scroll when long labels or large text exceed it.
          scrollEnabled
          tabStyle={{
            width: 'auto',
            minWidth: Math.floor(
              Math.min(tabBarProps.layout.width, MAX_CONTENT_WIDTH) / routes.length
            ),
            paddingHorizontal: 6,
          }}
          renderTabBarItem={renderTab}
          indicatorStyle={{ backgroundColor: colors.accent }}
          style={{
            ...CONTENT_COLUMN_STYLE,
            backgroundColor: 'transparent',
            borderBottomColor: colors.border,
            borderBottomWidth: 1,
            elevation: 0,
          }}
        />
      )}
    />
  );
}
