import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { CULTIVARS } from '@/domain/cultivarCatalog';
import { getAppearance } from '@/scripts/images/appearance';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const IMAGE_DIRECTORY = path.join(ASSET_DIRECTORY, 'cultivars');

const imageAssets = CULTIVARS.map(cultivar => cultivar.imageAsset);
const fileNames = readdirSync(IMAGE_DIRECTORY);
const images = fileNames.map(fileName =>
  readFileSync(path.join(IMAGE_DIRECTORY, fileName))
);

describe('cultivar images', () => {
  it('has an image for each cultivar', () => {
    expect(imageAssets.filter(name => !fileNames.includes(name))).toEqual([]);
  });

  it('has no image without a cultivar', () => {
    expect(fileNames.filter(name => !imageAssets.includes(name))).toEqual([]);
  });

  it('has no two identical images', () => {
    const distinctImages = new Set(
      images.map(image => image.toString('base64'))
    );

    expect(distinctImages.size).toBe(CULTIVARS.length);
  });

  it('totals less than 6 MB', () => {
    expect(Buffer.concat(images).length).toBeLessThan(6_000_000);
  });

  it('stores each image as a transparent 768 px square WebP', async () => {
    for (const image of images) {
      expect(await sharp(image).metadata()).toMatchObject({
        format: 'webp',
        width: 768,
        height: 768,
        hasAlpha: true,
      });
    }
  });

  it('imports each image in the generated index', () => {
    // Only Metro can evaluate the index, because it imports WebP files.
    const source = readFileSync(
      path.join(ASSET_DIRECTORY, 'cultivarImages.ts'),
      'utf8'
    );

    expect(
      imageAssets.filter(name => !source.includes(`'./cultivars/${name}'`))
    ).toEqual([]);
  });
});

describe('getAppearance', () => {
  it('has a valid row for each cultivar', () => {
    expect(() => CULTIVARS.map(({ id }) => getAppearance(id))).not.toThrow();
  });

  it.each([
    ['solid', 'carolina-reaper', 0, { base: '#c8100e' }],
    ['ripening', 'carolina-reaper', 1, { base: '#7fae24', tip: '#f26f0c' }],
    ['striped', 'fish-pepper', 0, { base: '#ece2ae', stripe: '#32741f' }],
  ])('parses a %s color', (_kind, cultivarId, podIndex, expected) => {
    expect(getAppearance(cultivarId).colors[podIndex]).toEqual(expected);
  });

  it('rejects an id without a row', () => {
    expect(() => getAppearance('pepper-x')).toThrow(
      'appearances.csv has no row with id "pepper-x"'
    );
  });
});
