import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, Pressable, Text } from 'react-native';
import ProviderLogo from '@/components/signIn/providerLogo';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import type { IdentityProvider } from '@/types/api';

const BUTTON_HEIGHT = 52;
const CORNER_RADIUS = 14;
const LABEL_COLORS: Record<IdentityProvider, string> = { apple: '#000000', google: '#1F1F1F' };

/** Follows the brands' guidelines instead of the app's theme: white, with a system font. */
export default function ProviderButton({
  provider,
  isBusy,
  onPress,
}: {
  provider: IdentityProvider;
  isBusy: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const label = t(`signIn.continueWith.${provider}`);
  const color = LABEL_COLORS[provider];

  // The system's button has no busy state.
  if (provider === 'apple' && Platform.OS === 'ios' && !isBusy) {
    return (
      <AppleAuthenticationButton
        aria-label={label}
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle.WHITE}
        cornerRadius={CORNER_RADIUS}
        style={{ height: BUTTON_HEIGHT }}
        onPress={onPress}
      />
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      className="flex-row items-center justify-center gap-3 bg-white px-4 py-2 active:opacity-70"
      style={{ minHeight: BUTTON_HEIGHT, borderRadius: CORNER_RADIUS }}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <ProviderLogo provider={provider} />
      )}
      <Text
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="shrink text-center"
        style={{ color, fontSize: 17, fontWeight: '500' }}>
        {label}
      </Text>
    </Pressable>
  );
}
