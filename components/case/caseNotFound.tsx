import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import EmptyState from '@/components/emptyState';
import { openLibrary } from '@/lib/navigation';

export default function CaseNotFound() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FileSearch}
      title={t('reader.notFound.title')}
      message={t('reader.notFound.message')}>
      <Button label={t('reader.notFound.openLibrary')} onPress={openLibrary} />
    </EmptyState>
  );
}
