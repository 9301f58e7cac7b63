import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/lib/toast';
import { useServices } from '@/providers/services';
import type { CaseDetail } from '@/types/api';
import type { ReaderAction } from '@/types/reader';

/** Shares the case's link. `lang` sets the language of its preview and of its web page. */
export function useShareAction({ id, title, language }: CaseDetail): ReaderAction {
  const { t } = useTranslation();
  const { linkOrigin, shareService } = useServices();

  function shareCase() {
    const url = `${linkOrigin}/case/${id}?lang=${language}`;
    shareService
      .shareText({ text: t('links.shareText', { title }), url })
      .catch(() => showToast(t('links.shareFailed'), 'danger'));
  }

  return { icon: Share2, label: t('links.share'), onPress: shareCase };
}
