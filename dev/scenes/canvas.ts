export function createOffscreenContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`No 2D context is available for width=${width}, height=${height}.`);
  return context;
}
