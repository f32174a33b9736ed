import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createFakeHub } from '@tests/support/fakeHub';
import { renderJoinedFakeHubApp } from '@tests/support/fakeHubApp';
import { pressButton } from '@tests/support/renderApp';

jest.useFakeTimers();

async function renderLinks(...links) {
  const app = await renderJoinedFakeHubApp();
  await pressButton(/雲端連結/);
  await act(async () => app.hub.publishLinks(...links));
  return app;
}

describe('the home tile', () => {
  it('does not report an empty list before the list has loaded', async () => {
    const hub = createFakeHub();
    const { openConnection } = hub.client;
    hub.client.openConnection = (options) => ({ ...openConnection(options), listenToLinks: () => noop });

    await renderJoinedFakeHubApp({ hub });

    expect(screen.getByRole('button', { name: /雲端連結/ })).toHaveTextContent(/上課用的學習網站/);
  });
});

describe('the list', () => {
  it('has an empty state', async () => {
    await renderLinks();

    expect(screen.getByText('老師還沒有分享連結')).toBeOnTheScreen();
  });

  it('shows the domain of a link', async () => {
    await renderLinks({ title: '練習網站', url: 'https://site.invalid/lesson?id=1' });

    expect(screen.getByText('site.invalid')).toBeOnTheScreen();
  });

  it('disables a link that is not https, with the reason', async () => {
    await renderLinks({ title: '舊網站', url: 'http://site.invalid/' });

    expect(screen.getByRole('button', { name: '不是安全的 https 網址，沒辦法開啟' })).toBeDisabled();
  });
});

describe('the browser', () => {
  async function renderBrowser() {
    const { views } = await renderLinks({ title: '練習網站', url: 'https://site.invalid/' });
    await pressButton('練習網站');
    return views;
  }

  function emitWebViewEvent(eventName, event) {
    return fireEvent(screen.getByTestId('web-view'), eventName, event);
  }

  it.each([
    { url: 'https://other.invalid/', expected: true },
    { url: 'about:blank', expected: true },
    { url: 'http://site.invalid/', expected: false },
    { url: 'intent://scan/#Intent;end', expected: false },
    { url: 'tel:000', expected: false },
    { url: 'file:///data', expected: false },
  ])('returns $expected for a navigation to $url', async ({ url, expected }) => {
    await renderBrowser();

    expect(emitWebViewEvent('shouldStartLoadWithRequest', { url, isTopFrame: true })).toBe(expected);
  });

  it('shows a notice for a blocked navigation on Android, which omits isTopFrame', async () => {
    await renderBrowser();

    emitWebViewEvent('shouldStartLoadWithRequest', { url: 'http://site.invalid/' });

    expect(screen.getByText('這不是安全的 https 網址，所以沒有開啟。')).toBeOnTheScreen();
  });

  it('removes its error page when the page redirects', async () => {
    await renderBrowser();
    const { onShouldStartLoadWithRequest } = screen.getByTestId('web-view').props;
    emitWebViewEvent('httpError');

    act(() => onShouldStartLoadWithRequest({ url: 'https://site.invalid/2', isTopFrame: true }));

    expect(screen.queryByText('這個網頁打不開')).toBeNull();
  });

  it('allowlists every origin, so that the web view passes no URL to another app', async () => {
    await renderBrowser();

    expect(screen.getByTestId('web-view')).toHaveProp('originWhitelist', ['*']);
  });

  it('denies media capture', async () => {
    await renderBrowser();

    expect(screen.getByTestId('web-view')).toHaveProp('mediaCapturePermissionGrantType', 'deny');
  });

  it.each([
    { targetUrl: 'https://other.invalid/', expected: [['location.assign("https://other.invalid/"); true;']] },
    { targetUrl: 'javascript:run()', expected: [] },
  ])('loads a new window for $targetUrl in place only if it is https', async ({ targetUrl, expected }) => {
    const { webViewHandle } = await renderBrowser();

    emitWebViewEvent('openWindow', { nativeEvent: { targetUrl } });

    expect(webViewHandle.injectJavaScript.mock.calls).toEqual(expected);
  });

  it('hides a page that reached http without onShouldStartLoadWithRequest', async () => {
    await renderBrowser();

    emitWebViewEvent('navigationStateChange', { url: 'http://site.invalid/form', canGoBack: true });

    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('shows the domain of the current page', async () => {
    await renderBrowser();

    emitWebViewEvent('navigationStateChange', { url: 'https://other.invalid/', canGoBack: true });

    expect(screen.getByText('other.invalid')).toBeOnTheScreen();
  });

  it("closes the page's keyboard when a relay covers it", async () => {
    const { hub, views } = await renderLinks({ title: '練習網站', url: 'https://site.invalid/' });
    await pressButton('練習網站');

    await act(async () => hub.startRelay());

    expect(views.webViewHandle.injectJavaScript).toHaveBeenCalledWith(
      'document.activeElement?.blur(); true;',
    );
  });

  it('goes to the previous page on Back', async () => {
    const { pressBack, webViewHandle } = await renderBrowser();
    emitWebViewEvent('navigationStateChange', { url: 'https://site.invalid/2', canGoBack: true });

    act(pressBack);

    expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);
  });

  it.each(['error', 'httpError'])('shows its error page on %s', async (eventName) => {
    await renderBrowser();

    emitWebViewEvent(eventName, { preventDefault: jest.fn() });

    expect(screen.getByText('這個網頁打不開')).toBeOnTheScreen();
  });

  it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
    'loads the current page again after %s',
    async (eventName) => {
      await renderBrowser();
      emitWebViewEvent('navigationStateChange', { url: 'https://site.invalid/2', canGoBack: true });

      emitWebViewEvent(eventName);

      expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: 'https://site.invalid/2' });
    },
  );

  it('stops reloading a page that crashes twice', async () => {
    await renderBrowser();

    emitWebViewEvent('renderProcessGone');
    emitWebViewEvent('renderProcessGone');

    expect(screen.getByText('這個網頁一直停止回應，請稍後再試一次。')).toBeOnTheScreen();
  });
});
