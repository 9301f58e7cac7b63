import { SIGN_IN_RESULT } from '@/dev/standIns/api/accountData';
import type { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { createFakeBilling } from '@/dev/standIns/fakeBilling';
import { FakePushService } from '@/dev/standIns/fakePushService';
import { createFixedScreenReader } from '@/dev/standIns/fixedScreenReader';
import { createMemoryFileStorage } from '@/dev/standIns/memoryFileStorage';
import { createMemoryLayoutDirection } from '@/dev/standIns/memoryLayoutDirection';
import { createMemoryTokenStorage } from '@/dev/standIns/memoryTokenStorage';
import { SilentAudioPlayer } from '@/dev/standIns/silentAudioPlayer';
import StaticPager from '@/dev/standIns/staticPager';
import { createStateSaver, loadState } from '@/store/persistence';
import { signedIn } from '@/store/sessionSlice';
import { createAppStore } from '@/store/store';
import type { Services } from '@/types/services';

const requestFixedCredential = async () => ({ identityToken: 'identity-token-1' });

/** One stand-in for every service. */
export function createTestServices(api: ApiStandIn): Services {
  return {
    apiUrl: 'https://api.test',
    audioPlayer: new SilentAudioPlayer(),
    CaseMap: () => null,
    billing: createFakeBilling('app_store', async () => 'success'),
    crashReporter: { reportError: jest.fn() },
    linkOrigin: 'https://links.test',
    httpAdapter: api.adapter,
    fileStorage: createMemoryFileStorage({ fetchFile: api.fetchFile }),
    layoutDirection: createMemoryLayoutDirection('ltr'),
    openEventSocket: api.events.openSocket,
    Pager: StaticPager,
    platformSignIn: { apple: requestFixedCredential, google: requestFixedCredential },
    pushService: new FakePushService(async () => true),
    screenReader: createFixedScreenReader(false),
    shareService: { shareView: jest.fn(), shareText: jest.fn(async () => {}) },
    tokenStorage: createMemoryTokenStorage(),
    WebPage: () => null,
    widgetService: { updateWidgets: jest.fn() },
  };
}

/** Leaves the device as an earlier sign-in would have. */
export async function storeSession({ tokenStorage }: Services): Promise<void> {
  const store = createAppStore(await loadState(tokenStorage));
  const saveState = createStateSaver(store, tokenStorage);
  store.dispatch(signedIn({ userId: SIGN_IN_RESULT.userId, token: SIGN_IN_RESULT.token }));
  await saveState();
}
