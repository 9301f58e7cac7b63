import BookOpen from 'lucide-react-native/icons/book-open';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import BenefitList from '@/components/benefitList';

export default function SignInIntro() {
  const { t } = useTranslation();
  return (
    <BenefitList
      overline={t('signIn.overline')}
      title={t('signIn.title')}
      benefits={[
        { icon: BookOpen, label: t('signIn.benefits.chapters') },
        { icon: FolderOpen, label: t('signIn.benefits.weeklyCase') },
        { icon: KeyRound, label: t('signIn.benefits.unlock') },
      ]}
    />
  );
}
