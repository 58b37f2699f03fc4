export function createCanvasContext(
  width: number,
  height: number
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  // This option selects the CPU rasterizer, which is faster than SwiftShader.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('canvas has no 2d context');
  return context;
}
