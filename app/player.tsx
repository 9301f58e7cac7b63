import LoadedPlayer from '@/components/player/loadedPlayer';
import PlayerHeader from '@/components/player/playerHeader';
import { IdleState, UnavailableState } from '@/components/player/playerStates';
import Screen from '@/components/screen';
import { usePlayback } from '@/hooks/player/usePlayback';
import { isUnavailable } from '@/store/playbackSlice';

export default function PlayerScreen() {
  const playback = usePlayback();

  if (playback && !isUnavailable(playback.status)) return <LoadedPlayer playback={playback} />;
  return (
    <Screen>
      <PlayerHeader />
      {playback ? <UnavailableState playback={playback} /> : <IdleState />}
    </Screen>
  );
}
