export type SceneContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** The area that a scene fills, in CSS pixels. */
export interface Viewport {
  width: number;
  height: number;
}

/** Repaints the whole viewport. The pixels depend only on `frameIndex`, the viewport and the fonts. */
export type DrawFrame = (frameIndex: number) => void;

/** Computes a scene's layout once. */
export type SceneFactory = (context: SceneContext, viewport: Viewport) => DrawFrame;

export const SCENE_FRAME_RATE = 10;
