import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import Header from '@/components/header';
import IconButton from '@/components/iconButton';
import ContinuePrompt from '@/components/reader/continuePrompt';
import { useShareAction } from '@/hooks/reader/useShareAction';
import type { CaseDetail, ChapterSummary } from '@/types/api';
import type { ContinueOffer, ReaderAction } from '@/types/reader';

/** Over the cover it is transparent and offers only Share: the title section shows the rest. */
export default function ChapterTitleBar({
  caseDetail,
  chapterSummary,
  actions,
  continueOffer,
  isOverCover,
}: {
  caseDetail: CaseDetail;
  chapterSummary: ChapterSummary;
  actions: ReaderAction[];
  continueOffer: ContinueOffer | null;
  isOverCover: boolean;
}) {
  const { t } = useTranslation();
  const isTinted = useDerivedValue(() => !isOverCover);
  const shareAction = useShareAction(caseDetail);
  const visibleActions = isOverCover ? [shareAction] : [...actions, shareAction];
  const titles = {
    caption: t('reader.caption', { caseTitle: caseDetail.title, number: chapterSummary.index + 1 }),
    title: chapterSummary.title,
  };
  return (
    <Header
      {...(!isOverCover && titles)}
      actions={
        <>
          {continueOffer && <ContinuePrompt {...continueOffer} isCompact />}
          {visibleActions.map((action, index) => (
            <IconButton key={index} {...action} />
          ))}
        </>
      }
      isScrolled={isTinted}
    />
  );
}
