import type { PickedDocument } from '@/adapters/documents';
import type { FileSystem } from '@/adapters/fileSystem';
import type { Backup } from '@/domain/backup';
import { isJpegPayload } from '../jpeg';
import { BackupDamagedError } from './backupErrors';
import { importDocument } from './importDocument';
import { parseBackup } from './parseBackup';
import type { ReportProgress } from './progress';
import { readBackupFile } from './readBackupFile';

/** Reading's share of the progress fraction. Renaming the files is the rest. */
const READ_FRACTION = 0.95;

interface StagedPayload {
  fileUri: string;
  md5: string;
}

/** Returns null for an invalid payload, which a newer version may allow. */
async function stagePayload(
  fileSystem: FileSystem,
  fileUri: string,
  base64: string
): Promise<StagedPayload | null> {
  if (!isJpegPayload(base64)) return null;
  await fileSystem.writeBase64(fileUri, base64);
  const md5 = await fileSystem.getFileMd5(fileUri);
  if (md5 === null) throw new Error(`staged file ${fileUri} is unreadable`);
  return { fileUri, md5 };
}

/**
 * Validates `document` and writes its photos to `directoryUri`. The caller
 * deletes that directory after a failure.
 */
export async function stageBackup(
  fileSystem: FileSystem,
  document: PickedDocument,
  directoryUri: string,
  reportFraction: ReportProgress<number>
): Promise<Backup> {
  // The copy is in the staging directory, so that one cleanup covers both.
  const copyUri = `${directoryUri}backup.json`;
  await fileSystem.createDirectory(directoryUri);
  const byteCount = await importDocument(fileSystem, document, copyUri);

  const payloads: (StagedPayload | null)[] = [];
  const backup = parseBackup(
    await readBackupFile(fileSystem, copyUri, {
      async onPayload(base64) {
        const fileUri = `${directoryUri}${payloads.length}.payload`;
        payloads.push(await stagePayload(fileSystem, fileUri, base64));
      },
      onChunk: readByteCount =>
        reportFraction(
          READ_FRACTION * (readByteCount / Math.max(byteCount, 1))
        ),
    })
  );
  await fileSystem.deleteFile(copyUri);

  // A name from the file becomes a path only here, after validation.
  for (const [index, { fileName, md5, base64 }] of backup.photos.entries()) {
    const payload = payloads[Number(base64)];
    if (!payload)
      throw new BackupDamagedError('invalidPayload', ['photos', index]);
    if (md5 !== undefined && md5 !== payload.md5)
      throw new BackupDamagedError('checksumMismatch', ['photos', index]);
    await fileSystem.moveFile(payload.fileUri, directoryUri + fileName);
    await reportFraction(
      READ_FRACTION + (1 - READ_FRACTION) * ((index + 1) / backup.photos.length)
    );
  }
  return backup;
}
