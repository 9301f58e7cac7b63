import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useWritingDirection } from '@/hooks/useLanguage';
import type { Language } from '@/lib/languages';

export default function ReaderNotice({
  icon,
  title,
  message,
  language,
}: {
  icon: LucideIcon;
  title?: string;
  message: string;
  /** The language of `message`, if it is case content. */
  language?: Language;
}) {
  // It can stand inside case content that has the other direction.
  const direction = useWritingDirection();
  return (
    <View
      accessible
      className="flex-row gap-3 rounded-card bg-white/5 px-4 py-3"
      style={{ direction }}>
      <Icon icon={icon} size={18} color="textMuted" />
      <View className="flex-1 items-start gap-0.5">
        {!!title && <Text variant="captionStrong">{title}</Text>}
        <Text variant="caption" language={language}>
          {message}
        </Text>
      </View>
    </View>
  );
}
