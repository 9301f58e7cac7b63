import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import IconButton from '@/components/iconButton';

/** The two buttons are siblings, so that a screen reader reaches both. */
export default function ShelfRow({
  label,
  removeLabel,
  onOpen,
  onRemove,
  children,
}: {
  label: string;
  removeLabel: string;
  onOpen: () => void;
  onRemove: () => void;
  children: ReactNode;
}) {
  return (
    <View className="mb-3 rounded-card bg-surface">
      <Pressable
        role="button"
        aria-label={label}
        onPress={onOpen}
        className="p-3 active:opacity-70">
        {children}
      </Pressable>
      <IconButton
        icon={Trash}
        size={18}
        color="textMuted"
        label={removeLabel}
        onPress={onRemove}
        className="absolute end-1 top-2"
      />
    </View>
  );
}
