import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import IconHeading from '@/components/iconHeading';
import Sheet from '@/components/sheet';
import type { ColorName } from '@/lib/colors';

export default function ConfirmationSheet({
  isOpen,
  icon,
  iconColor,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onClose,
}: {
  isOpen: boolean;
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <View className="pb-5">
        <IconHeading icon={icon} iconColor={iconColor} title={title} message={message} />
      </View>
      <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="plain"
        className="mt-1"
        onPress={onClose}
      />
    </Sheet>
  );
}
