import { createOffscreenContext } from './canvas';
import { createRandom } from './random';
import type { DrawFrame, SceneContext, Viewport } from './scene';

const TEXTURE_SIZE = 2048;
const MAX_OCTAVE_SIZE = 1024;
/** The pan reverses after this many frames. */
const PAN_FRAME_COUNT = 500;
/** The longest viewport edge that the unscaled texture covers during the whole pan. */
const COVERED_EDGE_LENGTH = 1280;

function createOctave(gridSize: number, getRandom: () => number): OffscreenCanvas {
  const context = createOffscreenContext(gridSize, gridSize);
  const image = context.createImageData(gridSize, gridSize);
  const chromaAmplitude = gridSize <= 32 ? 70 : 20;
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const luma = 48 + getRandom() * 160;
    for (let channel = 0; channel < 3; channel++) {
      image.data[offset + channel] = luma + (getRandom() - 0.5) * chromaAmplitude;
    }
    image.data[offset + 3] = 255;
  }
  context.putImageData(image, 0, 0);
  return context.canvas;
}

/** Multi-octave value noise, which approximates a photograph's spectrum. */
function createNoiseTexture(): OffscreenCanvas {
  const getRandom = createRandom(5);
  const context = createOffscreenContext(TEXTURE_SIZE, TEXTURE_SIZE);
  context.imageSmoothingQuality = 'high';
  for (let gridSize = 4; gridSize <= MAX_OCTAVE_SIZE; gridSize *= 2) {
    context.drawImage(createOctave(gridSize, getRandom), 0, 0, TEXTURE_SIZE, TEXTURE_SIZE);
    context.globalCompositeOperation = 'overlay';
    context.globalAlpha = gridSize < 128 ? 0.55 : 0.3;
  }
  return context.canvas;
}

/** A full-screen pan and zoom, in which every pixel changes in every frame. */
export function createMotionScene(context: SceneContext, { width, height }: Viewport): DrawFrame {
  const texture = createNoiseTexture();
  const scale = Math.max(COVERED_EDGE_LENGTH, width, height) / COVERED_EDGE_LENGTH;

  return (frameIndex) => {
    const panIndex = PAN_FRAME_COUNT - Math.abs(PAN_FRAME_COUNT - (frameIndex % (2 * PAN_FRAME_COUNT)));
    const size = scale * TEXTURE_SIZE * (1 + panIndex / 1500);
    const x = scale * (-300 - 250 * Math.sin(panIndex / 40));
    const y = scale * -2.7 * panIndex;
    context.drawImage(texture, x, y, size, size);
  };
}
