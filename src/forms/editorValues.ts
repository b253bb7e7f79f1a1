import { UNIT_LABELS_BY_FORM } from '../constants/doseForms';
import { multiplyDecimals } from '../domain/common/decimal';
import { UNCOUNTED_STOCK } from '../domain/stock/stockCounts';
import { getLatestRevision } from '../domain/supplements/revisions';
import type { CatalogItem } from '../types/catalog.type';
import type { ParsedLabel } from '../types/label.type';
import type { LocalDate } from '../types/primitive.type';
import type { LocaleSettings } from '../types/services.type';
import type { Stock } from '../types/stock.type';
import {
  DOSE_FORMS,
  type DoseForm,
  type RevisionContent,
  type ServingUnitLabel,
  type Supplement,
  type Tint,
} from '../types/supplement.type';
import { toFieldText } from './numberFields';
import { toNutrientValues, type NutrientValues } from './nutrientForm';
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

export interface EditorValues extends Pick<
  Supplement,
  'catalogId' | 'name' | 'notes' | 'tint' | 'remindersOn'
> {
  stockUnits: string;
  lowStockDays: string;
  lowStockServings: string;
  content: ContentValues;
}

interface EditorContext {
  today: LocalDate;
  locale: LocaleSettings;
  /** The tint of a supplement that does not come with one. */
  defaultTint: Tint;
}

type Label = Omit<RevisionContent, 'schedule'>;

const BLANK_LABEL: Label = {
  form: 'capsule',
  servingUnitLabel: 'capsule',
  servingSize: '1',
  nutrients: [],
  otherIngredients: [],
};

/** One serving of `label`, daily at 08:00. */
function createEditorValues(
  name: string,
  label: Label,
  { today, locale, defaultTint }: EditorContext,
): EditorValues {
  const servingSize = toFieldText(label.servingSize, locale);
  return {
    catalogId: null,
    name,
    notes: '',
    tint: defaultTint,
    remindersOn: true,
    stockUnits: '',
    lowStockDays: String(UNCOUNTED_STOCK.lowStockDays),
    lowStockServings: String(UNCOUNTED_STOCK.lowStockServings),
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
  name: string,
  context: EditorContext,
): EditorValues {
  return createEditorValues(name, BLANK_LABEL, context);
}

export function getCatalogValues(
  item: CatalogItem,
  context: EditorContext,
): EditorValues {
  return {
    ...createEditorValues(
      item.name,
      { ...item, form: item.defaultForm },
      context,
    ),
    catalogId: item.id,
    tint: item.tint,
  };
}

/** Stock starts as one full container, when the label says how much that is. */
export function getParsedLabelValues(
  name: string,
  parsedLabel: ParsedLabel,
  context: EditorContext,
): EditorValues {
  const { servingSize, servingsPerContainer } = parsedLabel;
  const servingUnitLabel =
    parsedLabel.servingUnitLabel ?? BLANK_LABEL.servingUnitLabel;
  const label = {
    ...parsedLabel,
    form:
      DOSE_FORMS.find(form =>
        UNIT_LABELS_BY_FORM[form].includes(servingUnitLabel),
      ) ?? BLANK_LABEL.form,
    servingUnitLabel,
    servingSize: servingSize ?? BLANK_LABEL.servingSize,
  };
  const containerUnits =
    servingSize &&
    servingsPerContainer &&
    multiplyDecimals(servingSize, servingsPerContainer);
  const values = createEditorValues(name, label, context);
  return {
    ...values,
    stockUnits: toFieldText(containerUnits, context.locale),
    // Every total depends on the serving size, so an unread one is left blank.
    content: {
      ...values.content,
      servingSize: toFieldText(servingSize, context.locale),
    },
  };
}

export function getSupplementValues(
  supplement: Supplement,
  stock: Stock = UNCOUNTED_STOCK,
  context: EditorContext,
): EditorValues {
  const { catalogId, name, notes, tint, remindersOn } = supplement;
  const revision = getLatestRevision(supplement);
  const { content } = createEditorValues(name, revision, context);
  return {
    catalogId,
    name,
    notes,
    tint,
    remindersOn,
    stockUnits: toFieldText(stock.stockUnits, context.locale),
    lowStockDays: String(stock.lowStockDays),
    lowStockServings: String(stock.lowStockServings),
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
