import type { FileSystem } from '@/adapters/fileSystem';

// One character for each byte, as `atob` returns them.
const JPEG_START = '\xff\xd8\xff';
const JPEG_END = '\xff\xd9';

export function getBase64Length(byteCount: number): number {
  return 4 * Math.ceil(byteCount / 3);
}

/**
 * Accepts padded base64 without whitespace. The file system's decoders skip
 * invalid characters, so `atob`, which is native in Hermes, validates instead.
 */
export function isJpegPayload(base64: string): boolean {
  try {
    const binaryText = atob(base64);
    return (
      base64.length === getBase64Length(binaryText.length) &&
      binaryText.startsWith(JPEG_START) &&
      binaryText.endsWith(JPEG_END)
    );
  } catch {
    return false;
  }
}

/** Returns whether `isJpegPayload` would accept the file's base64. */
export async function isJpegFile(
  fileSystem: FileSystem,
  fileUri: string,
  byteCount: number
): Promise<boolean> {
  async function hasMarker(marker: string, offset: number): Promise<boolean> {
    const handle = await fileSystem.openReadHandle(fileUri, offset);
    try {
      const bytes = await handle.readBytes(marker.length);
      return String.fromCharCode(...bytes) === marker;
    } finally {
      await handle.close();
    }
  }

  return (
    (await hasMarker(JPEG_START, 0)) &&
    hasMarker(JPEG_END, byteCount - JPEG_END.length)
  );
}
