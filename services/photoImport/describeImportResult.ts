import {
  findPhotoLimitWarning,
  LIMIT_REACHED_MESSAGE,
} from '@/domain/photoImport';
import { formatCount } from '@/utils/numberFormat';
import { describeError } from '../describeError';
import { CancelledError, DatabaseLockedError } from '../errors';
import type { PhotoImportResult } from '../photoImport.service';
import { PhotoConversionError, PhotoLimitError } from './errors';

interface ImportDescription {
  status: 'success' | 'warning' | 'error';
  title: string;
  detail?: string;
}

function describeCause(error: unknown): string {
  if (error instanceof PhotoLimitError) return LIMIT_REACHED_MESSAGE;
  if (error instanceof PhotoConversionError)
    return 'A file is damaged, or in a format this phone can’t convert.';
  // The general text says that nothing changed, but earlier photos are kept.
  if (error instanceof DatabaseLockedError)
    return 'Your journal was busy. Try again in a moment.';
  const { title, detail } = describeError(error);
  return `${title}. ${detail}`;
}

/** Maps an import's result to the grower's words. Returns null for no selection. */
export function describeImportResult({
  selectedCount,
  importedCount,
  plantPhotoCount,
  errors,
}: PhotoImportResult): ImportDescription | null {
  const addedText = `${formatCount(importedCount, 'photo')} added`;

  if (errors.some(error => error instanceof CancelledError)) {
    return {
      status: 'warning',
      title: 'Stopped adding photos',
      detail: `${importedCount} of ${selectedCount} added.`,
    };
  }
  if (errors.length > 0) {
    const detail = [...new Set(errors.map(describeCause))].join(' ');
    return importedCount === 0
      ? { status: 'error', title: 'No photos added', detail }
      : {
          status: 'error',
          title: `${addedText}, ${selectedCount - importedCount} not added`,
          detail,
        };
  }
  if (selectedCount === 0) return null;

  const limitWarning = findPhotoLimitWarning(plantPhotoCount);
  return limitWarning === null
    ? { status: 'success', title: addedText }
    : { status: 'warning', title: addedText, detail: limitWarning };
}
