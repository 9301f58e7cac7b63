import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import OfflineStrip from '@/components/offlineStrip';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { MAX_RETRY_DELAY_MS } from '@/lib/backoff';
import { advanceTime, emitNetworkChange } from '@/tests/support/device';
import { renderApp } from '@/tests/support/renderApp';

async function renderWithUnreachableServer() {
  const api = new ApiStandIn();
  api.isReachable = false;
  return renderApp({ url: '/settings', api });
}

test('the strip shows when the network is lost', async () => {
  await renderApp({ url: '/settings' });

  await emitNetworkChange(false);

  expect(screen.getByRole('status')).toHaveTextContent('Offline');
});

test('the strip shows when the network is up and the server is not', async () => {
  await renderWithUnreachableServer();

  expect(screen.getByRole('status')).toHaveTextContent('Offline');
});

test('the strip disappears when the server responds again', async () => {
  const { api } = await renderWithUnreachableServer();

  api.isReachable = true;
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(screen.queryByText('Offline')).toBeNull();
});

test('the strip takes the top inset from the screen beneath it', async () => {
  function TopInset() {
    return <Text>Top inset: {useSafeAreaInsets().top}</Text>;
  }
  function NotchedScreen() {
    return (
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <OfflineStrip>
          <TopInset />
        </OfflineStrip>
      </SafeAreaInsetsContext>
    );
  }
  await renderApp({ url: '/notched', extraRoutes: { notched: NotchedScreen } });

  await emitNetworkChange(false);

  expect(screen.getByText('Top inset: 0')).toBeOnTheScreen();
});
