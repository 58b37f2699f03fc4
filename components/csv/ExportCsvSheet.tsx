import type { ReactNode } from 'react';

export function ExportCsvSheet(_props: {
  plantId?: string;
  onClose: () => void;
}): ReactNode {
  return null;
}
