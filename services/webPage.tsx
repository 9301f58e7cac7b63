import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '@/lib/colors';
import { openExternalUrl } from '@/lib/externalLinks';
import type { WebPageProps } from '@/types/webPage';

export default function WebPage({ url, onError }: WebPageProps) {
  function shouldLoadRequest(request: { url: string }): boolean {
    if (request.url === url) return true;
    openExternalUrl(request.url);
    return false;
  }

  return (
    <WebView
      source={{ uri: url }}
      javaScriptEnabled={false}
      startInLoadingState
      // The default indicator has a white background.
      renderLoading={() => (
        <ActivityIndicator color={colors.accent} style={StyleSheet.absoluteFill} />
      )}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onError={() => onError()}
      onHttpError={() => onError()}
      // The default is white, which would flash before the dark page loads.
      style={{ backgroundColor: colors.background }}
    />
  );
}
