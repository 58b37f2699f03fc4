import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { CULTIVARS } from '@/domain/cultivarCatalog';
import { getAppearance } from './appearance';
import type { Artwork } from './renderRequest';

const IMAGE_SIZE = 768;

/** A seed depends only on `cultivarId`, so a new cultivar changes no other image. */
function getSeed(cultivarId: string): number {
  return 1 + createHash('sha256').update(cultivarId).digest().readUIntBE(0, 3);
}

export function encodeIllustration(renderedPng: Buffer): Promise<Buffer> {
  return sharp(renderedPng)
    .webp({ quality: 80, alphaQuality: 70, smartSubsample: true })
    .toBuffer();
}

export const CULTIVAR_ARTWORKS: Artwork[] = CULTIVARS.map(
  ({ id, imageAsset }) => ({
    id,
    outputPath: `assets/cultivars/${imageAsset}`,
    request: {
      subject: { kind: 'cultivar', appearance: getAppearance(id) },
      seed: getSeed(id),
      width: IMAGE_SIZE,
    },
    encodeImage: encodeIllustration,
  })
);
