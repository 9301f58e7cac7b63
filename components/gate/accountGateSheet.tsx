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
