import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import StrokeDrawing from '@/components/reader/strokeDrawing';
import { useTraceAnimation } from '@/hooks/reader/useTraceAnimation';
import { useMediaUri, useStrokeData } from '@/hooks/useMedia';
import type { Illustration } from '@/types/api';

const MAX_WINDOW_HEIGHT_RATIO = 0.62;

/**
 * Traces an illustration when it first comes into view, then shows its raster image, which is far
 * cheaper to draw than the paths. Its size is known before anything loads, so text never shifts.
 */
export default function TracedIllustration({
  illustration,
  maxHeight,
  isInView,
}: {
  illustration: Illustration;
  /** Defaults to a share of the window's height. */
  maxHeight?: number;
  isInView: DerivedValue<boolean>;
}) {
  const imageUri = useMediaUri(illustration.imageUrl);
  const { data: strokeData, isError } = useStrokeData(illustration.strokesUrl);
  const { traceProgress, isComplete } = useTraceAnimation(!!strokeData, isInView);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const isImageShown = strokeData ? isComplete && isImageLoaded : isComplete || isError;
  const aspectRatio = illustration.width / illustration.height;
  const windowHeight = useWindowDimensions().height;
  const maxWidth = (maxHeight ?? windowHeight * MAX_WINDOW_HEIGHT_RATIO) * aspectRatio;

  return (
    <View className="w-full self-center" style={{ maxWidth }}>
      <View accessible role="img" aria-label={illustration.alt} style={{ aspectRatio }}>
        <Image
          testID="illustration-image"
          source={imageUri}
          accessibilityLabel=""
          contentFit="contain"
          onLoad={() => setIsImageLoaded(true)}
          style={[StyleSheet.absoluteFill, { opacity: isImageShown ? 1 : 0 }]}
        />
        {strokeData && !isImageShown && (
          <StrokeDrawing strokeData={strokeData} traceProgress={traceProgress} />
        )}
      </View>
    </View>
  );
}
