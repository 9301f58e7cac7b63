import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { SERVER_TIME } from '@/dev/standIns/api/caseData';
import { startSynchronization } from '@/providers/synchronizationLifecycle';
import { loadDataLayer } from '@/store/dataLayer';
import { advanceTime } from '@/tests/support/device';
import { createTestServices, storeSession } from '@/tests/support/testServices';
import type { Services } from '@/types/services';

export type StartOptions = {
  isSignedIn?: boolean;
  api?: ApiStandIn;
  services?: Services;
  deviceTime?: string | number;
};

/** Starts the store, the query cache and the synchronizer as the app does, without a screen. */
export async function startDataLayer({
  isSignedIn = true,
  api = new ApiStandIn(),
  services = createTestServices(api),
  deviceTime = SERVER_TIME,
}: StartOptions = {}) {
  jest.useFakeTimers({ now: new Date(deviceTime) });
  if (isSignedIn) await storeSession(services);
  const dataLayer = await loadDataLayer(services);
  const stopSynchronization = startSynchronization(dataLayer);
  await advanceTime();

  return {
    api,
    services,
    dataLayer,
    getState: dataLayer.store.getState,
    /** Returns the options that start the app again on this device. */
    async stopApp(): Promise<StartOptions> {
      await advanceTime();
      stopSynchronization();
      return { isSignedIn: false, api, services, deviceTime: Date.now() };
    },
  };
}
