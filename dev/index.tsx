import Constants from 'expo-constants';
import { getDevApiUrl } from '@/dev/apiUrl';
import { TestLoginPicker, testLoginSignIn } from '@/dev/standIns/testLoginSignIn';
import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

registerApp(
  {
    ...deviceServices,
    apiUrl: getDevApiUrl(metroHostname),
    platformSignIn: testLoginSignIn,
  },
  <TestLoginPicker />
);
