import { createAudioPlayer as createNativePlayer, setAudioModeAsync } from 'expo-audio';
import { audioRoute } from '@/modules/audio-route';
import { createAudioPlayer } from '@/services/audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('@/modules/audio-route', () => ({ audioRoute: { addListener: jest.fn() } }));

const METADATA = { title: 'No Answer', artist: 'The Dark Light', artworkUrl: 'https://a.test/c' };
const REQUEST = {
  uri: 'https://a.test/1.mp3',
  startSec: 42,
  speed: 1.5,
  shouldPlay: true,
  metadata: METADATA,
};

function startLoad(request = REQUEST) {
  jest.useFakeTimers();
  const nativePlayer = {
    isLoaded: false,
    currentTime: 0,
    addListener: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    setActiveForLockScreen: jest.fn(),
    setPlaybackRate: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
  };
  jest.mocked(createNativePlayer).mockReturnValue(nativePlayer as never);
  const player = createAudioPlayer();
  const listener = jest.fn();
  player.watchStatus(listener);
  player.load(request);

  async function emitStatus(status: object) {
    nativePlayer.addListener.mock.calls[0][1]({ currentTime: 50, playing: false, ...status });
    await jest.advanceTimersByTimeAsync(0);
  }
  async function finishLoad() {
    nativePlayer.isLoaded = true;
    await emitStatus({ isLoaded: true });
  }
  return { player, nativePlayer, listener, emitStatus, finishLoad };
}

test('the audio session allows background playback and does not mix with other audio', async () => {
  await startLoad().finishLoad();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('the lock screen gets the title, the cover and the skip buttons', () => {
  const { nativePlayer } = startLoad();

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, METADATA, {
    showSeekBackward: true,
    showSeekForward: true,
  });
});

test('a loaded file plays from its start position, at its speed with pitch correction', async () => {
  const { nativePlayer, finishLoad } = startLoad();

  await finishLoad();

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(42, 0, 0);
  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('a pause during the load prevents playback', async () => {
  const { player, nativePlayer, finishLoad } = startLoad();

  player.pause();
  await finishLoad();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('the next file keeps the native player and its lock-screen session', () => {
  const { player, nativePlayer } = startLoad();
  const metadata = { ...METADATA, title: 'The West Landing' };

  player.load({ ...REQUEST, metadata });

  expect(createNativePlayer).toHaveBeenCalledTimes(1);
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith(metadata);
});

test('a late event of the previous file is ignored', async () => {
  const { nativePlayer, listener, emitStatus } = startLoad();

  await emitStatus({ isLoaded: true, didJustFinish: true });

  expect(listener).not.toHaveBeenCalled();
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test.each([
  ['playing', { playing: true }],
  ['paused', { playing: false }],
  ['buffering', { isBuffering: true }],
  ['ended', { didJustFinish: true }],
  ['failed', { error: 'Source error' }],
])('the state is %s for the native status %j', async (state, status) => {
  const { listener, emitStatus, finishLoad } = startLoad();
  await finishLoad();

  await emitStatus(status);

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ state }));
});

test('unplugged headphones pause playback', async () => {
  const { nativePlayer, finishLoad } = startLoad();
  await finishLoad();
  nativePlayer.pause.mockClear();

  jest.mocked(audioRoute!.addListener).mock.calls[0]![1]();

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});

test('playback stays paused when the audio session cannot be activated', async () => {
  const { player, nativePlayer, listener, finishLoad } = startLoad({
    ...REQUEST,
    shouldPlay: false,
  });
  await finishLoad();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  player.play();

  expect(listener).toHaveBeenLastCalledWith({ state: 'paused', positionSec: 0 });
});

test('stop removes the lock-screen controls', () => {
  const { player, nativePlayer } = startLoad();

  player.stop();

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
});
