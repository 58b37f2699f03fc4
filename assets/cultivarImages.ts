/** Maps a cultivar's `imageAsset` to its bundled image. */
export const CULTIVAR_IMAGES: Record<string, number> = {};
