import { format } from 'date-fns/format';
import { foldText } from '@/utils/text';

/**
 * Returns a name such as `ristra-big-red-20260815-1200.zip`, in local time. It
 * keeps only the ASCII letters and digits of `nickname`, which are valid in a
 * URI and on every file system.
 */
export function formatArchiveName(createdAt: Date, nickname = ''): string {
  const nicknameWords = foldText(nickname).match(/[a-z0-9]+/g) ?? [];
  const timestamp = format(createdAt, 'yyyyMMdd-HHmm');
  return `${['ristra', ...nicknameWords, timestamp].join('-')}.zip`;
}
