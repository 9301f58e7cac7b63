import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import EmptyState from '@/components/emptyState';

export default function NoCasesState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={LibraryBig} title={t('case.noCases')}>
      <Button label={t('common.retry')} variant="outline" onPress={() => onRetry()} />
    </EmptyState>
  );
}
