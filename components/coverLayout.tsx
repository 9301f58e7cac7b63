import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import BackdropFade from '@/components/backdropFade';
import CoverImage from '@/components/case/coverImage';
import CoverColumns from '@/components/coverColumns';
import Screen from '@/components/screen';
import { useCases } from '@/hooks/useCases';
import { useIsLandscapeTablet, useIsTallTablet } from '@/hooks/useIsTablet';
import { useRevealFocusedField } from '@/hooks/useRevealFocusedField';
import { mergeClassNames } from '@/lib/classNames';
import { GUTTER } from '@/lib/layout';

/** The height of `navigationButton` with its margins. */
const NAVIGATION_HEIGHT = 60;

/**
 * A cover above `children`, in the height that they and the keyboard leave. On a tablet in
 * landscape, it is beside them.
 */
export default function CoverLayout({
  coverUrl,
  navigationButton,
  children,
}: {
  /** Defaults to the newest case's cover. */
  coverUrl?: string;
  navigationButton: ReactNode;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { scrollRef, contentRef, revealFocusedField } = useRevealFocusedField(
    insets.top + NAVIGATION_HEIGHT
  );
  const [screenHeight, setScreenHeight] = useState(frame.height);
  const newestCoverUrl = useCases().data?.items[0]?.cover.imageUrl;
  const imageUrl = coverUrl ?? newestCoverUrl;
  const isCoverBeside = useIsLandscapeTablet();
  const isCoverFullWidth = useIsTallTablet();

  return (
    <Screen>
      <CoverColumns coverUrl={isCoverBeside ? imageUrl : undefined}>
        <KeyboardAvoidingView
          behavior="padding"
          // The offline strip moves the screen down, which the view cannot measure by itself.
          keyboardVerticalOffset={frame.height - screenHeight}
          onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
          style={{ flex: 1 }}>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            onLayout={revealFocusedField}
            onContentSizeChange={revealFocusedField}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + GUTTER }}>
            <View ref={contentRef} className="grow items-center justify-center">
              {isCoverBeside ? (
                <View style={{ height: insets.top + GUTTER }} />
              ) : (
                <View
                  className={mergeClassNames(
                    'w-full',
                    !isCoverFullWidth && 'max-w-lg',
                    !!imageUrl && 'grow'
                  )}
                  style={{ minHeight: insets.top + 96 }}>
                  {!!imageUrl && <CoverImage url={imageUrl} />}
                  <BackdropFade start={0.45} />
                </View>
              )}
              <View
                className={mergeClassNames('w-full max-w-lg px-gutter', !isCoverBeside && '-mt-6')}>
                {children}
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </CoverColumns>
      <View
        className="absolute start-2.5 rounded-full bg-background/80"
        // An absolute position ignores the padding with which `Screen` clears the side insets.
        style={{ top: insets.top + 8, marginStart: Math.max(insets.left, insets.right) }}>
        {navigationButton}
      </View>
    </Screen>
  );
}
