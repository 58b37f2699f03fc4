import { z } from 'zod';

export const SPECIES = [
  'annuum',
  'chinense',
  'baccatum',
  'frutescens',
  'pubescens',
] as const;
const POD_COLORS = [
  'red',
  'orange',
  'yellow',
  'brown',
  'peach',
  'purple',
  'pink',
  'white',
] as const;
const POD_SHAPES = [
  'bell',
  'horn',
  'cayenne',
  'bullet',
  'cone',
  'heart',
  'round',
  'bird',
  'lobed',
  'lantern',
  'bonnet',
  'winged',
  'naga',
  'scorpion',
] as const;

export type Species = (typeof SPECIES)[number];
export type PodColor = (typeof POD_COLORS)[number];
export type PodShape = (typeof POD_SHAPES)[number];

export const cultivarSchema = z.object({
  /** Journals store this slug, so it never changes. */
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  name: z.string().min(1),
  aliases: z.array(z.string()),
  species: z.enum(SPECIES),
  shuMin: z.int().min(0),
  shuMax: z.int().min(0),
  colors: z.array(z.enum(POD_COLORS)).min(1),
  podShape: z.enum(POD_SHAPES),
  podLengthCm: z.number().positive(),
  /** Counted from transplant. */
  daysToMaturity: z.int().positive().nullable(),
  origin: z.string(),
  traits: z.array(z.string()),
  description: z.string(),
  imageAsset: z.string(),
});
export type Cultivar = z.infer<typeof cultivarSchema>;
