import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createFakeViews } from './fakeViews';

export async function renderApp({ hubClient, device, views = createFakeViews() }) {
  const reportError = jest.fn();
  const view = render(<App hub={hubClient} device={device} views={views} reportError={reportError} />);
  await view.findAllByRole('heading');
  return { view, device, views, reportError };
}

export function pressButton(name) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

export function selectTab(name) {
  return act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function scanQrCode(qrText) {
  return act(async () => fireEvent(screen.getByTestId('qr-scanner'), 'scan', qrText));
}

export async function submitName(name) {
  await screen.findByLabelText('你的名字');
  typeText('你的名字', name);
  await pressButton('加入課堂');
}

export async function joinByQrCode(qrText, name = '小明') {
  await scanQrCode(qrText);
  await submitName(name);
  // An open request can cover the Classroom home as soon as it connects.
  await screen.findByText('已連線', { includeHiddenElements: true });
}
