import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import EmptyState from '@/components/emptyState';
import type { ShelfSection } from '@/hooks/shelf/useShelf';
import { openLibrary } from '@/lib/navigation';

export default function EmptySection({ section }: { section: ShelfSection }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={section === 'cases' ? Bookmark : Highlighter}
      title={t(`shelf.${section}.empty.title`)}
      message={t(`shelf.${section}.empty.message`)}>
      <Button label={t('shelf.browse')} variant="outline" onPress={openLibrary} />
    </EmptyState>
  );
}
