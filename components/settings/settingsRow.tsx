import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import SwitchIndicator from '@/components/settings/switchIndicator';
import Text from '@/components/text';

export default function SettingsRow({
  icon,
  isIconDirectional,
  label,
  description,
  isOn,
  onPress,
}: {
  icon: LucideIcon;
  isIconDirectional?: boolean;
  label: string;
  description?: string;
  /** Makes the row a switch. */
  isOn?: boolean;
  onPress: () => void;
}) {
  const isSwitch = isOn !== undefined;
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isOn}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-5 px-gutter py-3 active:bg-surface">
      <Icon icon={icon} color="accent" isDirectional={isIconDirectional} />
      <View className="flex-1 items-start">
        <Text className="max-w-full">{label}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </View>
      {isSwitch && <SwitchIndicator isOn={isOn} />}
    </Pressable>
  );
}
