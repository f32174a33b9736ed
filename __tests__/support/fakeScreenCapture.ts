import { getChunkRectangles } from '@/services/capture/chunkGrid';
import { getScaledSize } from '@dev/fakes/canvasScreenCapture';

/**
 * Follows the native contract, with a short string in place of each JPEG.
 * With `isAnimated`, the first chunk changes on every pull.
 */
export function createFakeScreenCapture({
  width = 2160,
  height = 1620,
  isAnimated = true,
  captureScope = 'screen',
} = {}) {
  const endListeners = new Set();
  let screenSize = { width, height };
  let screenVersion = 0;
  let previousPullKey = null;
  let settleStart = null;

  const screenCapture = {
    captureScope,
    isCapturing: false,
    /** The system dialog's answer. With null, the dialog stays open until answerSystemDialog(). */
    systemAnswer: 'started',

    startCapture: jest.fn(() => {
      const start = new Promise((resolve) => (settleStart = resolve));
      if (screenCapture.systemAnswer) screenCapture.answerSystemDialog(screenCapture.systemAnswer);
      return start;
    }),
    captureFrame: jest.fn(async (options) => {
      if (isAnimated) screenVersion += 1;
      const pullKey = JSON.stringify([options, screenSize, screenVersion]);
      if (!screenCapture.isCapturing || pullKey === previousPullKey) return null;
      previousPullKey = pullKey;
      const size = getScaledSize(screenSize, options.maxDimension);
      const chunks = getChunkRectangles(size, options).map((_, index) =>
        btoa(`${size.width}x${size.height} #${index} v${index === 0 ? screenVersion : 0}`),
      );
      return { ...size, chunks };
    }),
    async stopCapture() {
      screenCapture.answerSystemDialog('cancelled');
      screenCapture.isCapturing = false;
      previousPullKey = null;
    },
    addEndListener(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },

    answerSystemDialog(result) {
      if (!settleStart) return;
      screenCapture.isCapturing = result === 'started';
      settleStart(result);
      settleStart = null;
    },
    changeScreen() {
      screenVersion += 1;
    },
    rotateScreen() {
      screenSize = { width: screenSize.height, height: screenSize.width };
    },
    endFromSystem() {
      if (!screenCapture.isCapturing) return;
      screenCapture.isCapturing = false;
      endListeners.forEach((listener) => listener());
    },
  };
  return screenCapture;
}
