import { formatElapsedTime } from '@/utils/formatting';
import { drawLines, SANS_FONT, STATUS_BAR_HEIGHT } from './drawing';
import { createHandwritingScene } from './handwritingScene';
import { createMotionScene } from './motionScene';
import {
  SCENE_FRAME_RATE,
  type DrawFrame,
  type SceneContext,
  type SceneFactory,
  type Viewport,
} from './scene';
import { createScrollingScene } from './scrollingScene';
import { createSlidesScene } from './slidesScene';
import { createTypingScene } from './typingScene';

export const SCENE_NAMES = ['handwriting', 'typing', 'slides', 'scrolling', 'motion'] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

export interface SceneOptions {
  /** Canvas pixels per CSS pixel. Defaults to 1. */
  pixelRatio?: number;
  /** Draws the red capture banner, whose timer changes once a second. */
  hasBanner?: boolean;
}

const SCENE_FACTORIES: Record<SceneName, SceneFactory> = {
  handwriting: createHandwritingScene,
  typing: createTypingScene,
  slides: createSlidesScene,
  scrolling: createScrollingScene,
  motion: createMotionScene,
};

const BANNER_HEIGHT = 32;

function drawBanner(context: SceneContext, { width }: Viewport, frameIndex: number): void {
  const timerText = formatElapsedTime(Math.floor(frameIndex / SCENE_FRAME_RATE));
  context.fillStyle = '#c62828';
  context.fillRect(0, STATUS_BAR_HEIGHT, width, BANNER_HEIGHT);
  drawLines(context, [`● 螢幕分享中　${timerText}`], width / 2, STATUS_BAR_HEIGHT, {
    font: `16px ${SANS_FONT}`,
    lineHeight: BANNER_HEIGHT,
    color: '#fff',
    align: 'center',
  });
}

/**
 * Returns a function that draws any frame of a sample screen over the whole canvas of `context`.
 * Every scene loops. Create a new renderer after resizing the canvas.
 */
export function createSceneRenderer(
  context: SceneContext,
  sceneName: SceneName,
  { pixelRatio = 1, hasBanner = false }: SceneOptions = {},
): DrawFrame {
  const viewport = { width: context.canvas.width / pixelRatio, height: context.canvas.height / pixelRatio };
  const drawScene = SCENE_FACTORIES[sceneName](context, viewport);

  return (frameIndex) => {
    context.save();
    context.scale(pixelRatio, pixelRatio);
    drawScene(frameIndex);
    if (hasBanner) drawBanner(context, viewport, frameIndex);
    context.restore();
  };
}
