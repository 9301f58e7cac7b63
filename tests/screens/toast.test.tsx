import { act, screen } from '@testing-library/react-native';
import { showToast } from '@/lib/toast';
import { renderApp } from '@/tests/support/renderApp';

test('a toast lets touches through to the header beneath it', async () => {
  await renderApp();

  act(() => showToast('Saved'));

  expect(screen.getByTestId('toast')).toHaveProp('pointerEvents', 'none');
});
