import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { selectHighlights } from '@/store/highlights';
import { enqueueWrite } from '@/store/writes/enqueueWrite';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { createApiWithHighlights, HIGHLIGHT, setHighlights } from '@/tests/support/shelf';
import { startDataLayer } from '@/tests/support/startDataLayer';

describe('a deleted highlight', () => {
  test('is removed from this device when another one deleted it, and is not sent back', async () => {
    const { api, getState } = await startDataLayer({ api: createApiWithHighlights(HIGHLIGHT) });
    expect(selectHighlights(getState())).toEqual([HIGHLIGHT]);

    setHighlights(api, []);
    await emitAppStateChange('active');

    expect(selectHighlights(getState())).toEqual([]);
    expect(api.getRequests('PUT /highlights')).toEqual([]);
  });

  test('stays deleted when an older queued write returns its tombstone', async () => {
    const { api, dataLayer, getState } = await startDataLayer();
    const tombstone = { ...HIGHLIGHT, isDeleted: true, updatedAt: '2027-01-11T12:00:30.000Z' };
    api.setHandler('PUT /highlights', () => tombstone);

    enqueueWrite(dataLayer, 'highlight', HIGHLIGHT);
    await advanceTime();

    expect(selectHighlights(getState())).toEqual([]);
  });

  test('stays deleted when a fetch still lists it and the deletion is unsent', async () => {
    const { api, dataLayer, getState } = await startDataLayer({
      api: createApiWithHighlights(HIGHLIGHT),
    });
    api.setHandler('PUT /highlights', () => throwApiError(429, 'rate_limited'));

    enqueueWrite(dataLayer, 'highlight', { ...HIGHLIGHT, isDeleted: true });
    await emitAppStateChange('active');

    expect(selectHighlights(getState())).toEqual([]);
  });
});

describe('a highlight made offline', () => {
  test('is sent after a restart', async () => {
    const { api, dataLayer, stopApp } = await startDataLayer();
    await emitNetworkChange(false);
    enqueueWrite(dataLayer, 'highlight', HIGHLIGHT);

    await startDataLayer(await stopApp());

    expect(api.getRequests('PUT /highlights')).toMatchObject([{ body: { id: HIGHLIGHT.id } }]);
  });

  test('is reverted when the server refuses it for the limit', async () => {
    const { api, dataLayer, getState } = await startDataLayer();
    api.setHandler('PUT /highlights', () => throwApiError(409, 'highlight_limit_reached'));
    await emitNetworkChange(false);
    enqueueWrite(dataLayer, 'highlight', HIGHLIGHT);

    await emitNetworkChange(true);

    expect(selectHighlights(getState())).toEqual([]);
  });
});
