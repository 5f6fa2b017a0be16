import { WebView } from 'react-native-webview';

export function EmbeddedPage({ url, title, onError }) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      startInLoadingState
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
