import { requestChoice } from '@/dev/standIns/choiceDialog';
import { TEST_LOGINS } from '@/dev/standIns/testLogins';
import type { PlatformSignIn, RequestCredential } from '@/types/services';

const requestTestLogin: RequestCredential = async () => {
  const identityToken = await requestChoice({
    title: 'Choose a test login',
    choices: TEST_LOGINS.map(({ email, name }) => ({
      value: email,
      label: name,
      description: email,
    })),
  });
  return identityToken && { identityToken };
};

/** Offers the test logins in place of Apple's and Google's account choosers. */
export const testLoginSignIn: PlatformSignIn = {
  apple: requestTestLogin,
  google: requestTestLogin,
};
