import type { ComponentType } from 'react';
import * as categories from './categories';
import * as chewingPests from './chewingPests';
import * as feeding from './feeding';
import * as plantCare from './plantCare';
import * as scoville from './scoville';
import * as seedlingCare from './seedlingCare';
import * as smallPests from './smallPests';
import * as sowing from './sowing';
import * as symptoms from './symptoms';

/** Each drawing is named after its article id or category, in PascalCase. */
export const DRAWINGS: Record<string, ComponentType> = {
  ...categories,
  ...chewingPests,
  ...feeding,
  ...plantCare,
  ...scoville,
  ...seedlingCare,
  ...smallPests,
  ...sowing,
  ...symptoms,
};
