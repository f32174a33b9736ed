import { useEffect, useRef, useState } from 'react';
import type { DeviceWebViewProps, WebViewHandle } from '@/device/deviceViews';
import { isAllowedInBrowser, toHttpsUrl } from '@/utils/urls';

/** A page that crashes its renderer again within this time gets the error page in place of another reload. */
const CRASH_LOOP_WINDOW_MS = 30_000;

export type BrowserError = 'network' | 'http' | 'insecure' | 'crashed';

export interface Browser {
  currentUrl: string;
  progress: number;
  canGoBack: boolean;
  error: BrowserError | null;
  /** A navigation was refused, and the current page is still shown. */
  hasBlockedNavigation: boolean;
  /** Changes when the web view must be mounted again. */
  webViewKey: number;
  webViewProps: DeviceWebViewProps;
  goBack(): void;
  reloadPage(): void;
  dismissBlockedNavigation(): void;
}

const RESTRICTION_PROPS: DeviceWebViewProps = {
  // The web view passes a URL outside this list to another app, without calling onShouldStartLoadWithRequest.
  originWhitelist: ['*'],
  mixedContentMode: 'never',
  mediaCapturePermissionGrantType: 'deny',
  // The menu of a link preview can open Safari.
  allowsLinkPreview: false,
  // A full-screen video would cover the capture banner.
  allowsInlineMediaPlayback: true,
};

/** `initialUrl` must be https, because Android skips onShouldStartLoadWithRequest for the first load. */
export function useBrowser(initialUrl: string, isInFront: boolean): Browser {
  const webView = useRef<WebViewHandle>(null);
  const lastCrashAt = useRef(-Infinity);
  const [mount, setMount] = useState({ key: 0, source: { uri: initialUrl } });
  const [currentUrl, setCurrentUrl] = useState(initialUrl);
  const [canGoBack, setCanGoBack] = useState(false);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<BrowserError | null>(null);
  const [hasBlockedNavigation, setHasBlockedNavigation] = useState(false);

  // Keyboard.dismiss() does not reach a web view, whose keyboard would stay above an overlay.
  useEffect(() => {
    if (!isInFront) webView.current?.injectJavaScript('document.activeElement?.blur(); true;');
  }, [isInFront]);

  function remountWebView(): void {
    setError(null);
    setProgress(0);
    setCanGoBack(false);
    setMount({ key: mount.key + 1, source: { uri: currentUrl } });
  }

  function trackUrl(url: string | null): void {
    setCurrentUrl((previousUrl) => toHttpsUrl(url ?? '') ?? previousUrl);
  }

  function handleCrash(): void {
    const isCrashLoop = Date.now() - lastCrashAt.current < CRASH_LOOP_WINDOW_MS;
    lastCrashAt.current = Date.now();
    setCanGoBack(false);
    if (isCrashLoop) setError('crashed');
    else remountWebView();
  }

  const webViewProps: DeviceWebViewProps = {
    ...RESTRICTION_PROPS,
    ref: webView,
    source: mount.source,
    // Android omits isTopFrame.
    onShouldStartLoadWithRequest({ url, isTopFrame = true }) {
      const isAllowed = isAllowedInBrowser(url);
      if (isTopFrame) setHasBlockedNavigation(!isAllowed);
      // A page with an error status can redirect by itself, as a bot check does.
      if (isTopFrame && isAllowed) setError(null);
      return isAllowed;
    },
    onOpenWindow({ nativeEvent }) {
      const url = toHttpsUrl(nativeEvent.targetUrl);
      if (url) webView.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
      else setHasBlockedNavigation(true);
    },
    onNavigationStateChange(navigationState) {
      trackUrl(navigationState.url);
      setCanGoBack(navigationState.canGoBack);
      // Android skips onShouldStartLoadWithRequest for a form POST.
      // iOS reports an empty URL before the first page commits.
      if (navigationState.url === '' || isAllowedInBrowser(navigationState.url)) return;
      webView.current?.stopLoading();
      setError((currentError) => currentError ?? 'insecure');
    },
    onLoadProgress({ nativeEvent }) {
      // After a cancelled navigation on iOS, only this event reports the URL of the page that remains.
      trackUrl(nativeEvent.url);
      setProgress(nativeEvent.progress);
    },
    onError(event) {
      // Suppresses the library's own error page, which is in English.
      event.preventDefault();
      setError('network');
    },
    onHttpError: () => setError('http'),
    onRenderProcessGone: handleCrash,
    onContentProcessDidTerminate: handleCrash,
  };

  return {
    currentUrl,
    progress,
    canGoBack,
    error,
    hasBlockedNavigation,
    webViewKey: mount.key,
    webViewProps,
    goBack() {
      setError(null);
      webView.current?.goBack();
    },
    // After a failed first load, iOS has no page to reload.
    reloadPage: () => (error ? remountWebView() : webView.current?.reload()),
    dismissBlockedNavigation: () => setHasBlockedNavigation(false),
  };
}
