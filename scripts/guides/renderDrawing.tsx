import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { DRAWINGS } from './drawings/drawings';

const IMAGE_SIZE_PX = 600;

/** Rasterizes a drawing, whose canvas is 400 × 400 units, to a transparent WebP. */
export function renderDrawing(drawingName: string): Promise<Buffer> {
  const Drawing = DRAWINGS[drawingName];
  if (!Drawing) {
    throw new Error(`scripts/guides/drawings exports no ${drawingName}`);
  }

  const markup = renderToStaticMarkup(
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 400 400"
      width={IMAGE_SIZE_PX}
      height={IMAGE_SIZE_PX}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Drawing />
    </svg>
  );
  return sharp(Buffer.from(markup))
    .webp({ quality: 70, alphaQuality: 30, smartSubsample: true, effort: 5 })
    .toBuffer();
}
