import sharp, { type Sharp } from 'sharp';
import { type Appearance, getAppearance } from './appearance';
import { encodeIllustration } from './cultivarArtworks';
import { BRAND_COLORS, SKIN_COLORS } from './palette';
import type { Artwork } from './renderRequest';

const ICON_SIZE = 1024;
const BRAND_SEED = 8_675_309;

/** Emblem heights in pixels. Android's safe zone is a circle of 625 px. */
const EMBLEM_SIZES = { icon: 880, adaptive: 590, splash: 720 };

const RED_GREEN_PAIR: Appearance['colors'] = [
  { base: SKIN_COLORS.red },
  { base: SKIN_COLORS.green },
];

const SQUARE_BACKGROUND =
  '<rect width="100%" height="100%" fill="url(#navy)"/>';
/** At a width of 200 dp, this disc is 176 dp, inside Android's 192 dp mask. */
const DISC_BACKGROUND = '<circle cx="50%" cy="50%" r="44%" fill="url(#navy)"/>';
const NO_BACKGROUND = '';

/** Centers the emblem on `backgroundElement`, which is SVG markup. */
async function composeIcon(
  emblemPng: Buffer,
  emblemSize: number,
  backgroundElement: string
): Promise<Buffer> {
  const backgroundSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">
      <radialGradient id="navy">
        <stop stop-color="${BRAND_COLORS.lightNavy}"/>
        <stop offset="1" stop-color="${BRAND_COLORS.navy}"/>
      </radialGradient>
      ${backgroundElement}
    </svg>`;
  const emblem = await sharp(emblemPng).resize(emblemSize).toBuffer();
  return encodePng(
    sharp(Buffer.from(backgroundSvg)).composite([{ input: emblem }])
  );
}

function encodePng(image: Sharp): Promise<Buffer> {
  return image.png({ compressionLevel: 9, adaptiveFiltering: true }).toBuffer();
}

/** The App Store rejects an icon that has an alpha channel. */
async function encodeOpaqueIcon(emblemPng: Buffer): Promise<Buffer> {
  const icon = await composeIcon(
    emblemPng,
    EMBLEM_SIZES.icon,
    SQUARE_BACKGROUND
  );
  return encodePng(sharp(icon).removeAlpha());
}

/** Android reads only alpha, so the silhouette's brightness becomes its alpha. */
async function encodeMonochromeIcon(silhouettePng: Buffer): Promise<Buffer> {
  const alpha = await sharp(silhouettePng)
    .flatten()
    .extractChannel('red')
    .toBuffer();
  const emblem = await sharp({
    create: {
      width: ICON_SIZE,
      height: ICON_SIZE,
      channels: 3,
      background: 'white',
    },
  })
    .joinChannel(alpha)
    .png()
    .toBuffer();
  return composeIcon(emblem, EMBLEM_SIZES.adaptive, NO_BACKGROUND);
}

function createEmblemArtwork(
  id: string,
  kind: 'ristra' | 'ristraSilhouette',
  encodeImage: Artwork['encodeImage']
): Artwork {
  return {
    id,
    outputPath: `assets/brand/${id}.png`,
    request: { subject: { kind }, seed: BRAND_SEED, width: ICON_SIZE },
    encodeImage,
  };
}

export const BRAND_ARTWORKS: Artwork[] = [
  createEmblemArtwork('icon', 'ristra', encodeOpaqueIcon),
  createEmblemArtwork('adaptive-icon', 'ristra', png =>
    composeIcon(png, EMBLEM_SIZES.adaptive, NO_BACKGROUND)
  ),
  createEmblemArtwork(
    'monochrome-icon',
    'ristraSilhouette',
    encodeMonochromeIcon
  ),
  createEmblemArtwork('splash-light', 'ristra', png =>
    composeIcon(png, EMBLEM_SIZES.splash, DISC_BACKGROUND)
  ),
  createEmblemArtwork('splash-dark', 'ristra', png =>
    composeIcon(png, EMBLEM_SIZES.splash, NO_BACKGROUND)
  ),
  {
    id: 'welcome',
    outputPath: 'assets/brand/welcome.webp',
    request: {
      subject: {
        kind: 'welcome',
        cayenne: {
          ...getAppearance('cayenne'),
          colors: RED_GREEN_PAIR,
        },
        jalapeno: { ...getAppearance('jalapeno'), colors: RED_GREEN_PAIR },
        habanero: getAppearance('orange-habanero'),
      },
      seed: BRAND_SEED,
      width: 900,
    },
    encodeImage: encodeIllustration,
  },
];
