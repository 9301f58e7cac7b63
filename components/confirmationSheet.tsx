import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import Icon from '@/components/icon';
import Sheet from '@/components/sheet';
import Text from '@/components/text';
import type { ColorName } from '@/lib/colors';

export default function ConfirmationSheet({
  isOpen,
  icon,
  iconColor = 'accent',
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
      <View className="items-center gap-2 pb-5">
        <Icon icon={icon} size={34} color={iconColor} />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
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
