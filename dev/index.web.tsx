import { getDevApiUrl } from '@/dev/apiUrl';
import { browserTokenStorage } from '@/dev/standIns/browserTokenStorage';
import { registerApp } from '@/registerApp';

registerApp({
  // The end-to-end tests store the address of their own server under this key.
  apiUrl: localStorage.getItem('preview.apiUrl') ?? getDevApiUrl(location.hostname),
  tokenStorage: browserTokenStorage,
});
