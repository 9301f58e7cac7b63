import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Gavel from 'lucide-react-native/icons/gavel';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChapterListSheet from '@/components/reader/chapterListSheet';
import ContinuePrompt from '@/components/reader/continuePrompt';
import ReadingSettingsSheet from '@/components/reader/readingSettingsSheet';
import ScrollReader from '@/components/reader/scrollReader';
import { useCaseFileAction } from '@/hooks/caseFile/useCaseFileAction';
import { useListenAction } from '@/hooks/player/useListenAction';
import { useContinueOffer } from '@/hooks/reader/useContinueOffer';
import { useKeepAwakeWhileFocused } from '@/hooks/reader/useKeepAwakeWhileFocused';
import { useNextChapterPrefetch } from '@/hooks/reader/useNextChapterPrefetch';
import type { PositionController } from '@/hooks/reader/useReadingPosition';
import { useSaveAction } from '@/hooks/shelf/useSaveAction';
import { openVerdict } from '@/lib/navigation';
import type { CaseDetail } from '@/types/api';
import type { ReaderAction } from '@/types/reader';

/** The parts of the reader that do not depend on the page layout: its actions and sheets. */
export default function LoadedCaseReader({
  caseDetail,
  position,
}: {
  caseDetail: CaseDetail;
  position: PositionController;
}) {
  const { t } = useTranslation();
  const { chapterIndex, jumpTo } = position;
  const [openSheet, setOpenSheet] = useState<'chapters' | 'settings' | null>(null);
  const { offeredPosition, declineOffer } = useContinueOffer(caseDetail.id, chapterIndex);
  const saveAction = useSaveAction(caseDetail.id);
  useNextChapterPrefetch(caseDetail.chapters, chapterIndex);
  useKeepAwakeWhileFocused();

  const listenAction = useListenAction(caseDetail, position);
  const caseFileAction = useCaseFileAction(caseDetail.id);
  const chaptersAction: ReaderAction = {
    icon: List,
    label: t('reader.chapters'),
    onPress: () => setOpenSheet('chapters'),
  };
  const settingsAction: ReaderAction = {
    icon: ALargeSmall,
    label: t('reader.settings.title'),
    onPress: () => setOpenSheet('settings'),
  };
  const verdictAction: ReaderAction = {
    icon: Gavel,
    label: t('verdict.title'),
    onPress: () => openVerdict(caseDetail.id),
  };

  function selectChapter(selectedIndex: number) {
    setOpenSheet(null);
    if (selectedIndex !== chapterIndex) jumpTo({ chapterIndex: selectedIndex, offset: 0 });
  }

  const chapterSummary = caseDetail.chapters[chapterIndex];
  if (!chapterSummary) throw new Error(`Case ${caseDetail.id} has no chapter ${chapterIndex}.`);

  return (
    <>
      <ScrollReader
        key={chapterSummary.id}
        caseDetail={caseDetail}
        chapterSummary={chapterSummary}
        position={position}
        topBarActions={[saveAction]}
        titleActions={[listenAction, saveAction, caseFileAction, chaptersAction, settingsAction]}
        barActions={[chaptersAction, listenAction, caseFileAction, verdictAction, settingsAction]}
        prompt={
          offeredPosition && (
            <ContinuePrompt
              chapterIndex={offeredPosition.chapterIndex}
              onAccept={() => jumpTo(offeredPosition)}
              onDecline={declineOffer}
            />
          )
        }
      />
      <ChapterListSheet
        isOpen={openSheet === 'chapters'}
        caseDetail={caseDetail}
        currentIndex={chapterIndex}
        onSelect={selectChapter}
        onClose={() => setOpenSheet(null)}
      />
      <ReadingSettingsSheet isOpen={openSheet === 'settings'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
