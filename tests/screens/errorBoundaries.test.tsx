import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { advanceTime, setDeviceLanguages } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

jest.mock('expo-localization');

const RENDER_ERROR = new Error('Render failed');

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(() => setDeviceLanguages('en'));

describe('a screen that throws', () => {
  async function renderFailingScreen() {
    const FailingScreen = jest.fn((): React.ReactNode => {
      throw RENDER_ERROR;
    });
    const app = await renderApp({ url: '/failing', extraRoutes: { failing: FailingScreen } });
    return { ...app, FailingScreen };
  }

  test('is reported once', async () => {
    const { services } = await renderFailingScreen();

    expect(jest.mocked(services.crashReporter!.reportError).mock.calls).toEqual([[RENDER_ERROR]]);
  });

  test('renders again on retry', async () => {
    const { user, FailingScreen } = await renderFailingScreen();
    FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

    await user.press(getButton('Try again'));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  test('navigates back to Home', async () => {
    const { user, getPathname } = await renderFailingScreen();

    await user.press(getButton('Back'));

    expect(getPathname()).toBe('/');
  });
});

describe('a data layer that fails to load', () => {
  beforeEach(() => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Storage failed'));
  });

  test('shows the error screen', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('shows it in the language of the device', async () => {
    setDeviceLanguages('de');

    await renderApp();

    expect(screen.getByText('Etwas ist schiefgelaufen')).toBeOnTheScreen();
  });

  test('loads on retry', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Try again'));
    await advanceTime();

    expect(await screen.findByText('Library')).toBeOnTheScreen();
  });
});
