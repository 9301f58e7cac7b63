import { createScheduleQuery } from '@/api/schedule';
import { NEXT_RELEASE_AT, SCHEDULE } from '@/dev/standIns/api/caseData';
import type { FakePushService } from '@/dev/standIns/fakePushService';
import { refreshInBackground } from '@/store/backgroundRefresh';
import { updatePreferences } from '@/store/preferences';
import { startDataLayer } from '@/tests/support/startDataLayer';

const LONGER_SCHEDULE = {
  ...SCHEDULE,
  upcomingReleaseTimes: [NEXT_RELEASE_AT, '2027-01-22T00:00:00.000Z'],
};

/** Leaves a closed app, after which the server has scheduled a second release. */
async function prepareDevice({ alertsOn = true, isGranted = true } = {}) {
  const { api, services, dataLayer, stopApp } = await startDataLayer();
  const pushService = services.pushService as FakePushService;
  await pushService.setPermission(isGranted);
  updatePreferences(dataLayer, { alertsOn, language: 'de' });
  await stopApp();
  api.setHandler('GET /schedule', () => LONGER_SCHEDULE);
  return { api, services, pushService, dataLayer };
}

test('schedules a notification for each release, in the stored language', async () => {
  const { services, pushService } = await prepareDevice();

  await refreshInBackground(services);

  expect(pushService.pendingNotifications.map(({ title }) => title)).toEqual([
    'Fall 03 ist geöffnet',
    'Fall 04 ist geöffnet',
  ]);
});

test.each([{ alertsOn: false }, { isGranted: false }])(
  'schedules nothing with %o',
  async (options) => {
    const { services, pushService } = await prepareDevice(options);

    await refreshInBackground(services);

    expect(pushService.pendingNotifications).toEqual([]);
  }
);

test('gives the widgets the new release', async () => {
  const { services } = await prepareDevice();

  await refreshInBackground(services);

  const [{ releases }] = jest.mocked(services.widgetService.updateWidgets).mock.lastCall!;
  expect(releases.map(({ caseNumber }) => caseNumber)).toEqual([2, 3, 4]);
});

test('stores the schedule for an offline launch', async () => {
  const { services, dataLayer } = await prepareDevice();

  await refreshInBackground(services);

  const { queryKey } = createScheduleQuery(dataLayer.api);
  expect(await dataLayer.queryCache.readQueryData(queryKey)).toEqual(LONGER_SCHEDULE);
});

test('sends no session token', async () => {
  const { api, services } = await prepareDevice();

  await refreshInBackground(services);

  expect(api.getRequests('GET /schedule').at(-1)?.token).toBeNull();
});
