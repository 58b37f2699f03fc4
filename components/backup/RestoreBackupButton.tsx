import type { ReactNode } from 'react';
import type { ButtonVariant } from '@/components/ui/buttonColors';

export function RestoreBackupButton(_props: {
  label: string;
  variant: ButtonVariant;
}): ReactNode {
  return null;
}
