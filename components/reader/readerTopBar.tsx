import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import Header from '@/components/header';
import IconButton from '@/components/iconButton';
import type { CaseDetail, ChapterSummary } from '@/types/api';
import type { ReaderAction } from '@/types/reader';

/** Over the cover it is transparent and has no titles or actions, which the title section shows. */
export default function ReaderTopBar({
  caseDetail,
  chapterSummary,
  actions,
  isOverCover,
}: {
  caseDetail: CaseDetail;
  chapterSummary: ChapterSummary;
  actions: ReaderAction[];
  isOverCover: boolean;
}) {
  const { t } = useTranslation();
  const isTinted = useDerivedValue(() => !isOverCover);
  const content = {
    caption: t('reader.caption', { caseTitle: caseDetail.title, number: chapterSummary.index + 1 }),
    title: chapterSummary.title,
    actions: actions.map((action, index) => <IconButton key={index} {...action} />),
  };
  return <Header {...(!isOverCover && content)} isScrolled={isTinted} />;
}
