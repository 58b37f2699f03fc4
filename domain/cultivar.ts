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
const TRAITS = [
  // Flavor
  'Sweet flesh',
  'Fruity',
  'Citrusy',
  'Floral',
  'Earthy',
  'Smoky',
  // Pod
  'Thick walls',
  'Thin walls',
  'Crisp',
  'Juicy',
  'Long pods',
  'Tiny pods',
  'Upright pods',
  'Striped pods',
  'Rough skin',
  'Unusual shape',
  'Black seeds',
  'Dark when unripe',
  'Pale when unripe',
  'Many colours',
  // Plant
  'Compact',
  'Tall',
  'Heavy cropper',
  'Early',
  'Long season',
  'Cool-tolerant',
  'Ornamental',
  'Dark foliage',
  'Variegated',
  'Furry leaves',
  // Breeding
  'Heirloom',
  'Landrace',
  'F1 hybrid',
  // Use
  'For drying',
  'For powder',
  'For frying',
  'For roasting',
  'For stuffing',
  'For pickling',
  'For salsa',
  'For sauces',
  'For seasoning',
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
  origin: z.string().min(1),
  traits: z.array(z.enum(TRAITS)).min(2).max(4),
  description: z.string().min(1),
  imageAsset: z.string(),
});
export type Cultivar = z.infer<typeof cultivarSchema>;

export function formatSpecies(species: Species): string {
  return `C. ${species}`;
}
