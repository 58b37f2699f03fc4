import sharp from 'sharp';
import { type Coloring, getAppearance } from './appearance';
import { SKIN_COLORS } from './palette';
import type {
  Artwork,
  BranchItem,
  BranchSubject,
  PottedPlantSubject,
} from './renderRequest';

const PHOTO_WIDTH = 1024;
const SUPERSAMPLING_FACTOR = 1.5;
const FIRST_SEED = 209_458;
const SEED_STEP = 104_729;

const YOUNG = { base: SKIN_COLORS.lime };
const GREEN = { base: SKIN_COLORS.grass, tip: SKIN_COLORS.lime };
const TURNING = { base: SKIN_COLORS.lime, tip: SKIN_COLORS.orange };
const ORANGE = { base: SKIN_COLORS.amber, tip: SKIN_COLORS.scarlet };
const RIPE = { base: SKIN_COLORS.red };

function buildPod(
  coloring: Coloring,
  position: BranchItem['position'],
  scale: number
): BranchItem {
  return { coloring, position, scale };
}

function buildFlower(
  position: BranchItem['position'],
  scale: number
): BranchItem {
  return { coloring: null, position, scale };
}

function buildBranch(...items: BranchItem[]): BranchSubject {
  return {
    kind: 'branch',
    appearance: getAppearance('carolina-reaper'),
    items,
  };
}

/** One Carolina Reaper plant through a season, by file name. */
const SUBJECTS: Record<string, BranchSubject | PottedPlantSubject> = {
  '01-seedling': {
    kind: 'pottedPlant',
    leafCount: 3,
    leafLength: 0.9,
    pitch: 0.72,
    scale: 1.55,
  },
  '02-true-leaves': {
    kind: 'pottedPlant',
    leafCount: 4,
    leafLength: 3.3,
    pitch: 0.62,
    scale: 1.25,
  },
  '03-young-plant': {
    kind: 'pottedPlant',
    leafCount: 10,
    leafLength: 5.4,
    pitch: 0.7,
    scale: 0.92,
  },
  '04-potted-up': {
    kind: 'pottedPlant',
    leafCount: 17,
    leafLength: 6.6,
    pitch: 0.6,
    scale: 0.76,
  },
  '05-leaves': {
    kind: 'pottedPlant',
    leafCount: 22,
    leafLength: 8,
    pitch: 1.15,
    scale: 0.9,
  },
  '06-growing-tip': {
    kind: 'pottedPlant',
    leafCount: 13,
    leafLength: 7,
    pitch: 0.95,
    scale: 1.15,
  },
  '07-first-flower': buildBranch(buildFlower([0, 0, 1], 2.2)),
  '08-flowers': buildBranch(
    buildFlower([-2.9, 0.2, 0.6], 1.35),
    buildFlower([0.1, -0.6, 1], 1.7),
    buildFlower([3.1, 0.7, 0.4], 1.25)
  ),
  '09-fruit-set': buildBranch(
    buildPod(YOUNG, [-2.6, 1, 0.4], 0.65),
    buildPod(YOUNG, [0, 0.7, 1], 1),
    buildFlower([2.9, 0.4, 0.5], 1.2)
  ),
  '10-green-pods': buildBranch(
    buildPod(GREEN, [-1.5, 1.3, 1], 1.7),
    buildPod(YOUNG, [2.2, 1.5, 0.3], 1.3)
  ),
  '11-turning': buildBranch(
    buildPod(GREEN, [-3.2, 1.3, 0], 1.2),
    buildPod(TURNING, [0, 1.2, 1], 1.75),
    buildPod(GREEN, [3.3, 1.5, 0], 1.1)
  ),
  '12-orange-pods': buildBranch(
    buildPod(ORANGE, [1.5, 1.3, 1], 1.7),
    buildPod(TURNING, [-2.2, 1.3, 0.3], 1.3)
  ),
  '13-first-ripe-pod': buildBranch(
    buildPod(RIPE, [-1, 1.5, 1.2], 2),
    buildPod(TURNING, [2.9, 1.4, 0], 1.25)
  ),
  '14-ripe-pods': buildBranch(
    buildPod(RIPE, [-3.3, 1.25, -0.1], 1.15),
    buildPod(RIPE, [0, 1.45, 1.4], 1.65),
    buildPod(ORANGE, [3.3, 0.85, 0], 1.15)
  ),
};

function encodePhoto(renderedPng: Buffer): Promise<Buffer> {
  return sharp(renderedPng)
    .resize(PHOTO_WIDTH)
    .jpeg({ quality: 77, mozjpeg: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

export const PHOTO_ARTWORKS: Artwork[] = Object.entries(SUBJECTS).map(
  ([id, subject], index) => ({
    id,
    outputPath: `dev/photos/${id}.jpg`,
    request: {
      subject,
      seed: FIRST_SEED + index * SEED_STEP,
      width: PHOTO_WIDTH * SUPERSAMPLING_FACTOR,
    },
    encodeImage: encodePhoto,
  })
);
