import { mkdir, rm, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { GUIDE_CATEGORIES } from '@/domain/guide';
import { sumBy } from '@/utils/collections';
import { formatByteCount } from '@/utils/numberFormat';
import { compileArticles, extractPests } from './guides/compileArticles';
import { createImageMapSource, getDrawingName } from './guides/imageMap';
import { renderDrawing } from './guides/renderDrawing';

const IMAGE_DIRECTORY = 'assets/guides';

async function writeFormattedFile(
  filePath: string,
  source: string
): Promise<void> {
  const options = { ...(await resolveConfig(filePath)), filepath: filePath };
  await writeFile(filePath, await format(source, options));
}

/** Compiles and renders before it writes, so that an invalid source changes no asset. */
async function buildGuides(): Promise<void> {
  const articles = compileArticles();
  const pests = extractPests(articles);
  const imageNames = [
    ...GUIDE_CATEGORIES,
    ...articles.map(({ id }) => id),
  ].sort();
  const images = await Promise.all(
    imageNames.map(async name => ({
      name,
      bytes: await renderDrawing(getDrawingName(name)),
    }))
  );

  await writeFormattedFile('assets/guides.json', JSON.stringify(articles));
  await writeFormattedFile('assets/pests.json', JSON.stringify(pests, null, 2));
  await writeFormattedFile(
    'assets/guideImages.ts',
    createImageMapSource(imageNames)
  );
  await rm(IMAGE_DIRECTORY, { recursive: true, force: true });
  await mkdir(IMAGE_DIRECTORY);
  for (const { name, bytes } of images) {
    await writeFile(`${IMAGE_DIRECTORY}/${name}.webp`, bytes);
  }

  const byteCount = sumBy(images, image => image.bytes.length);
  console.log(
    `Built ${articles.length} articles and ${images.length} images (${formatByteCount(byteCount)})`
  );
}

void buildGuides();
