import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { SKIN_COLORS } from './palette';
import { POD_PROFILES, type ProfilePoint } from './podProfiles';

/** Returns a schema that accepts a key of `table` and outputs its value. */
function createLookupSchema<Key extends string, Value>(
  table: Record<Key, Value>
): z.ZodType<Value, string> {
  return z.enum(Object.keys(table)).transform(key => table[key as Key]);
}

const wordListSchema = z
  .string()
  .transform(text => text.split(' ').filter(Boolean));
const skinColorSchema = createLookupSchema(SKIN_COLORS);

/** Parses `red` (solid), `lime>orange` (shoulder to tip) or `gold/red` (striped). */
const coloringSchema = z
  .string()
  .transform(
    (text): unknown =>
      /^(?<base>\w+)(>(?<tip>\w+)|\/(?<stripe>\w+))?$/.exec(text)?.groups
  )
  .pipe(
    z.object({
      base: skinColorSchema,
      tip: skinColorSchema.optional(),
      stripe: skinColorSchema.optional(),
    })
  );

/** A row of appearances.csv. docs/images.md describes the columns. */
const appearanceSchema = z.strictObject({
  id: z.string().min(1),
  layout: z.enum(['pair', 'fan', 'pile', 'overhead', 'upright', 'sprig']),
  profile: createLookupSchema<string, ProfilePoint[]>(POD_PROFILES),
  aspect: z.coerce.number().min(0.3).max(15),
  bend: z.coerce.number().min(0).max(2),
  lobeCount: z.coerce.number().int().min(2).max(10),
  lobeDepth: z.coerce.number().min(0).max(0.5),
  wrinkle: z.coerce.number().min(0).max(0.3),
  pebble: z.coerce.number().min(0).max(0.06),
  colors: wordListSchema.pipe(
    z.tuple([coloringSchema, coloringSchema], coloringSchema)
  ),
  features: wordListSchema.pipe(
    z.array(
      z.enum([
        'corked',
        'creased',
        'darkFoliage',
        'mirrored',
        'ripeCalyx',
        'rippled',
        'starred',
        'twisted',
        'winged',
      ])
    )
  ),
});

export type Coloring = z.infer<typeof coloringSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;

const appearances = z.array(appearanceSchema).parse(
  parse(readFileSync(path.join(__dirname, 'appearances.csv')), {
    columns: true,
    trim: true,
  })
);

export function getAppearance(cultivarId: string): Appearance {
  const appearance = appearances.find(row => row.id === cultivarId);
  if (!appearance) {
    throw new Error(`appearances.csv has no row with id "${cultivarId}"`);
  }
  return appearance;
}
