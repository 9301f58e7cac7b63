import BookOpen from 'lucide-react-native/icons/book-open';
import List from 'lucide-react-native/icons/list';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CoverImage from '@/components/case/coverImage';
import IconButton from '@/components/iconButton';
import AudioSeekBar from '@/components/player/audioSeekBar';
import DownloadAction from '@/components/player/downloadAction';
import PlaybackNotice from '@/components/player/playbackNotice';
import PlayerAction from '@/components/player/playerAction';
import PlayerHeader from '@/components/player/playerHeader';
import { ChapterSheet, SleepTimerSheet, VoiceSheet } from '@/components/player/playerSheets';
import SleepTimerAction from '@/components/player/sleepTimerAction';
import SpeedOptions from '@/components/player/speedOptions';
import TransportControls from '@/components/player/transportControls';
import Screen from '@/components/screen';
import Text from '@/components/text';
import { useReadHere } from '@/hooks/player/useReadHere';
import { useIsLandscapeTablet } from '@/hooks/useIsTablet';
import { mergeClassNames } from '@/lib/classNames';
import { getChapterTitle, type Playback } from '@/store/playbackSlice';

const CROPPED_COVER_ASPECT_RATIO = 4 / 5;
const LANDSCAPE_COVER_HEIGHT_RATIO = 0.6;

/** The cover takes the height that the controls leave. Below its minimum, the screen scrolls. */
export default function LoadedPlayer({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const readHere = useReadHere(playback);
  const [openSheet, setOpenSheet] = useState<'chapters' | 'voice' | 'sleepTimer' | null>(null);
  const { caseDetail, chapterIndex, track, sleepTimer } = playback;
  const { language } = caseDetail;
  const isLandscape = width > height;
  const isLandscapeTablet = useIsLandscapeTablet();
  const sheetProps = { playback, onClose: () => setOpenSheet(null) };

  return (
    <Screen>
      <PlayerHeader
        title={t('reader.chapterOfCount', {
          number: chapterIndex + 1,
          total: caseDetail.chapters.length,
        })}
        action={
          <IconButton
            icon={List}
            isDirectional
            label={t('reader.chapters')}
            onPress={() => setOpenSheet('chapters')}
          />
        }
      />
      <ScrollView
        contentContainerClassName={mergeClassNames(
          'grow items-center justify-center px-gutter',
          isLandscape ? 'flex-row gap-8' : 'gap-5',
          isLandscapeTablet && 'gap-16'
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}>
        <View
          className={mergeClassNames(
            'items-center',
            isLandscape ? 'w-1/3' : 'max-h-[560px] min-h-24 w-full grow'
          )}
          style={isLandscape && { height: height * LANDSCAPE_COVER_HEIGHT_RATIO }}>
          <View
            className="absolute h-full max-w-full overflow-hidden rounded-2xl border border-border bg-surface"
            style={{ aspectRatio: CROPPED_COVER_ASPECT_RATIO }}>
            <CoverImage url={caseDetail.cover.imageUrl} />
          </View>
        </View>
        <View
          className={mergeClassNames(
            'max-w-[480px] gap-3',
            isLandscape ? 'flex-1' : 'w-full',
            isLandscapeTablet && 'gap-6'
          )}>
          <View>
            <Text role="heading" variant="heading" language={language} className="text-center">
              {getChapterTitle(playback)}
            </Text>
            <Text color="textMuted" language={language} className="text-center">
              {caseDetail.title}
            </Text>
          </View>
          <PlaybackNotice playback={playback} />
          <AudioSeekBar durationSec={track?.durationSec ?? 0} />
          <TransportControls playback={playback} />
          <SpeedOptions />
          <View className="flex-row">
            <PlayerAction
              icon={MicVocal}
              label={t('player.voice')}
              isDisabled={!track}
              onPress={() => setOpenSheet('voice')}
            />
            <SleepTimerAction sleepTimer={sleepTimer} onPress={() => setOpenSheet('sleepTimer')} />
            <DownloadAction playback={playback} />
            <PlayerAction icon={BookOpen} label={t('player.readHere')} onPress={readHere} />
          </View>
        </View>
      </ScrollView>
      <ChapterSheet {...sheetProps} isOpen={openSheet === 'chapters'} />
      <VoiceSheet {...sheetProps} isOpen={openSheet === 'voice'} />
      <SleepTimerSheet {...sheetProps} isOpen={openSheet === 'sleepTimer'} />
    </Screen>
  );
}
