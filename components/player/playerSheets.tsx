import { useTranslation } from 'react-i18next';
import OptionSheet from '@/components/optionSheet';
import { formatTwoDigits } from '@/lib/numbers';
import { formatDuration, SLEEP_TIMER_MINUTES, type SleepTimer } from '@/lib/playback';
import { usePlaybackController } from '@/providers/playback';
import type { Playback } from '@/store/playbackSlice';

type PlayerSheetProps = { playback: Playback; isOpen: boolean; onClose: () => void };

export function ChapterSheet({ playback, ...sheetProps }: PlayerSheetProps) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const { caseDetail, chapterIndex } = playback;
  return (
    <OptionSheet
      {...sheetProps}
      title={t('reader.chapters')}
      language={caseDetail.language}
      options={caseDetail.chapters.map(({ index, title }) => ({
        value: index,
        label: title,
        prefix: formatTwoDigits(index + 1),
      }))}
      selectedValue={chapterIndex}
      onSelect={(index) => index !== chapterIndex && controller.openChapter(index)}
    />
  );
}

export function VoiceSheet({ playback, ...sheetProps }: PlayerSheetProps) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('player.voice')}
      language={playback.caseDetail.language}
      options={playback.tracks.map(({ voiceId, name, durationSec }) => ({
        value: voiceId,
        label: name,
        detail: formatDuration(durationSec),
      }))}
      selectedValue={playback.track?.voiceId ?? ''}
      onSelect={controller.setVoice}
    />
  );
}

export function SleepTimerSheet({ playback, ...sheetProps }: PlayerSheetProps) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  return (
    <OptionSheet<SleepTimer>
      {...sheetProps}
      title={t('player.sleep.title')}
      options={[
        { value: null, label: t('player.sleep.off') },
        ...SLEEP_TIMER_MINUTES.map((count) => ({
          value: count,
          label: t('player.sleep.minutes', { count }),
        })),
        { value: 'chapterEnd', label: t('player.sleep.chapterEnd') },
      ]}
      selectedValue={playback.sleepTimer}
      onSelect={controller.setSleepTimer}
    />
  );
}
