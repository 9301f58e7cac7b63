import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createScheduleQuery } from '@/api/schedule';
import { SERVER_TIME } from '@/dev/standIns/api/caseData';
import { getServerTime } from '@/store/clockSlice';
import { advanceTime, emitAppStateChange } from '@/tests/support/device';
import { startDataLayer } from '@/tests/support/startDataLayer';

const SERVER_TIME_MS = Date.parse(SERVER_TIME);

test.each([millisecondsInDay, -millisecondsInDay])(
  'a device clock that is %i ms off is corrected',
  async (errorMs) => {
    const { getState } = await startDataLayer({ deviceTime: SERVER_TIME_MS + errorMs });

    await advanceTime(5000);

    expect(getServerTime(getState())).toBe(SERVER_TIME_MS + 5000);
  }
);

test('a change of the device clock does not move server time', async () => {
  const { getState } = await startDataLayer();

  jest.setSystemTime(SERVER_TIME_MS + millisecondsInDay);

  expect(getServerTime(getState())).toBe(SERVER_TIME_MS);
});

test('an offline start uses the stored offset, not the cached schedule', async () => {
  const { dataLayer, api, stopApp } = await startDataLayer({
    deviceTime: SERVER_TIME_MS + millisecondsInDay,
  });
  await dataLayer.queryCache.queryClient.prefetchQuery(createScheduleQuery(dataLayer.api));
  await advanceTime(millisecondsInHour);
  api.isReachable = false;

  const { dataLayer: restarted, getState } = await startDataLayer(await stopApp());
  await restarted.queryCache.queryClient.prefetchQuery(createScheduleQuery(restarted.api));

  expect(getServerTime(getState())).toBe(SERVER_TIME_MS + millisecondsInHour);
});

test('time that the device slept counts when the app returns offline', async () => {
  const { api, getState } = await startDataLayer();
  api.isReachable = false;
  await emitAppStateChange('background');
  jest.setSystemTime(SERVER_TIME_MS + millisecondsInHour);

  await emitAppStateChange('active');

  expect(getServerTime(getState())).toBe(SERVER_TIME_MS + millisecondsInHour);
});

test('a device clock set back in the background does not move server time', async () => {
  const { api, getState } = await startDataLayer();
  api.isReachable = false;
  await emitAppStateChange('background');
  jest.setSystemTime(SERVER_TIME_MS - millisecondsInDay);

  await emitAppStateChange('active');

  expect(getServerTime(getState())).toBe(SERVER_TIME_MS);
});
