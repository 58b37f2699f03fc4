import type { FileSystem } from '@/adapters/fileSystem';
import { classifyNativeError, StorageFullError } from '../errors';
import { BackupDamagedError, BackupReadError } from './backupErrors';
import { PayloadScanner } from './payloadScanner';

const CHUNK_BYTE_COUNT = 256 * 1024;

interface ReadCallbacks {
  /** Called for each payload, in index order. */
  onPayload: (base64: string) => Promise<void>;
  onChunk: (readByteCount: number) => Promise<void>;
}

/** Rethrows a failure to access the picked file as a typed error. */
export function throwReadError(cause: unknown): never {
  const error = classifyNativeError(cause);
  if (error instanceof StorageFullError) throw error;
  throw new BackupReadError('reading the picked file failed', { cause });
}

/** Empty `bytes` mark the end of the file, where a partial character is truncation. */
function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  const isEndOfFile = bytes.length === 0;
  try {
    return decoder.decode(bytes, { stream: !isEndOfFile });
  } catch (error) {
    const kind = isEndOfFile ? 'invalidJson' : 'invalidEncoding';
    throw new BackupDamagedError(kind, [], { cause: error });
  }
}

/**
 * Returns the file's JSON value, in which each `base64` string is replaced by
 * its payload's index. Memory use does not depend on the number of payloads.
 */
export async function readBackupFile(
  fileSystem: FileSystem,
  fileUri: string,
  { onPayload, onChunk }: ReadCallbacks
): Promise<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const scanner = new PayloadScanner();
  const handle = await fileSystem.openReadHandle(fileUri).catch(throwReadError);
  try {
    let readByteCount = 0;
    let bytes: Uint8Array;
    do {
      bytes = await handle.readBytes(CHUNK_BYTE_COUNT).catch(throwReadError);
      for (const base64 of scanner.scanChunk(decodeChunk(decoder, bytes)))
        await onPayload(base64);
      readByteCount += bytes.length;
      await onChunk(readByteCount);
    } while (bytes.length > 0);
  } finally {
    await handle.close();
  }
  return scanner.parseRemainder();
}
