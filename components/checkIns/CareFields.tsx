import type { ReactNode } from 'react';
import { FeedingFields } from './FeedingFields';
import { WateringFields } from './WateringFields';

/** Requires a `FormProvider` whose form includes `CareFormValues`. */
export function CareFields(): ReactNode {
  return (
    <>
      <WateringFields />
      <FeedingFields />
    </>
  );
}
