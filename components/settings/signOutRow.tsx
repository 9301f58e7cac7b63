import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmationSheet from '@/components/confirmationSheet';
import SettingsRow from '@/components/settings/settingsRow';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useIsSessionExpired, useSignOut, useUnsentWriteCount } from '@/hooks/useSession';

/** Shown whenever an account's data is on the device, also after its session expired. */
export default function SignOutRow() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isSessionExpired = useIsSessionExpired();
  const unsentWriteCount = useUnsentWriteCount();
  const signOut = useSignOut();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmSignOut() {
    setIsSheetOpen(false);
    void signOut();
  }

  const question =
    unsentWriteCount > 0
      ? {
          icon: CloudOff,
          title: t('settings.signOut.unsentTitle'),
          message: t('settings.signOut.unsentMessage', { count: unsentWriteCount }),
          confirmLabel: t('settings.signOut.unsentConfirm'),
        }
      : {
          icon: LogOut,
          title: t('settings.signOut.title'),
          message: t('settings.signOut.message'),
          confirmLabel: t('settings.signOut.label'),
        };

  return (
    <>
      {(isSignedIn || isSessionExpired) && (
        <SettingsRow
          icon={LogOut}
          isIconDirectional
          label={t('settings.signOut.label')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmationSheet
        {...question}
        isOpen={isSheetOpen}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={confirmSignOut}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
