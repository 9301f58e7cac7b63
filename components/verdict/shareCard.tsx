import { Image } from 'expo-image';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View, type TextStyle } from 'react-native';
import BackdropFade from '@/components/backdropFade';
import Text from '@/components/text';
import { useMediaUri } from '@/hooks/useMedia';
import { colors } from '@/lib/colors';
import type { CaseDetail } from '@/types/api';

/** In pixels, as are all lengths in this file. */
export const SHARE_CARD_SIZE = { width: 1080, height: 1350 };
const MIN_ILLUSTRATION_HEIGHT = 1080;
const LONG_LABEL_LENGTH = 60;

/** Lays the card out at one device pixel per image pixel, so that no capture is resampled. */
function convertToPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

function createTextStyle(fontSize: number): TextStyle {
  return {
    fontSize: convertToPoints(fontSize),
    // A fractional height leaves a row of the illustration visible below its fade.
    lineHeight: convertToPoints(Math.round(fontSize * 1.4)),
    textAlign: 'center',
  };
}

/** The image that a reader shares. It ignores the system's text size. */
export default function ShareCard({
  ref,
  caseDetail,
  optionLabel,
  onIllustrationDisplay,
  onIllustrationError,
}: {
  ref: Ref<View>;
  caseDetail: CaseDetail;
  optionLabel: string;
  onIllustrationDisplay: () => void;
  onIllustrationError: () => void;
}) {
  const { t } = useTranslation();
  const { coverIllustration: illustration, title, language } = caseDetail;
  const illustrationUri = useMediaUri(illustration.imageUrl);
  const fullHeight = (SHARE_CARD_SIZE.width * illustration.height) / illustration.width;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={{
        width: convertToPoints(SHARE_CARD_SIZE.width),
        height: convertToPoints(SHARE_CARD_SIZE.height),
        overflow: 'hidden',
        backgroundColor: colors.background,
      }}>
      <View className="flex-1 overflow-hidden">
        <Image
          testID="share-card-illustration"
          source={illustrationUri}
          contentFit="cover"
          onDisplay={onIllustrationDisplay}
          onError={onIllustrationError}
          style={{
            position: 'absolute',
            width: '100%',
            height: convertToPoints(Math.max(fullHeight, MIN_ILLUSTRATION_HEIGHT)),
          }}
        />
        <BackdropFade start={0.7} end={0.99} />
      </View>
      <View
        style={{
          gap: convertToPoints(18),
          paddingHorizontal: convertToPoints(80),
          paddingBottom: convertToPoints(64),
        }}>
        <Text variant="overline" allowFontScaling={false} style={createTextStyle(32)}>
          {t('verdict.card.overline', { title })}
        </Text>
        <Text
          variant="title"
          language={language}
          allowFontScaling={false}
          style={createTextStyle(optionLabel.length > LONG_LABEL_LENGTH ? 52 : 66)}>
          {optionLabel}
        </Text>
        <Text variant="caption" allowFontScaling={false} style={createTextStyle(32)}>
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}
