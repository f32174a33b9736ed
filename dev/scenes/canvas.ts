function requireContext<Context>(context: Context | null): Context {
  if (!context) throw new Error("getContext('2d') returned null.");
  return context;
}

export function getCanvasContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  return requireContext(canvas.getContext('2d'));
}

export function createOffscreenContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  return requireContext(new OffscreenCanvas(width, height).getContext('2d'));
}
