import { getDevApiUrl } from '@/dev/apiUrl';
import { loadBrowserFileStorage } from '@/dev/standIns/browserFileStorage';
import { browserShareService } from '@/dev/standIns/browserShareService';
import BrowserCaseMap from '@/dev/standIns/browserCaseMap';
import { browserTokenStorage } from '@/dev/standIns/browserTokenStorage';
import { createFixedScreenReader } from '@/dev/standIns/fixedScreenReader';
import { TestLoginPicker, testLoginSignIn } from '@/dev/standIns/testLoginSignIn';
import { registerApp } from '@/registerApp';
import { openEventSocket } from '@/services/eventSocket';

void loadBrowserFileStorage().then((fileStorage) =>
  registerApp(
    {
      // The end-to-end tests store the address of their own server under this key.
      apiUrl: localStorage.getItem('preview.apiUrl') ?? getDevApiUrl(location.hostname),
      fileStorage,
      openEventSocket,
      platformSignIn: testLoginSignIn,
      CaseMap: BrowserCaseMap,
      screenReader: createFixedScreenReader(false),
      shareService: browserShareService,
      tokenStorage: browserTokenStorage,
    },
    <TestLoginPicker />
  )
);
