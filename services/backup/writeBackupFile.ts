import type { FileSystem, FileWriteHandle } from '@/adapters/fileSystem';
import type { BackupHeader } from './writeChecks';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

interface BackupSource {
  header: BackupHeader;
  photoDirectoryUri: string;
  onProgress: (writtenPhotoCount: number) => Promise<void>;
}

/** Encodes through one buffer, which avoids a large allocation for each photo. */
class TextWriter {
  writtenByteCount = 0;
  private readonly encoder = new TextEncoder();
  private buffer = new Uint8Array();

  constructor(private readonly handle: FileWriteHandle) {}

  writeText(text: string): Promise<void> {
    const maxByteCount = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (this.buffer.length < maxByteCount)
      this.buffer = new Uint8Array(maxByteCount);
    const { written } = this.encoder.encodeInto(text, this.buffer);
    this.writtenByteCount += written;
    return this.handle.writeBytes(this.buffer.subarray(0, written));
  }
}

async function writeJson(
  fileSystem: FileSystem,
  writer: TextWriter,
  { header, photoDirectoryUri, onProgress }: BackupSource
): Promise<void> {
  async function writePayload(fileName: string): Promise<void> {
    const fileUri = photoDirectoryUri + fileName;
    // base64 is read on a native thread while this thread computes the MD5.
    const [base64, md5] = await Promise.all([
      fileSystem.readBase64(fileUri),
      fileSystem.getFileMd5(fileUri),
    ]);
    if (md5 === null) throw new Error(`photo file ${fileName} is unreadable`);

    // None of these values can contain a character that JSON escapes.
    await writer.writeText(
      `{"fileName":"${fileName}","md5":"${md5}","base64":"`
    );
    await writer.writeText(base64);
    await writer.writeText('"}');
  }

  const unclosedHeaderJson = JSON.stringify(header).slice(0, -1);
  await writer.writeText(`${unclosedHeaderJson},"photos":[`);
  await onProgress(0);
  for (const [index, { fileName }] of header.data.photos.entries()) {
    if (index > 0) await writer.writeText(',');
    await writePayload(fileName);
    await onProgress(index + 1);
  }
  await writer.writeText(']}');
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
    const writer = new TextWriter(handle);
    await writeJson(fileSystem, writer, source).finally(() => handle.close());
    await fileSystem.moveFile(partialFileUri, fileUri);
    return writer.writtenByteCount;
  } catch (error) {
    // A failed delete must not replace `error`. The next backup retries it.
    await Promise.allSettled([fileSystem.deleteFile(partialFileUri)]);
    throw error;
  }
}
