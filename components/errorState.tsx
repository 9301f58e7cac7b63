import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import EmptyState from '@/components/emptyState';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Shown when a load failed and nothing is cached. */
export default function ErrorState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cause = isOffline ? 'offline' : 'error';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}>
      <Button label={t('common.retry')} variant="outline" onPress={() => onRetry()} />
    </EmptyState>
  );
}
