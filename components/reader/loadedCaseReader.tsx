import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Gavel from 'lucide-react-native/icons/gavel';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChapterListSheet from '@/components/reader/chapterListSheet';
import ReadingSettingsSheet from '@/components/reader/readingSettingsSheet';
import ScrollReader from '@/components/reader/scrollReader';
import SpreadReader from '@/components/spread/spreadReader';
import { useCaseFileAction } from '@/hooks/caseFile/useCaseFileAction';
import { useListenAction } from '@/hooks/player/useListenAction';
import { useContinueOffer } from '@/hooks/reader/useContinueOffer';
import { useKeepAwakeWhileFocused } from '@/hooks/reader/useKeepAwakeWhileFocused';
import { useNextChapterPrefetch } from '@/hooks/reader/useNextChapterPrefetch';
import { useSaveAction } from '@/hooks/shelf/useSaveAction';
import { useCaseFilePane } from '@/hooks/spread/useCaseFilePane';
import { useSpreadGeometry } from '@/hooks/spread/useSpreadGeometry';
import { openVerdict } from '@/lib/navigation';
import type { CaseDetail } from '@/types/api';
import type { PositionController, ReaderAction, ReaderLayoutProps } from '@/types/reader';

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
  const { offeredPosition, declineOffer } = useContinueOffer(caseDetail, chapterIndex);
  const saveAction = useSaveAction(caseDetail.id);
  const geometry = useSpreadGeometry();
  const caseFilePane = useCaseFilePane(geometry);
  useNextChapterPrefetch(caseDetail.chapters, chapterIndex);
  useKeepAwakeWhileFocused();

  const listenAction = useListenAction(caseDetail, position);
  const caseFileAction = useCaseFileAction(caseDetail.id, caseFilePane.open);
  const chaptersAction: ReaderAction = {
    icon: List,
    isDirectional: true,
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

  const layoutProps: ReaderLayoutProps = {
    caseDetail,
    chapterSummary,
    position,
    topBarActions: [saveAction],
    titleActions: [saveAction, listenAction, caseFileAction, chaptersAction],
    barActions: [chaptersAction, listenAction, caseFileAction, verdictAction, settingsAction],
    continueOffer: offeredPosition && {
      chapterIndex: offeredPosition.chapterIndex,
      onAccept: () => jumpTo(offeredPosition),
      onDecline: declineOffer,
    },
  };

  return (
    <>
      {geometry ? (
        <SpreadReader {...layoutProps} geometry={geometry} caseFilePane={caseFilePane} />
      ) : (
        <ScrollReader key={chapterSummary.id} {...layoutProps} />
      )}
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
