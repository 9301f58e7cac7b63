import { Redirect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LegalLinks from '@/components/about/legalLinks';
import CoverLayout from '@/components/coverLayout';
import IconButton from '@/components/iconButton';
import CodeForm from '@/components/signIn/codeForm';
import EmailForm from '@/components/signIn/emailForm';
import PlatformSignInOptions from '@/components/signIn/platformSignInOptions';
import SignInIntro from '@/components/signIn/signInIntro';
import { useScreenBack } from '@/hooks/useHardwareBack';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { navigateBack } from '@/lib/navigation';
import { useAccountGateActions } from '@/providers/accountGate';

export default function SignInScreen() {
  const { t } = useTranslation();
  const [wasSignedInAtMount] = useState(useIsSignedIn());
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');
  const { settlePendingAction } = useAccountGateActions();

  const showEmailStep = () => setStep('email');
  useScreenBack(step === 'code', showEmailStep);
  // At unmount, so that an action that navigates starts from the screen beneath this one.
  useEffect(() => settlePendingAction, [settlePendingAction]);

  function showCodeStep(address: string) {
    setEmail(address);
    setStep('code');
  }

  if (wasSignedInAtMount) return <Redirect href="/" />;

  if (step === 'code') {
    const backLabel = t('signIn.changeEmail');
    return (
      <CoverLayout
        navigationButton={
          <IconButton icon={ArrowLeft} isDirectional label={backLabel} onPress={showEmailStep} />
        }>
        <CodeForm email={email} onSignedIn={navigateBack} />
      </CoverLayout>
    );
  }

  return (
    <CoverLayout
      navigationButton={<IconButton icon={X} label={t('common.close')} onPress={navigateBack} />}>
      <SignInIntro />
      <PlatformSignInOptions onSignedIn={navigateBack} />
      <EmailForm initialEmail={email} onCodeSent={showCodeStep} />
      <View className="-mb-3">
        <LegalLinks />
      </View>
    </CoverLayout>
  );
}
