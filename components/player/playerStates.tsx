import { useMutation } from '@tanstack/react-query';
import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import EmptyState from '@/components/emptyState';
import { useReadHere } from '@/hooks/player/useReadHere';
import { openLibrary, openPaywall } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { usePlaybackController } from '@/providers/playback';
import type { Playback } from '@/store/playbackSlice';

export function IdleState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Headphones} title={t('player.idle.title')} message={t('player.idle.message')}>
      <Button label={t('player.idle.action')} onPress={openLibrary} />
    </EmptyState>
  );
}

/** Resumes playback when a purchase or an unlock opens the case. */
function PaywallButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  useEffect(() => () => controller.setPlayOnAccess(false), [controller]);

  function openCasePaywall() {
    controller.setPlayOnAccess(true);
    openPaywall(caseId);
  }

  return <Button label={t('player.locked.action')} onPress={openCasePaywall} />;
}

function EnglishButton() {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: usePlaybackController().switchToEnglish,
    onError: () => showToast(t('player.failed'), 'danger'),
  });
  return (
    <Button label={t('player.notInLanguage.action')} isBusy={isPending} onPress={() => mutate()} />
  );
}

const ICONS = { locked: Lock, notInLanguage: Languages, noAudio: HeadphoneOff };

export function UnavailableState({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const readHere = useReadHere(playback);
  const { status, caseDetail } = playback;
  const reason = status === 'locked' || status === 'notInLanguage' ? status : 'noAudio';
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`player.${reason}.title`)}
      message={t(`player.${reason}.message`, { title: caseDetail.title })}>
      {reason === 'locked' && <PaywallButton caseId={caseDetail.id} />}
      {reason === 'notInLanguage' && <EnglishButton />}
      <Button
        label={t('player.keepReading')}
        variant={reason === 'noAudio' ? 'outline' : 'plain'}
        onPress={readHere}
      />
    </EmptyState>
  );
}
