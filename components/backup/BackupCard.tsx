import type { ReactNode } from 'react';

export function BackupCard(): ReactNode {
  return null;
}
