import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import CoverLayout from '@/components/coverLayout';
import IconButton from '@/components/iconButton';
import PaywallBody from '@/components/premium/paywallBody';
import { useListenOnAccess } from '@/hooks/player/useListenOnAccess';
import { useCase } from '@/hooks/useCases';
import { navigateBack } from '@/lib/navigation';
import { parseChapterPosition } from '@/lib/readingPosition';

export default function PaywallScreen() {
  const { t } = useTranslation();
  const { caseId, listenChapter, listenOffset } = useLocalSearchParams<{
    caseId?: string;
    listenChapter?: string;
    listenOffset?: string;
  }>();
  const { data: caseDetail } = useCase(caseId);
  useListenOnAccess(caseDetail, parseChapterPosition(listenChapter, listenOffset));
  return (
    <CoverLayout
      coverUrl={caseDetail?.cover.imageUrl}
      navigationButton={<IconButton icon={X} label={t('common.close')} onPress={navigateBack} />}>
      <PaywallBody caseSummary={caseDetail} />
    </CoverLayout>
  );
}
