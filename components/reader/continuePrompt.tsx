import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import IconButton from '@/components/iconButton';

export default function ContinuePrompt({
  chapterIndex,
  onAccept,
  onDecline,
}: {
  chapterIndex: number;
  onAccept: () => void;
  onDecline: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="mx-gutter mb-3 flex-row items-center self-center rounded-card bg-accentFill pe-1">
      <Button
        label={t('reader.continueFrom', { number: chapterIndex + 1 })}
        className="shrink pe-2"
        onPress={onAccept}
      />
      <IconButton
        icon={X}
        size={18}
        color="onAccent"
        label={t('common.notNow')}
        onPress={onDecline}
      />
    </View>
  );
}
