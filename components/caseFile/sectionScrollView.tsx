import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageColumn from '@/components/reader/pageColumn';
import { GUTTER } from '@/lib/layout';

export default function SectionScrollView({
  ref,
  isCentered = false,
  children,
}: {
  ref?: Ref<ScrollView>;
  isCentered?: boolean;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: isCentered ? 'center' : 'flex-start',
        paddingTop: GUTTER,
        paddingBottom: insets.bottom + 2 * GUTTER,
      }}>
      <PageColumn className="gap-3">{children}</PageColumn>
    </ScrollView>
  );
}
