import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MiniPlayer from '@/components/player/miniPlayer';
import TabButton from '@/components/tabs/tabButton';
import { colors } from '@/lib/colors';
import { TAB_LIST_PROPS } from '@/lib/tabRoles';

const TABS = [
  { name: 'home', href: '/', icon: House },
  { name: 'library', href: '/library', icon: LibraryBig },
  { name: 'shelf', href: '/shelf', icon: Bookmark },
  { name: 'settings', href: '/settings', icon: Settings },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs style={{ flex: 1 }}>
      <TabSlot style={{ flex: 1 }} />
      <MiniPlayer />
      <TabList
        {...TAB_LIST_PROPS}
        testID="tab-bar"
        style={{
          justifyContent: 'center',
          backgroundColor: colors.chrome,
          paddingHorizontal: 8,
          paddingBottom: insets.bottom,
        }}>
        {TABS.map(({ name, href, icon }) => (
          <TabTrigger key={name} name={name} href={href} asChild>
            <TabButton icon={icon} label={t(`common.tabs.${name}`)} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}
