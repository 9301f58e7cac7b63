import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';
import Text from '@/components/text';
import type { Checkout } from '@/hooks/premium/useCheckout';

function FooterAction({ label, ...pressableProps }: PressableProps & { label: string }) {
  return (
    <Pressable className="min-h-11 justify-center px-3 active:opacity-60" {...pressableProps}>
      <Text variant="caption" color={pressableProps.disabled ? 'textMuted' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Restore purchases, which needs `checkout`, and the links to the server's legal pages. */
export default function PaywallFooter({ checkout }: { checkout?: Checkout }) {
  const { t } = useTranslation();
  return (
    <View className="-mb-3 flex-row flex-wrap justify-center pt-1">
      {checkout && (
        <FooterAction
          role="button"
          label={t(checkout.runningAction === 'restore' ? 'premium.restoring' : 'premium.restore')}
          disabled={checkout.runningAction !== undefined}
          onPress={checkout.restorePurchases}
        />
      )}
      {/* The two links wrap together. */}
      <View className="max-w-full flex-row flex-wrap justify-center">
        {(['terms', 'privacy'] as const).map((page) => (
          <FooterAction
            key={page}
            role="link"
            label={t(`premium.legal.${page}`)}
            onPress={() => router.navigate(`/${page}`)}
          />
        ))}
      </View>
    </View>
  );
}
