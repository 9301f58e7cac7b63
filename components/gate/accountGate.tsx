import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import GateLayout from '@/components/gate/gateLayout';

/** Asks a guest to create an account. The default text is for a locked chapter. */
export default function AccountGate({
  title,
  message,
  onOpenSignIn,
}: {
  title?: string;
  message?: string;
  onOpenSignIn?: () => void;
}) {
  const { t } = useTranslation();

  function openSignIn() {
    onOpenSignIn?.();
    router.push('/sign-in');
  }

  return (
    <GateLayout
      title={title ?? t('gate.chapter.title')}
      message={message ?? t('gate.chapter.message')}>
      <Button label={t('gate.createAccount')} onPress={openSignIn} />
      <Button label={t('gate.signIn')} variant="plain" onPress={openSignIn} />
    </GateLayout>
  );
}
