import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LabeledDivider from '@/components/labeledDivider';
import ProviderButton from '@/components/signIn/providerButton';
import { usePlatformSignIn } from '@/hooks/signIn/usePlatformSignIn';
import { useServices } from '@/providers/services';
import type { IdentityProvider } from '@/types/api';

const PROVIDERS: IdentityProvider[] = ['apple', 'google'];

/** A button for each provider that this build is configured for, above an "or" divider. */
export default function PlatformSignInOptions({ onSignedIn }: { onSignedIn: () => void }) {
  const { t } = useTranslation();
  const { platformSignIn } = useServices();
  const signIn = usePlatformSignIn();
  const providers = PROVIDERS.filter((provider) => platformSignIn[provider]);

  function startSignIn(provider: IdentityProvider) {
    if (signIn.isPending) return;
    signIn.mutate(provider, {
      onSuccess: (isSignedIn) => {
        if (isSignedIn) onSignedIn();
      },
    });
  }

  if (providers.length === 0) return null;
  return (
    <View className="gap-2.5 pb-1">
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isBusy={signIn.isPending && signIn.variables === provider}
          onPress={() => startSignIn(provider)}
        />
      ))}
      <LabeledDivider label={t('signIn.or')} />
    </View>
  );
}
