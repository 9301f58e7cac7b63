import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import Header from '@/components/header';
import type { CaseDetail, ChapterSummary } from '@/types/api';

/** Over the cover it is transparent and has no titles, which the title section shows. */
export default function ReaderTopBar({
  caseDetail,
  chapterSummary,
  isOverCover,
}: {
  caseDetail: CaseDetail;
  chapterSummary: ChapterSummary;
  isOverCover: boolean;
}) {
  const { t } = useTranslation();
  const isTinted = useDerivedValue(() => !isOverCover);
  const titles = {
    caption: t('reader.caption', { caseTitle: caseDetail.title, number: chapterSummary.index + 1 }),
    title: chapterSummary.title,
  };
  return <Header {...(!isOverCover && titles)} isScrolled={isTinted} />;
}
