import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import AccountGate from '@/components/gate/accountGate';
import Sheet from '@/components/sheet';
import { useAccountGateActions, useIsAccountGateOpen } from '@/providers/accountGate';

/** The sheet that `useRequireAccount` opens. It is mounted once, above the navigator. */
export default function AccountGateSheet() {
  const { t } = useTranslation();
  const isOpen = useIsAccountGateOpen();
  const { closeSheet, settlePendingAction } = useAccountGateActions();

  function dismissGate() {
    closeSheet();
    settlePendingAction();
  }

  // Other sheets close when their screen loses focus, and this one belongs to no screen.
  const pathname = usePathname();
  const handleNavigation = useEffectEvent(() => {
    if (isOpen) dismissGate();
  });
  useEffect(() => handleNavigation(), [pathname]);

  return (
    <Sheet isOpen={isOpen} onClose={dismissGate} label={t('gate.action.title')}>
      <AccountGate
        title={t('gate.action.title')}
        message={t('gate.action.message')}
        onOpenSignIn={closeSheet}
      />
    </Sheet>
  );
}
