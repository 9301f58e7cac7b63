import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import ConfirmationSheet from '@/components/confirmationSheet';
import NextUnlockCard from '@/components/gate/nextUnlockCard';
import Text from '@/components/text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUnlockCase } from '@/hooks/useUnlockCase';
import { useWeeklyUnlock } from '@/hooks/useWeeklyUnlock';
import type { CaseSummary } from '@/types/api';

/** The button that spends the weekly unlock on a locked case, or the countdown to the next one. */
export default function WeeklyUnlockOffer({
  caseSummary,
  variant = 'primary',
}: {
  caseSummary: Pick<CaseSummary, 'id' | 'title'>;
  variant?: 'primary' | 'outline';
}) {
  const { t } = useTranslation();
  const weeklyUnlock = useWeeklyUnlock();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useUnlockCase(caseSummary);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = () => setIsConfirming(false);

  if (weeklyUnlock && !weeklyUnlock.isAvailable && !isPending) {
    return <NextUnlockCard nextAvailableAt={weeklyUnlock.nextAvailableAt} />;
  }

  return (
    <View className="gap-2">
      {/* Enabled while offline: that state also follows a lost response, which needs a retry. */}
      <Button
        label={t('unlock.use')}
        variant={variant}
        icon={KeyRound}
        isBusy={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <Text variant="caption" color={isOffline ? 'note' : 'textMuted'} className="text-center">
        {t(isOffline ? 'unlock.offline' : 'unlock.available')}
      </Text>
      <ConfirmationSheet
        isOpen={isConfirming}
        icon={KeyRound}
        iconColor="note"
        title={t('unlock.confirm.title', { title: caseSummary.title })}
        message={t('unlock.confirm.message')}
        confirmLabel={t('unlock.use')}
        cancelLabel={t('common.notNow')}
        isBusy={isPending}
        onConfirm={() => mutate(undefined, { onSettled: closeConfirmation })}
        onClose={closeConfirmation}
      />
    </View>
  );
}
