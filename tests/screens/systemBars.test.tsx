import { screen } from '@testing-library/react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { renderApp } from '@/tests/support/renderApp';

test('the system bars have light icons over the dark screens', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(SystemBars).props.style).toBe('light');
});
