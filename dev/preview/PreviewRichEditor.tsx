import type { ReactNode } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';
import type { Unsubscribe } from '@/utils/subscriptions';
import { addDomListener } from './domEvents';

/** The members through which RichEditor exchanges messages with its web view. Its types omit them. */
interface WebViewBridge {
  setRef(webView: { postMessage(message: string): void }): void;
  onMessage(event: { nativeEvent: { data: unknown } }): void;
  init(): void;
}

/** The real editor and its real page, with an iframe in place of the web view. */
export class PreviewRichEditor extends RichEditor {
  private readonly bridge = this as unknown as WebViewBridge;

  private readonly connectFrame = (frame: HTMLIFrameElement): Unsubscribe => {
    this.bridge.setRef({ postMessage: (message) => frame.contentWindow?.postMessage(message, '*') });
    return addDomListener(window, 'message', (event) => {
      if (event instanceof MessageEvent && event.source === frame.contentWindow) {
        this.bridge.onMessage({ nativeEvent: event });
      }
    });
  };

  override render(): ReactNode {
    return (
      <iframe
        ref={this.connectFrame}
        title="筆記編輯器"
        srcDoc={this.props.html}
        onLoad={this.bridge.init}
        style={{ flex: 1, minHeight: 0, border: 0 }}
      />
    );
  }
}
