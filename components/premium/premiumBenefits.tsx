import Headphones from 'lucide-react-native/icons/headphones';
import MapIcon from 'lucide-react-native/icons/map';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import BenefitList from '@/components/benefitList';

export default function PremiumBenefits({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <BenefitList
      overline={t('premium.name')}
      title={title}
      benefits={[
        { icon: Headphones, label: t('premium.benefits.audio') },
        { icon: MapIcon, label: t('premium.benefits.caseFile') },
        { icon: Scale, label: t('premium.benefits.theories') },
      ]}
    />
  );
}
