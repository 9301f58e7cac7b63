import { act, screen } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { WEEKLY_CASE_FILE } from '@/dev/standIns/api/caseFileData';
import { renderCaseFile } from '@/tests/support/caseFile';
import { emitLayout } from '@/tests/support/layout';
import { getButton } from '@/tests/support/queries';
import type { CaseMapProps } from '@/types/caseMap';

const MAP_LABEL = 'Map of the numbered places listed below';
const CaseMap = jest.fn((_: CaseMapProps) => null);

async function renderMapTab(api?: ApiStandIn) {
  const app = await renderCaseFile('weekly-case', 'Map', { api, services: { CaseMap } });
  emitLayout(screen.getByLabelText(MAP_LABEL), 320, 350);
  return app;
}

function getMapProps() {
  return CaseMap.mock.lastCall![0];
}

test('the map is centered between the places', async () => {
  await renderMapTab();

  expect(getMapProps().camera.center[0]).toBeCloseTo(-7.164);
});

test('the map has a scale bar', async () => {
  await renderMapTab();

  expect(screen.getByText('10 km')).toBeOnTheScreen();
});

test('a place without coordinates is listed as not on the map', async () => {
  await renderMapTab();

  expect(screen.getByText('Not on the map')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /The west landing/ })).toBeNull();
});

test('selecting a place shows the "Show all places" button', async () => {
  const { user } = await renderMapTab();

  await user.press(getButton(/Breasclete/));

  expect(getButton('Show all places')).toBeOnTheScreen();
});

test('a tile failure removes the map and keeps the list', async () => {
  await renderMapTab();

  act(() => getMapProps().onError());

  expect(screen.queryByLabelText(MAP_LABEL)).toBeNull();
  expect(screen.getByText('The lighthouse')).toBeOnTheScreen();
});

test('a case without coordinates shows only the list', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /casefiles/{case_id}', () => ({
    ...WEEKLY_CASE_FILE,
    places: WEEKLY_CASE_FILE.places.filter(({ latitude }) => latitude === null),
  }));

  await renderCaseFile('weekly-case', 'Map', { api });

  expect(screen.queryByLabelText(MAP_LABEL)).toBeNull();
  expect(screen.getByText('The west landing')).toBeOnTheScreen();
});

test('a map without towns in view points to the region’s town', async () => {
  await renderMapTab();

  expect(screen.getByText('Stornoway')).toBeOnTheScreen();
  expect(screen.getByText('46 km')).toBeOnTheScreen();
});

test('the towns in view are named in the language of the case file', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /casefiles/{case_id}', () => ({
    ...WEEKLY_CASE_FILE,
    language: 'de' as const,
    places: [{ ...WEEKLY_CASE_FILE.places[0]!, latitude: 48.4, longitude: 11.4 }],
  }));

  await renderMapTab(api);

  expect(screen.getByText('München')).toBeOnTheScreen();
});
