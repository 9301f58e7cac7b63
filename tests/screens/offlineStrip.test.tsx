import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { advanceTime, emitNetworkChange } from '@/tests/support/device';
import { renderApp } from '@/tests/support/renderApp';
import { RETRY_DELAY_MS } from '@/tests/support/startDataLayer';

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

test('the strip disappears when the server answers again', async () => {
  const { api } = await renderWithUnreachableServer();

  api.isReachable = true;
  await advanceTime(RETRY_DELAY_MS);

  expect(screen.queryByText('Offline')).toBeNull();
});
