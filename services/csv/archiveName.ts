import { formatFileTimestamp } from '@/utils/isoDate';
import { foldText } from '@/utils/text';

/**
 * Returns a name such as `ristra-big-red-20260815-1200.zip`, in local time. It
 * keeps only the ASCII letters and digits of `nickname`, which are valid in a
 * URI and on every file system.
 */
export function formatArchiveName(createdAt: Date, nickname = ''): string {
  const nicknameWords = foldText(nickname).match(/[a-z0-9]+/g) ?? [];
  const timestamp = formatFileTimestamp(createdAt);
  return `${['ristra', ...nicknameWords, timestamp].join('-')}.zip`;
}
