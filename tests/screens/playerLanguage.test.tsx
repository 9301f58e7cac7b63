import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { SilentAudioPlayer } from '@/dev/standIns/silentAudioPlayer';
import { i18n } from '@/lib/i18n';
import { advanceTime } from '@/tests/support/device';
import { pressButton, pressElement } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import type { CaseDetail } from '@/types/api';

const ENGLISH_CASE: CaseDetail = { ...WEEKLY_CASE, audioLanguages: ['en', 'de'] };
const GERMAN_CASE: CaseDetail = {
  ...ENGLISH_CASE,
  language: 'de',
  title: 'Das dunkle Licht',
  chapters: WEEKLY_CASE.chapters.map((chapter) => ({
    ...chapter,
    id: `german-chapter-${chapter.index + 1}`,
    title: `Titel ${chapter.index + 1}`,
  })),
};

function pressListen(): Promise<void> {
  return pressElement(screen.getAllByRole('button', { name: i18n.t('player.listen') })[0]!);
}

async function chooseGermanDuringPlayback() {
  const player = new SilentAudioPlayer();
  const api = new ApiStandIn();
  api.setHandler('GET /cases/{case_id}', ({ query }) =>
    query.lang === 'de' ? GERMAN_CASE : ENGLISH_CASE
  );
  const url = '/case/weekly-case?chapter=1';
  await renderApp({ url, api, isSignedIn: true, services: { audioPlayer: player } });
  await pressListen();
  await act(async () => player.emitStatus('playing', 50));
  await act(async () => router.dismissTo('/settings'));
  await pressButton('Language, English');
  await pressElement(screen.getByRole('radio', { name: 'Deutsch' }));
  await pressButton(i18n.t('player.mini.open', { title: 'The West Landing' }));
  return player;
}

test('the Player has German controls and the titles of the English narration', async () => {
  await chooseGermanDuringPlayback();

  expect(screen.getByText('Kapitel 2 von 4')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'The West Landing' })).toBeOnTheScreen();
  expect(screen.getByText('The Dark Light')).toHaveProp('accessibilityLanguage', 'en');
});

test('the next chapter plays in the language of the narration', async () => {
  const player = await chooseGermanDuringPlayback();

  await act(async () => player.emitStatus('ended', 200));
  await advanceTime();

  expect(player.current).toMatchObject({
    uri: expect.stringContaining('weekly-case-chapter-3'),
    metadata: { title: 'The Report' },
    shouldPlay: true,
  });
});

test('Listen in the reader continues in the new language at the same position', async () => {
  const player = await chooseGermanDuringPlayback();
  await pressButton(i18n.t('player.readHere'));

  await pressListen();

  expect(player.current).toMatchObject({
    uri: expect.stringContaining('german-chapter-2'),
    startSec: 50,
  });
});
