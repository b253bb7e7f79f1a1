import type { Control, FieldErrors, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatUnitFieldLabel } from '../helpers/fieldLabel.helper';
import type { LabelRows } from '../helpers/label.helper';
import type { LabelServing } from '../types/label.type';
import type { Decimal } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import {
  DOSE_FORMS,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  SERVING_UNIT_LABELS,
  TINTS,
  type OtherIngredient,
  type RevisionContent,
  type ServingUnitLabel,
  type SupplementDraft,
} from '../types/supplement.type';
import type { ContentValues, EditorValues } from './editorValues';
import {
  allowBlank,
  createAmountSchema,
  createDayCountSchema,
  toFieldText,
} from './numberFields';
import { createNutrientRowSchema, parseNutrientRow } from './nutrientForm';
import { createPackSchema } from './packForm';
import { DESPITE_OTHER_ERRORS } from './refinement';
import { getScheduleFormSchema } from './scheduleForm';
import { createStockCountSchema } from './stockForm';

export type EditorForm = UseFormReturn<EditorValues, unknown, SupplementDraft>;
export type EditorControl = Control<EditorValues, unknown, SupplementDraft>;

/** Counts code points, so that an emoji is one character. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => [...text].length <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}

function createIngredientRowSchema(
  locale: LocaleSettings,
): z.ZodType<
  OtherIngredient,
  EditorValues['content']['otherIngredients'][number]
> {
  return z.object({
    name: createTextSchema(MAX_TEXT_LENGTH).min(
      1,
      'Enter a name, or remove this row.',
    ),
    amount: allowBlank(createAmountSchema(locale)),
    unit: createTextSchema(MAX_NAME_LENGTH),
  });
}

function createContentSchema(
  locale: LocaleSettings,
): z.ZodType<RevisionContent, ContentValues> {
  return z.object({
    form: z.enum(DOSE_FORMS),
    servingUnitLabel: z.enum(SERVING_UNIT_LABELS),
    servingSize: createAmountSchema(locale),
    nutrients: z.array(createNutrientRowSchema(locale)),
    otherIngredients: z.array(createIngredientRowSchema(locale)),
    schedule: getScheduleFormSchema(locale),
  });
}

/** True when the serving or a label row has an error. */
export function hasLabelErrors({
  content,
}: FieldErrors<EditorValues>): boolean {
  return Boolean(
    content?.servingSize ?? content?.nutrients ?? content?.otherIngredients,
  );
}

/** The label of an unfinished form, without its incomplete label rows and invalid numbers. */
export function parsePartialLabel(
  content: ContentValues,
  locale: LocaleSettings,
): LabelServing & LabelRows {
  const amountSchema = createAmountSchema(locale);
  const parseAmount = (text: string): Decimal | null =>
    amountSchema.safeParse(text).data ?? null;
  return {
    servingSize: parseAmount(content.servingSize),
    servingUnitLabel: content.servingUnitLabel,
    nutrients: content.nutrients.flatMap(
      row => parseNutrientRow(row, locale) ?? [],
    ),
    otherIngredients: content.otherIngredients.map(row => ({
      ...row,
      amount: parseAmount(row.amount),
    })),
  };
}

/**
 * The part of an unfinished form that the safety check needs: its schedule and its
 * complete label rows. Undefined while the serving size or schedule is invalid.
 */
export function parsePartialDraft(
  values: EditorValues,
  locale: LocaleSettings,
): SupplementDraft | undefined {
  const ingredientSchema = createIngredientRowSchema(locale);
  const content = createContentSchema(locale).safeParse({
    ...values.content,
    nutrients: values.content.nutrients.filter(row =>
      parseNutrientRow(row, locale),
    ),
    otherIngredients: values.content.otherIngredients.filter(
      row => ingredientSchema.safeParse(row).success,
    ),
  }).data;
  return (
    content && {
      ...values,
      stockUnits: null,
      lowStockDays: 0,
      lowStockServings: 0,
      pack: null,
      content,
    }
  );
}

/** True when stock was counted in another unit than `unit`. */
export function needsRecount(
  unit: ServingUnitLabel,
  savedValues: EditorValues | null,
): boolean {
  return (
    savedValues !== null &&
    savedValues.stockUnits !== '' &&
    savedValues.content.servingUnitLabel !== unit
  );
}

/** `savedValues` are those of the supplement being edited, or null for a new one. */
export function createEditorSchema(
  locale: LocaleSettings,
  savedValues: EditorValues | null,
): z.ZodType<SupplementDraft, EditorValues> {
  const savedStockText = savedValues?.stockUnits ?? '';

  return z
    .object({
      catalogId: z.string().nullable(),
      name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
      brand: createTextSchema(MAX_NAME_LENGTH),
      barcode: z.string().nullable(),
      notes: createTextSchema(MAX_TEXT_LENGTH),
      tint: z.enum(TINTS),
      remindersOn: z.boolean(),
      stockUnits: allowBlank(createStockCountSchema(locale)),
      lowStockDays: createDayCountSchema(locale, 0),
      lowStockServings: createDayCountSchema(locale, 0),
      pack: createPackSchema(locale),
      content: createContentSchema(locale),
    })
    .superRefine(({ content, stockUnits }, context) => {
      if (
        stockUnits === null &&
        needsRecount(content.servingUnitLabel, savedValues)
      ) {
        const message = `Count your stock again, in ${formatUnitFieldLabel(content.servingUnitLabel).toLowerCase()}.`;
        context.addIssue({ code: 'custom', path: ['stockUnits'], message });
      }
    }, DESPITE_OTHER_ERRORS)
    .transform(({ stockUnits, ...draft }) => {
      // An untouched count is no recount: a dose may have been logged since it was read.
      const isRecount =
        toFieldText(stockUnits, locale) !== savedStockText ||
        needsRecount(draft.content.servingUnitLabel, savedValues);
      return isRecount ? { ...draft, stockUnits } : draft;
    });
}
