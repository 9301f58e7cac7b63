import { render, screen } from '@testing-library/react-native';
import { ActivityIndicator, Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import WebPage from '@/services/webPage';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const PAGE_URL = 'https://api.test/terms';
const onError = jest.fn();

function renderWebViewProps() {
  render(<WebPage url={PAGE_URL} onError={onError} />);
  return screen.UNSAFE_getByType(WebView).props;
}

test('loads its own page', () => {
  const { source, onShouldStartLoadWithRequest } = renderWebViewProps();

  expect(source).toEqual({ uri: PAGE_URL });
  expect(onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(true);
});

test('shows an activity indicator until the page has loaded', () => {
  const { startInLoadingState, renderLoading } = renderWebViewProps();

  expect(startInLoadingState).toBe(true);
  expect(renderLoading().type).toBe(ActivityIndicator);
});

test('opens a link outside the app', () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { onShouldStartLoadWithRequest } = renderWebViewProps();

  const shouldLoad = onShouldStartLoadWithRequest({ url: 'https://api.test/delete-account' });

  expect(shouldLoad).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('https://api.test/delete-account');
});

test.each(['onError', 'onHttpError'])('reports %s', (eventName) => {
  const props = renderWebViewProps();

  props[eventName]();

  expect(onError).toHaveBeenCalledTimes(1);
});
