import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import Badge from '@/components/badge';
import type { CaseAccess } from '@/types/api';

export default function AccessBadge({ access }: { access: CaseAccess }) {
  const { t } = useTranslation();
  const label = t(`case.badges.${access.badge}`);
  switch (access.badge) {
    case 'free_preview':
      return <Badge label={label} variant="outline" />;
    case 'open':
      return <Badge label={label} variant="accent" />;
    case 'unlocked':
      return <Badge label={label} variant="note" icon={KeyRound} />;
    case 'premium':
      return (
        <Badge label={label} variant="outline" icon={access.hasFullAccess ? LockOpen : Lock} />
      );
  }
}
