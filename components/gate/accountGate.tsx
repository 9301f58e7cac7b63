import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import Icon from '@/components/icon';
import Text from '@/components/text';

/** Asks a guest to create an account. The default text is for a locked chapter. */
export default function AccountGate({
  title,
  message,
  onOpenSignIn,
}: {
  title?: string;
  message?: string;
  onOpenSignIn?: () => void;
}) {
  const { t } = useTranslation();

  function openSignIn() {
    onOpenSignIn?.();
    router.push('/sign-in');
  }

  return (
    <View className="w-full max-w-md items-center gap-2 self-center">
      <Icon icon={Lock} size={34} color="note" />
      <Text role="heading" variant="heading" className="text-center">
        {title ?? t('gate.chapter.title')}
      </Text>
      <Text color="textMuted" className="text-center">
        {message ?? t('gate.chapter.message')}
      </Text>
      <View className="mt-3 gap-1 self-stretch">
        <Button label={t('gate.createAccount')} onPress={openSignIn} />
        <Button label={t('gate.signIn')} variant="plain" onPress={openSignIn} />
      </View>
    </View>
  );
}
