import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { BRAND_ARTWORKS } from './brandArtworks';
import { CULTIVAR_ARTWORKS } from './cultivarArtworks';
import { buildImageIndex, IMAGE_INDEX_PATH } from './imageIndex';
import { PHOTO_ARTWORKS } from './photoArtworks';
import { launchBrowser, openRenderPage, renderPng } from './renderPage';
import type { Artwork } from './renderRequest';

const ARTWORK_GROUPS = {
  brand: BRAND_ARTWORKS,
  cultivars: CULTIVAR_ARTWORKS,
  photos: PHOTO_ARTWORKS,
};

/** Returns the artworks whose id or group name is `selector`. */
function selectArtworks(selector: string): Artwork[] {
  const artworks = Object.entries(ARTWORK_GROUPS).flatMap(
    ([groupName, group]) =>
      group.filter(({ id }) => selector === id || selector === groupName)
  );
  if (artworks.length === 0) {
    throw new Error(
      `"${selector}" is neither an image id nor one of: ${Object.keys(ARTWORK_GROUPS).join(', ')}`
    );
  }
  return artworks;
}

async function renderImages(): Promise<void> {
  const { positionals } = parseArgs({ allowPositionals: true });
  const selectors =
    positionals.length > 0 ? positionals : Object.keys(ARTWORK_GROUPS);
  const artworks = selectors.flatMap(selectArtworks);

  const browser = await launchBrowser();
  try {
    const page = await openRenderPage(browser);
    for (const { outputPath, request, encodeImage } of artworks) {
      const image = await encodeImage(await renderPng(page, request));
      await mkdir(path.dirname(outputPath), { recursive: true });
      await writeFile(outputPath, image);
      console.log(`${outputPath} ${Math.round(image.length / 1000)} kB`);
    }
  } finally {
    await browser.close();
  }
  await writeFile(IMAGE_INDEX_PATH, await buildImageIndex());
}

renderImages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
