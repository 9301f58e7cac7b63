import { getDevApiUrl } from '@/dev/apiUrl';
import { browserTokenStorage } from '@/dev/standIns/browserTokenStorage';
import { createFixedScreenReader } from '@/dev/standIns/fixedScreenReader';
import { registerApp } from '@/registerApp';

registerApp({
  // The end-to-end tests store the address of their own server under this key.
  apiUrl: localStorage.getItem('preview.apiUrl') ?? getDevApiUrl(location.hostname),
  screenReader: createFixedScreenReader(false),
  tokenStorage: browserTokenStorage,
});
