import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// A worker needs a page with an origin. The reserved `.invalid` name never resolves, and it is never requested.
const PAGE_URL = 'https://pdf-viewer.invalid/';

async function readViewerPage() {
  const [asset] = await Asset.loadAsync(require('../../assets/generated/pdfViewer.html'));
  return new File(asset.localUri).text();
}

/** Hosts the bundled pdf.js page. `ref.postMessage(text)` and `onMessage(text)` exchange messages with it. */
export function PdfWebView({ ref, label, onMessage, onError }) {
  const [source, setSource] = useState(null);

  useEffect(() => {
    readViewerPage().then((html) => setSource({ html, baseUrl: PAGE_URL }), onError);
  }, [onError]);

  function handleProcessExit() {
    onError(new Error('The system terminated the WebView process'));
  }

  if (!source) {
    return null;
  }
  return (
    <WebView
      ref={ref}
      aria-label={label}
      source={source}
      // The library hands a URL outside this list to the system, so every URL is listed and then refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      allowFileAccess={false}
      setBuiltInZoomControls={false}
      bounces={false}
      nestedScrollEnabled
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={handleProcessExit}
      onContentProcessDidTerminate={handleProcessExit}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
