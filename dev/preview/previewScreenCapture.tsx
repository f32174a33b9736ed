import { createRoot } from 'react-dom/client';
import type { CaptureStartResult, ScreenCapture } from '@/device/screenCapture';
import { encodeCanvas } from '@dev/fakes/canvasScreenCapture';
import { getCanvasContext } from '@dev/scenes/canvas';
import { SCENE_FRAME_RATE } from '@dev/scenes/scene';
import { createSceneRenderer } from '@dev/scenes/sceneRenderer';
import { addDomListener } from './domEvents';
import { previewOptions } from './previewOptions';
import { SharedScreenPanel, SystemConsentDialog } from './SystemPanels';

const SCREEN_SIZES = { landscape: { width: 1280, height: 800 }, portrait: { width: 800, height: 1280 } };

/** Shares a moving sample screen, behind a simulated system dialog. A click on the sample pauses it. */
export function createPreviewScreenCapture(): ScreenCapture {
  const panelRoot = createRoot(document.body.appendChild(document.createElement('div')));
  const canvas = Object.assign(document.createElement('canvas'), SCREEN_SIZES[previewOptions.orientation]);
  const drawFrame = createSceneRenderer(getCanvasContext(canvas), previewOptions.scene);
  const systemEvents = new EventTarget();
  let settleStart: ((result: CaptureStartResult) => void) | undefined;
  let startedAt = 0;
  let isPaused = false;
  canvas.style.width = '100%';
  canvas.addEventListener('click', () => {
    isPaused = !isPaused;
  });

  function requestSystemConsent(): Promise<CaptureStartResult> {
    return new Promise((resolve, reject) => {
      settleStart = resolve;
      panelRoot.render(
        <SystemConsentDialog
          onAnswer={resolve}
          onFault={() => reject(new Error('Simulated capture fault'))}
        />,
      );
    });
  }

  return {
    captureScope: previewOptions.captureScope,
    async startCapture() {
      const result = await requestSystemConsent();
      startedAt = performance.now();
      panelRoot.render(
        result === 'started' && (
          <SharedScreenPanel
            canvas={canvas}
            onSystemStop={() => systemEvents.dispatchEvent(new Event('end'))}
          />
        ),
      );
      return result;
    },
    async captureFrame(options) {
      if (!isPaused) drawFrame(Math.floor(((performance.now() - startedAt) / 1_000) * SCENE_FRAME_RATE));
      return encodeCanvas(canvas, options);
    },
    async stopCapture() {
      settleStart?.('cancelled');
      panelRoot.render(null);
    },
    addEndListener: (listener) => addDomListener(systemEvents, 'end', listener),
  };
}
