import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';

const ERROR_STYLE = { icon: CircleAlert, color: 'accent' } as const;
const INFO_STYLE = { icon: Info, color: 'textMuted' } as const;

const NOTICE_STYLES = {
  cancelled: INFO_STYLE,
  inactive: INFO_STYLE,
  invalid: ERROR_STYLE,
  nothingToRestore: INFO_STYLE,
  otherAccount: ERROR_STYLE,
  paymentProblem: { icon: CreditCard, color: 'note' },
  pending: { icon: Clock, color: 'note' },
  plansFailed: ERROR_STYLE,
  purchaseFailed: ERROR_STYLE,
  restoreFailed: ERROR_STYLE,
  unavailable: { icon: Store, color: 'note' },
  unsent: { icon: CloudOff, color: 'note' },
} as const;

/** Explains the state of a purchase or a subscription. Screen readers announce it. */
export default function PremiumNotice({ name }: { name: keyof typeof NOTICE_STYLES }) {
  const { t } = useTranslation();
  const title = t(`premium.notices.${name}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View accessible role="alert" className="flex-row gap-3 rounded-card bg-surface p-4">
      <View className="pt-0.5">
        <Icon {...NOTICE_STYLES[name]} size={20} />
      </View>
      <View className="flex-1 items-start gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{t(`premium.notices.${name}.message`)}</Text>
      </View>
    </View>
  );
}
