import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/lib/colors';

/** One entry of the title section's action row or of one of the reader's bars. */
export type ReaderAction = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
};
