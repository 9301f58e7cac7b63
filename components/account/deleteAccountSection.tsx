import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import ConfirmationSheet from '@/components/confirmationSheet';
import Icon from '@/components/icon';
import ManageSubscriptionButton from '@/components/premium/manageSubscriptionButton';
import Text from '@/components/text';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useProfile } from '@/hooks/useProfile';

export default function DeleteAccountSection() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const subscription = useProfile().data?.subscription;
  const deletion = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <View className="gap-3 px-gutter pt-6">
      <Text role="heading" variant="cardTitle" className="self-start">
        {t('account.delete.heading')}
      </Text>
      <Text color="textMuted" className="self-start">
        {t('account.delete.description')}
      </Text>
      <View className="flex-row gap-3 rounded-card bg-surface p-4">
        <Icon icon={CreditCard} size={20} color="note" />
        <View className="flex-1 items-start">
          <Text variant="caption" color="textBody">
            {t('account.delete.billingNote')}
          </Text>
          {subscription && (
            <ManageSubscriptionButton
              subscription={subscription}
              variant="link"
              className="-mb-2 px-0"
            />
          )}
        </View>
      </View>
      <Button
        label={t('account.delete.label')}
        variant="outline"
        icon={Trash}
        isDisabled={isOffline}
        isBusy={deletion.isPending}
        className="mt-1"
        onPress={() => setIsSheetOpen(true)}
      />
      {isOffline && (
        <View className="flex-row items-center justify-center gap-2">
          <Icon icon={CloudOff} size={16} color="textMuted" />
          <Text variant="caption" className="shrink">
            {t('account.delete.offline')}
          </Text>
        </View>
      )}
      <ConfirmationSheet
        isOpen={isSheetOpen}
        icon={Trash}
        title={t('account.delete.title')}
        message={t('account.delete.message')}
        confirmLabel={t('account.delete.confirm')}
        cancelLabel={t('account.delete.cancel')}
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSettled: closeSheet })}
        onClose={closeSheet}
      />
    </View>
  );
}
