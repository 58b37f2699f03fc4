import type { FileSystem, FileWriteHandle } from '@/adapters/fileSystem';
import type { BackupHeader } from './writeChecks';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

interface BackupSource {
  header: BackupHeader;
  photoDirectoryUri: string;
  onProgress: (writtenPhotoCount: number) => Promise<void>;
}

/** Returns the number of bytes written. */
async function writeJson(
  fileSystem: FileSystem,
  handle: FileWriteHandle,
  { header, photoDirectoryUri, onProgress }: BackupSource
): Promise<number> {
  const encoder = new TextEncoder();
  // Reusing one buffer avoids a large allocation for each photo.
  let buffer = new Uint8Array();
  let byteCount = 0;
  function writeText(text: string): Promise<void> {
    const maxByteCount = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (buffer.length < maxByteCount) buffer = new Uint8Array(maxByteCount);
    const { written } = encoder.encodeInto(text, buffer);
    byteCount += written;
    return handle.writeBytes(buffer.subarray(0, written));
  }

  const unclosedHeaderJson = JSON.stringify(header).slice(0, -1);
  await writeText(`${unclosedHeaderJson},"photos":[`);
  await onProgress(0);
  for (const [index, { fileName }] of header.data.photos.entries()) {
    const fileUri = photoDirectoryUri + fileName;
    // base64 is read on a native thread while this thread computes the MD5.
    const [base64, md5] = await Promise.all([
      fileSystem.readBase64(fileUri),
      fileSystem.getFileMd5(fileUri),
    ]);
    if (md5 === null) throw new Error(`photo file ${fileName} is unreadable`);

    // None of these values can contain a character that JSON escapes.
    const separator = index === 0 ? '' : ',';
    await writeText(
      `${separator}{"fileName":"${fileName}","md5":"${md5}","base64":"`
    );
    await writeText(base64);
    await writeText('"}');
    await onProgress(index + 1);
  }
  await writeText(']}');
  return byteCount;
}

/**
 * Writes one photo at a time, and returns the file's size. The file gets its
 * name only when it is complete.
 */
export async function writeBackupFile(
  fileSystem: FileSystem,
  fileUri: string,
  source: BackupSource
): Promise<number> {
  const partialFileUri = `${fileUri}.partial`;
  try {
    const handle = await fileSystem.openWriteHandle(partialFileUri);
    const byteCount = await writeJson(fileSystem, handle, source).finally(() =>
      handle.close()
    );
    await fileSystem.moveFile(partialFileUri, fileUri);
    return byteCount;
  } catch (error) {
    // A failed delete must not replace `error`. The next backup retries it.
    await Promise.allSettled([fileSystem.deleteFile(partialFileUri)]);
    throw error;
  }
}
