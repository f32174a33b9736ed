import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '@tests/support/fakeDevice';
import { advanceAppTime, renderFakeHubApp, renderJoinedFakeHubApp } from '@tests/support/fakeHubApp';
import { pressButton, typeText } from '@tests/support/renderApp';

jest.useFakeTimers();

async function renderWithTypedNote() {
  const app = await renderJoinedFakeHubApp();
  await pressButton(/書包/);
  await pressButton('新增筆記');
  typeText('筆記標題', '明天交作業');
  typeText('筆記內容', '<div>光合作用</div>');
  return app;
}

describe('the editor', () => {
  it.each([
    { event: 'going back', emitEvent: () => pressButton('返回') },
    { event: 'the background', emitEvent: ({ device }) => act(async () => device.setForeground(false)) },
    { event: 'a relay', emitEvent: ({ hub }) => act(async () => hub.startRelay()) },
    { event: 'removal', emitEvent: ({ hub }) => act(async () => hub.setMembershipStatus('kicked')) },
  ])('saves every character at once on $event', async ({ emitEvent }) => {
    const app = await renderWithTypedNote();

    await emitEvent(app);

    expect([...app.device.storage.entries.values()].join()).toContain(
      '"title":"明天交作業","bodyHtml":"<div>光合作用</div>"',
    );
  });

  it('still has the same note open after a relay', async () => {
    const { hub } = await renderWithTypedNote();
    await advanceAppTime(200);

    await act(async () => hub.startRelay());
    await act(async () => hub.stopRelay());

    expect(screen.getByLabelText('筆記內容')).toHaveDisplayValue('<div>光合作用</div>');
  });

  it('restores unsaved text after its renderer crashes', async () => {
    await renderWithTypedNote();

    fireEvent(screen.getByLabelText('筆記內容'), 'renderProcessGone');

    expect(screen.getByLabelText('筆記內容')).toHaveDisplayValue('<div>光合作用</div>');
  });

  it('shows a failed save', async () => {
    const { device } = await renderWithTypedNote();
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await advanceAppTime(1_000);

    expect(screen.getByText('儲存失敗')).toBeOnTheScreen();
  });

  it('shows a notice when an edit exceeds 200 KB', async () => {
    await renderWithTypedNote();

    typeText('筆記內容', '字'.repeat(70_000));

    expect(screen.getByText('這篇筆記寫滿了')).toBeOnTheScreen();
  });

  it('restores the previous body when an edit exceeds 200 KB', async () => {
    await renderWithTypedNote();

    typeText('筆記內容', '字'.repeat(70_000));

    expect(screen.getByLabelText('筆記內容')).toHaveDisplayValue('<div>光合作用</div>');
  });

  it('deletes the note after confirmation', async () => {
    await renderWithTypedNote();

    await pressButton('刪除筆記');
    await pressButton('刪除');

    expect(screen.getByText('還沒有筆記，點一下「＋」開始寫')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  async function renderWithListedNote() {
    const app = await renderWithTypedNote();
    await pressButton('返回');
    return app;
  }

  it('renames a note from a long press', async () => {
    await renderWithListedNote();
    fireEvent(screen.getByText('明天交作業'), 'longPress');
    await pressButton('重新命名');

    typeText('新的名稱', '自然筆記');
    await pressButton('儲存');

    expect(screen.getByText('自然筆記')).toBeOnTheScreen();
  });

  it('exports a note from its menu', async () => {
    const { device } = await renderWithListedNote();
    await pressButton('「明天交作業」的更多選項');

    await pressButton('匯出');

    expect(device.fileSharing.shareText.mock.calls).toMatchObject([[{ fileName: '明天交作業.html' }]]);
  });

  it('keeps the note when Back closes the delete confirmation', async () => {
    const { views } = await renderWithListedNote();
    await pressButton('「明天交作業」的更多選項');
    await pressButton('刪除');

    act(views.pressBack);

    expect(screen.getByText('明天交作業')).toBeOnTheScreen();
  });

  it('shows the query when a search has no results', async () => {
    await renderWithListedNote();

    typeText('搜尋筆記', '恐龍');

    expect(screen.getByText('找不到「恐龍」')).toBeOnTheScreen();
  });

  it('shows the count of unreadable records', async () => {
    const device = createFakeDevice();
    device.storage.entries.set('notes/damaged', '{');
    await renderFakeHubApp({ device });

    await pressButton('書包');

    expect(screen.getByText('有 1 個項目讀不出來')).toBeOnTheScreen();
  });
});
