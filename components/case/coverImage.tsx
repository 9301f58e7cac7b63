import { Image, type ImageContentPosition } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '@/hooks/useMedia';
import { ANIMATION_DURATION_MS } from '@/lib/layout';

/** Fills its parent with a cover. It is decorative: the title beside it names the case. */
export default function CoverImage({
  url,
  contentPosition = 'top',
}: {
  url: string;
  contentPosition?: ImageContentPosition;
}) {
  const uri = useMediaUri(url);
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      recyclingKey={url}
      contentFit="cover"
      contentPosition={contentPosition}
      transition={ANIMATION_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
