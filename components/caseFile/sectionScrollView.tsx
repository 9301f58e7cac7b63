import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageColumn from '@/components/reader/pageColumn';
import { getWritingDirection, type Language } from '@/lib/languages';
import { GUTTER } from '@/lib/layout';

export default function SectionScrollView({
  ref,
  language,
  isCentered = false,
  children,
}: {
  ref?: Ref<ScrollView>;
  /** The language of the content, which sets the direction of the layout. */
  language?: Language;
  isCentered?: boolean;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      focusable
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: isCentered ? 'center' : 'flex-start',
        paddingTop: GUTTER,
        paddingBottom: insets.bottom + 2 * GUTTER,
      }}>
      <PageColumn
        className="gap-3"
        style={language && { direction: getWritingDirection(language) }}>
        {children}
      </PageColumn>
    </ScrollView>
  );
}
