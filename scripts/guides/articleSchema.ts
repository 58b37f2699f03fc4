import { z } from 'zod';
import { GUIDE_CATEGORIES, type GuideArticle } from '@/domain/guide';

const slugSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const requiredTextSchema = z.string().min(1);

const descriptionFields = {
  title: requiredTextSchema.max(40),
  summary: requiredTextSchema.max(100),
  imageDescription: requiredTextSchema,
  keywords: z.array(requiredTextSchema),
};

/** The YAML block at the top of an article's source. */
export const frontMatterSchema = z.strictObject({
  ...descriptionFields,
  facts: z.record(requiredTextSchema, requiredTextSchema),
  related: z.array(slugSchema),
});

/** An entry of assets/guides.json. */
export const articleSchema: z.ZodType<GuideArticle> = z.strictObject({
  id: slugSchema,
  category: z.enum(GUIDE_CATEGORIES),
  ...descriptionFields,
  facts: z
    .array(z.object({ label: requiredTextSchema, value: requiredTextSchema }))
    .min(3)
    .max(4),
  relatedIds: z.array(slugSchema).min(1),
  bodyMarkdown: requiredTextSchema,
  pestTag: slugSchema.nullable(),
});
