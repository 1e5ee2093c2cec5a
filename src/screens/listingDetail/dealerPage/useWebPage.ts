import { type RefObject, useRef, useState } from 'react';
import type { WebView, WebViewProps } from 'react-native-webview';
import { isWebUrl } from '../../../services/listings/webUrl';

interface WebPage {
  /** The address of the page on show: always http or https. */
  url: string;
  /** From 0 to 1. */
  progress: number;
  canGoBack: boolean;
  hasFailed: boolean;
  goBack(): void;
  retry(): void;
  webViewProps: WebViewProps & { ref: RefObject<WebView | null> };
}

/** Other 4xx answers carry pages that the shopper can act on, such as a site's bot check. */
function isMissingPage(statusCode: number): boolean {
  return statusCode === 404 || statusCode === 410 || statusCode >= 500;
}

/** The state of a `WebView` that starts at `initialUrl`, and that loads only http and https. */
export function useWebPage(initialUrl: string): WebPage {
  const ref = useRef<WebView>(null);
  const [sourceUrl, setSourceUrl] = useState(initialUrl);
  const [history, setHistory] = useState({ url: initialUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const fail = () => setHasFailed(true);

  /** A failed `WebView` is unmounted, because its process may be gone. This mounts a new one. */
  function restartAt(url: string) {
    setSourceUrl(url);
    setHistory({ url, canGoBack: false });
    setProgress(0);
    setHasFailed(false);
  }

  return {
    ...history,
    progress,
    hasFailed,
    goBack: () => (hasFailed ? restartAt(initialUrl) : ref.current?.goBack()),
    retry: () => restartAt(history.url),
    webViewProps: {
      ref,
      source: { uri: sourceUrl },
      // The library hands an address outside this list to another app, before the check below.
      originWhitelist: ['*'],
      onShouldStartLoadWithRequest: ({ url, isTopFrame }) =>
        isWebUrl(url) || (isTopFrame === false && url.startsWith('about:')),
      onOpenWindow: ({ nativeEvent: { targetUrl } }) => {
        if (isWebUrl(targetUrl)) ref.current?.injectJavaScript(buildNavigationScript(targetUrl));
      },
      onNavigationStateChange: ({ url, canGoBack }) => {
        if (isWebUrl(url)) setHistory({ url, canGoBack });
      },
      onLoadProgress: ({ nativeEvent }) => setProgress(nativeEvent.progress),
      onError: fail,
      onHttpError: ({ nativeEvent }) => isMissingPage(nativeEvent.statusCode) && fail(),
      onRenderProcessGone: fail,
      onContentProcessDidTerminate: fail,
      allowsBackForwardNavigationGestures: true,
    },
  };
}

/** Opens a new window's link in place. Setting `source` would do nothing the second time. */
function buildNavigationScript(url: string): string {
  return `window.location.assign(${JSON.stringify(url)}); true;`;
}
