import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, TabView } from 'react-native-tab-view';
import Text from '@/components/text';
import { useWritingDirection } from '@/hooks/useLanguage';
import { colors } from '@/lib/colors';

const CASE_FILE_SECTIONS = ['evidence', 'timeline', 'map', 'theories'] as const;

export type Section = (typeof CASE_FILE_SECTIONS)[number];

function renderLabel({ labelText, focused }: { labelText?: string; focused: boolean }) {
  return (
    <Text variant="bodyStrong" color={focused ? 'text' : 'textMuted'} numberOfLines={1}>
      {labelText}
    </Text>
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
      commonOptions={{ label: renderLabel }}
      renderScene={({ route }) => renderSection(route.key)}
      renderTabBar={(tabBarProps) => (
        <TabBar
          {...tabBarProps}
          direction={direction}
          // The tabs share the width, and scroll when long labels or large text exceed it.
          scrollEnabled
          tabStyle={{
            width: 'auto',
            minWidth: Math.floor(tabBarProps.layout.width / routes.length),
            paddingHorizontal: 6,
          }}
          pressColor={colors.surfaceRaised}
          pressOpacity={0.6}
          indicatorStyle={{ backgroundColor: colors.accent }}
          style={{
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
