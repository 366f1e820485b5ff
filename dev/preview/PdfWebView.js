import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>`;

async function readViewerPage() {
  const response = await fetch(Asset.fromModule(require('../../assets/generated/pdfViewer.html')).uri);
  return (await response.text()).replace('</head>', `${BRIDGE_SCRIPT}</head>`);
}

/** Runs the real viewer page in an iframe. */
export function PdfWebView({ ref, label, onMessage, onError }) {
  const frameRef = useRef(null);
  const [html, setHtml] = useState(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => frameRef.current.contentWindow.postMessage(text, '*') }),
    [],
  );

  useEffect(() => {
    readViewerPage().then(setHtml, onError);
  }, [onError]);

  useEffect(() => {
    const handleMessage = ({ source, data }) => source === frameRef.current?.contentWindow && onMessage(data);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return html && <iframe ref={frameRef} title={label} srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
