import type { LucideIcon } from 'lucide-react-native';

/** One entry of the title section's action row or of the reader's bottom bar. */
export type ReaderAction = { icon: LucideIcon; label: string; onPress: () => void };
