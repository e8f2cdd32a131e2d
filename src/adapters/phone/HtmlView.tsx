import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../types';

export function HtmlView({ html, onLinkPress }: HtmlViewProps) {
  return (
    <WebView
      source={{ html }}
      style={styles.webView}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // The document already includes the system's text scale, which Android would apply again.
      textZoom={100}
      // A URL outside the whitelist would open in the browser without reaching the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => {
        if (url === 'about:blank') return true;
        onLinkPress(url);
        return false;
      }}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
