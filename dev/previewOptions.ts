import { z } from 'zod';

const previewOptionsSchema = z.object({
  /** `long` has the longest allowed texts. `large` is ten times `usual`. */
  journal: z
    .enum(['sample', 'empty', 'long', 'usual', 'large'])
    .default('sample'),
  seed: z.coerce.number().int().positive().optional(),
  today: z.iso.date().optional(),
  /** A device condition to simulate. */
  fault: z
    .enum([
      'photos-denied',
      'render-error',
      'sharing-unavailable',
      'storage-full',
      'storage-slow',
      'database-newer',
      'database-locked',
      'database-unreadable',
    ])
    .optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(queryString))
  );
}
