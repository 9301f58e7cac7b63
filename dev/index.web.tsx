import { getDevApiUrl } from '@/dev/apiUrl';
import BrowserCaseMap from '@/dev/standIns/browserCaseMap';
import { loadBrowserFileStorage } from '@/dev/standIns/browserFileStorage';
import { browserLayoutDirection, DirectionRoot } from '@/dev/standIns/browserLayoutDirection';
import { browserShareService } from '@/dev/standIns/browserShareService';
import { browserTokenStorage } from '@/dev/standIns/browserTokenStorage';
import BrowserWebPage from '@/dev/standIns/browserWebPage';
import { ChoiceDialog } from '@/dev/standIns/choiceDialog';
import { createFakeBilling } from '@/dev/standIns/fakeBilling';
import { FakePushService } from '@/dev/standIns/fakePushService';
import { createFixedScreenReader } from '@/dev/standIns/fixedScreenReader';
import { promptForPermissionInDialog } from '@/dev/standIns/permissionPrompt';
import { confirmPurchaseInDialog } from '@/dev/standIns/purchaseConfirmation';
import StaticPager from '@/dev/standIns/staticPager';
import { testLoginSignIn } from '@/dev/standIns/testLoginSignIn';
import { registerApp } from '@/registerApp';
import { createAudioPlayer } from '@/services/audioPlayer';
import { openEventSocket } from '@/services/eventSocket';

// The end-to-end tests store the address of their own server under this key.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? getDevApiUrl(location.hostname);

void loadBrowserFileStorage().then((fileStorage) =>
  registerApp(
    {
      apiUrl,
      crashReporter: null,
      linkOrigin: apiUrl,
      audioPlayer: createAudioPlayer(),
      fileStorage,
      layoutDirection: browserLayoutDirection,
      openEventSocket,
      // With this key set, the Paywall looks as it does in the release.
      billing: localStorage.getItem('preview.withoutBilling')
        ? null
        : createFakeBilling('app_store', confirmPurchaseInDialog),
      platformSignIn: testLoginSignIn,
      pushService: new FakePushService(promptForPermissionInDialog),
      CaseMap: BrowserCaseMap,
      Pager: StaticPager,
      screenReader: createFixedScreenReader(false),
      shareService: browserShareService,
      tokenStorage: browserTokenStorage,
      WebPage: BrowserWebPage,
      // A browser has no widgets.
      widgetService: { updateWidgets: async () => {} },
    },
    <ChoiceDialog />,
    DirectionRoot
  )
);
