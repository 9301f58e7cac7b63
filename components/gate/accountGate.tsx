import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import GateLayout from '@/components/gate/gateLayout';
import { useIsSessionExpired } from '@/hooks/useSession';

/**
 * Asks a guest to create an account, and a reader whose session has expired to sign in again. The
 * default text is for a locked chapter.
 */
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
  const isSessionExpired = useIsSessionExpired();

  function openSignIn() {
    onOpenSignIn?.();
    router.navigate('/sign-in');
  }

  if (isSessionExpired) {
    return (
      <GateLayout title={t('gate.expired.title')} message={t('gate.expired.message')}>
        <Button label={t('gate.expired.signIn')} onPress={openSignIn} />
      </GateLayout>
    );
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
