import { screen, waitFor } from '@testing-library/react-native';
import { renderJoinedApp } from '@tests/support/emulatorApp';
import { pressButton } from '@tests/support/renderApp';

describe('acceptance check 12: cloud link', () => {
  async function openPublishedLink() {
    const app = await renderJoinedApp();
    await app.teacher.publishLinks([{ title: '練習網站', url: 'https://127.0.0.1/lesson' }]);
    await screen.findByText('老師分享了 1 個網站');
    await pressButton(/雲端連結/);
    await pressButton(/練習網站/);
    return app;
  }

  it('opens the link in the in-app browser', async () => {
    await openPublishedLink();

    expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: 'https://127.0.0.1/lesson' });
  });

  it('returns to the list when the browser is closed', async () => {
    await openPublishedLink();

    await pressButton('關閉網頁');

    expect(screen.getByRole('heading', { name: '雲端連結' })).toBeOnTheScreen();
  });

  it('acknowledges links_update', async () => {
    const { getAckStatuses } = await openPublishedLink();

    await waitFor(() => expect(getAckStatuses()).toEqual(['received']));
  });
});
