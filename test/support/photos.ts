/** Returns the names of the stored photo files and of the files that rows name. */
export async function readPhotoFileNames({
  adapters: { fileSystem },
  readRecords,
}) {
  const { photos } = await readRecords();
  return {
    stored: fileSystem
      .listFileUris(fileSystem.documentDirectoryUri)
      .map(uri => uri.split('/').at(-1)),
    recorded: photos.map(photo => photo.fileName),
  };
}

export function listCachedFileUris({ adapters: { fileSystem } }) {
  return fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
}

/** Stores `photoCount` photos without running an import. */
export async function addPhotos(journal, plant, photoCount) {
  for (let index = 0; index < photoCount; index += 1)
    await journal.addPhoto(plant);
}
