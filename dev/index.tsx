import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getDevApiUrl } from '@/dev/apiUrl';
import { ChoiceDialog } from '@/dev/standIns/choiceDialog';
import { createFakeBilling } from '@/dev/standIns/fakeBilling';
import { FakePushService } from '@/dev/standIns/fakePushService';
import { promptForPermissionInDialog } from '@/dev/standIns/permissionPrompt';
import { confirmPurchaseInDialog } from '@/dev/standIns/purchaseConfirmation';
import { testLoginSignIn } from '@/dev/standIns/testLoginSignIn';
import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiUrl = getDevApiUrl(metroHostname);

registerApp(
  {
    ...deviceServices,
    apiUrl,
    crashReporter: null,
    linkOrigin: apiUrl,
    billing: createFakeBilling(
      Platform.OS === 'ios' ? 'app_store' : 'google_play',
      confirmPurchaseInDialog
    ),
    platformSignIn: testLoginSignIn,
    pushService: new FakePushService(promptForPermissionInDialog),
  },
  <ChoiceDialog />
);
