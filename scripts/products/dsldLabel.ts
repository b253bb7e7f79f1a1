import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { collapseWhitespace } from '../../src/domain/label/text/normalizeText';
import type { Decimal } from '../../src/types/primitive.type';

const TRADEMARK = /[®™]|\((?:R|TM)\)/g;

const textSchema = z
  .string()
  .nullish()
  .transform(text => collapseWhitespace((text ?? '').replace(TRADEMARK, '')));
/** Text that is never shown, and so needs no cleaning. */
const rawTextSchema = z
  .string()
  .nullish()
  .transform(text => text ?? '');
/** From 1e21, `toFixed` returns an exponent. */
const numberSchema = z.number().lt(1e21).nullish();

function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform(items => items ?? []);
}

const quantitySchema = z.object({
  servingSizeQuantity: numberSchema,
  servingSizeUnit: textSchema,
  operator: rawTextSchema,
  quantity: numberSchema,
  unit: textSchema,
  dailyValueTargetGroup: createListSchema(
    z.object({ operator: rawTextSchema, percent: numberSchema }),
  ),
});

const rowFieldsSchema = z.object({
  name: textSchema,
  category: rawTextSchema,
  notes: rawTextSchema,
  quantity: createListSchema(quantitySchema),
  forms: createListSchema(
    z.object({ name: textSchema, percent: numberSchema }),
  ),
});

export interface DsldRow extends z.infer<typeof rowFieldsSchema> {
  nestedRows: DsldRow[];
}

const rowSchema: z.ZodType<DsldRow> = rowFieldsSchema.extend({
  nestedRows: createListSchema(z.lazy(() => rowSchema)),
});

/** The fields that the builder reads from a label file of NIH's export. */
const labelSchema = z.object({
  id: z.number(),
  brandName: textSchema,
  fullName: textSchema,
  upcSku: textSchema,
  offMarket: z.literal([0, 1]),
  entryDate: z.string().regex(/^\d{4}-\d\d-\d\d/),
  physicalState: z.object({ langualCodeDescription: textSchema }).nullish(),
  netContents: createListSchema(
    z.object({ quantity: numberSchema, unit: textSchema }),
  ),
  servingsPerContainer: z.union([z.string(), z.number()]).nullish(),
  servingSizes: createListSchema(
    z.object({
      minQuantity: numberSchema,
      maxQuantity: numberSchema,
      unit: textSchema,
      notes: textSchema,
    }),
  ),
  ingredientRows: z.array(rowSchema),
});

export type DsldLabel = z.infer<typeof labelSchema>;
export type DsldQuantity = z.infer<typeof quantitySchema>;

/** Null when `text` is not JSON in the expected schema. */
export function parseDsldLabel(text: string): DsldLabel | null {
  const [, json] = attempt((): unknown => JSON.parse(text));
  return labelSchema.safeParse(json).data ?? null;
}

/** Six fraction digits are the most that a number prints without an exponent. */
export function toDecimal(value: number): Decimal {
  return String(Number(value.toFixed(6)));
}
