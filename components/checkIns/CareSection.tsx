import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { isWateredOrFed } from '@/domain/care';
import { getCareFormValues, type CareFormValues } from '@/domain/careForm';
import type { Care } from '@/domain/checkIn';
import { CareFields } from './CareFields';

interface CareSectionProps {
  /** What "Repeat last care" fills in. Null hides that button. */
  lastCare: Care | null;
}

export function CareSection({ lastCare }: CareSectionProps): ReactNode {
  const { clearErrors, setValues } = useFormContext<CareFormValues>();

  function repeatLastCare(): void {
    setValues(getCareFormValues(lastCare), { shouldDirty: true });
    clearErrors('waterMl');
  }

  return (
    <SectionCard
      title="Care"
      icon="water-outline"
      action={
        isWateredOrFed(lastCare) && (
          <LinkButton label="Repeat last care" onPress={repeatLastCare} />
        )
      }
    >
      <CareFields />
    </SectionCard>
  );
}
