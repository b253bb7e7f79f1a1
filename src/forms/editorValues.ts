import { getDoseForm } from '../constants/doseForms';
import { multiplyDecimals, roundDecimal } from '../domain/common/decimal';
import { findPackSize } from '../domain/products/packSize';
import { UNCOUNTED_STOCK } from '../domain/stock/stockCounts';
import { getLatestRevision } from '../domain/supplements/revisions';
import { getDetails } from '../domain/supplements/supplementEdits';
import { TINTS_BY_FORM } from '../helpers/product.helper';
import { shortenName } from '../helpers/text.helper';
import type { CatalogItem } from '../types/catalog.type';
import type { ParsedLabel } from '../types/label.type';
import type {
  EditorSource,
  SupplementIdentity,
} from '../types/navigation.type';
import type { LocalDate } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import type { Stock } from '../types/stock.type';
import {
  MAX_NAME_LENGTH,
  type DoseForm,
  type RevisionContent,
  type ServingUnitLabel,
  type Supplement,
  type SupplementDetails,
  type Tint,
} from '../types/supplement.type';
import { toFieldText } from './numberFields';
import { toNutrientValues, type NutrientValues } from './nutrientForm';
import { toPackValues, type PackValues } from './packForm';
import {
  createScheduleValues,
  toScheduleValues,
  type ScheduleValues,
} from './scheduleValues';

// Every number in these types is the text of its field.

export interface ContentValues {
  form: DoseForm;
  servingUnitLabel: ServingUnitLabel;
  servingSize: string;
  nutrients: NutrientValues[];
  otherIngredients: { name: string; amount: string; unit: string }[];
  schedule: ScheduleValues;
}

export interface EditorValues extends SupplementDetails {
  stockUnits: string;
  lowStockDays: string;
  lowStockServings: string;
  pack: PackValues;
  content: ContentValues;
}

interface EditorContext {
  today: LocalDate;
  locale: LocaleSettings;
  /** The tint of a supplement that does not come with one. */
  defaultTint: Tint;
}

type Label = Omit<RevisionContent, 'schedule'>;

/** Removes the truncation error of a recurring fraction: 90 servings of ⅓ are 30. */
const CONTAINER_FRACTION_DIGITS = 6;

const BLANK_LABEL: Label = {
  form: 'capsule',
  servingUnitLabel: 'capsule',
  servingSize: '1',
  nutrients: [],
  otherIngredients: [],
};

/** One serving of `label`, daily at 08:00. */
function createEditorValues(
  {
    name,
    barcode = null,
  }: Pick<SupplementDetails, 'name'> & Partial<SupplementDetails>,
  label: Label,
  { today, locale, defaultTint }: EditorContext,
): EditorValues {
  const servingSize = toFieldText(label.servingSize, locale);
  return {
    catalogId: null,
    name,
    brand: '',
    barcode,
    notes: '',
    tint: defaultTint,
    remindersOn: true,
    stockUnits: '',
    lowStockDays: String(UNCOUNTED_STOCK.lowStockDays),
    lowStockServings: String(UNCOUNTED_STOCK.lowStockServings),
    pack: toPackValues(null, locale),
    content: {
      form: label.form,
      servingUnitLabel: label.servingUnitLabel,
      servingSize,
      nutrients: label.nutrients.map(row => toNutrientValues(row, locale)),
      otherIngredients: label.otherIngredients.map(row => ({
        ...row,
        amount: toFieldText(row.amount, locale),
      })),
      schedule: createScheduleValues(today, servingSize),
    },
  };
}

export function getCustomValues(
  identity: SupplementIdentity,
  context: EditorContext,
): EditorValues {
  return createEditorValues(identity, BLANK_LABEL, context);
}

export function getCatalogValues(
  item: CatalogItem,
  context: EditorContext,
): EditorValues {
  return {
    ...createEditorValues(item, { ...item, form: item.defaultForm }, context),
    catalogId: item.id,
    tint: item.tint,
  };
}

/** Stock starts as one full container, when the label says how much that is. */
export function getParsedLabelValues(
  identity: SupplementIdentity,
  parsedLabel: ParsedLabel,
  context: EditorContext,
): EditorValues {
  const { servingSize, servingsPerContainer } = parsedLabel;
  const servingUnitLabel =
    parsedLabel.servingUnitLabel ?? BLANK_LABEL.servingUnitLabel;
  const label = {
    ...parsedLabel,
    form: getDoseForm(servingUnitLabel),
    servingUnitLabel,
    servingSize: servingSize ?? BLANK_LABEL.servingSize,
  };
  const containerUnits =
    servingSize &&
    servingsPerContainer &&
    roundDecimal(
      multiplyDecimals(servingSize, servingsPerContainer),
      CONTAINER_FRACTION_DIGITS,
    );
  const values = createEditorValues(identity, label, context);
  return {
    ...values,
    stockUnits: toFieldText(containerUnits, context.locale),
    pack: {
      ...values.pack,
      units: toFieldText(containerUnits, context.locale),
    },
    // Every total depends on the serving size, so an unread one is left blank.
    content: {
      ...values.content,
      servingSize: toFieldText(servingSize, context.locale),
    },
  };
}

/** Stock starts as one full pack, when the product has only one pack size. */
export function getProductValues(
  { product, label, barcode }: Extract<EditorSource, { kind: 'product' }>,
  context: EditorContext,
): EditorValues {
  const name = shortenName(product.name, MAX_NAME_LENGTH);
  const values = getParsedLabelValues({ name, barcode }, label, context);
  const form = getDoseForm(values.content.servingUnitLabel, product.form);
  const packSizeText = toFieldText(
    findPackSize(product, label.servingUnitLabel),
    context.locale,
  );
  return {
    ...values,
    brand: shortenName(product.brand, MAX_NAME_LENGTH),
    tint: TINTS_BY_FORM[form],
    stockUnits: packSizeText,
    pack: { ...values.pack, units: packSizeText },
    content: { ...values.content, form },
  };
}

export function getSupplementValues(
  supplement: Supplement,
  stock: Stock = UNCOUNTED_STOCK,
  context: EditorContext,
): EditorValues {
  const revision = getLatestRevision(supplement);
  const { content } = createEditorValues(supplement, revision, context);
  return {
    ...getDetails(supplement),
    stockUnits: toFieldText(stock.stockUnits, context.locale),
    lowStockDays: String(stock.lowStockDays),
    lowStockServings: String(stock.lowStockServings),
    pack: toPackValues(stock.pack, context.locale),
    content: {
      ...content,
      schedule: toScheduleValues(
        revision.schedule,
        content.schedule,
        context.locale,
      ),
    },
  };
}
