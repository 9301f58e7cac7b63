import BookOpen from 'lucide-react-native/icons/book-open';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

const BENEFITS = [
  { name: 'chapters', icon: BookOpen },
  { name: 'weeklyCase', icon: FolderOpen },
  { name: 'unlock', icon: KeyRound },
] as const;

export default function SignInIntro() {
  const { t } = useTranslation();
  return (
    <View className="items-start pb-6">
      <Text variant="overline">{t('signIn.overline')}</Text>
      <Text role="heading" variant="title" className="pb-3">
        {t('signIn.title')}
      </Text>
      <View className="gap-2.5 self-stretch">
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <Icon icon={icon} size={20} color="accent" />
            <Text className="shrink">{t(`signIn.benefits.${name}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
