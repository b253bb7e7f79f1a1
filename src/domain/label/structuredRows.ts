import type { Decimal } from '../../types/primitive.type';
import { normalizeDecimal } from '../common/decimal';
import { classifyRows, type LabelContent } from './checks/classifyRows';
import { createRow, type LabelRow } from './rows/rows';
import { normalizeText } from './text/normalizeText';
import { listQuantities, type Quantity } from './text/quantities';

/** A label row whose cells are already separate, as in a product database. */
export interface StructuredRow {
  /** With its sources in brackets: `Vitamin A (50% as beta-carotene)`. */
  name: string;
  /** Null when the label states no exact amount. */
  amount: Decimal | null;
  /** Any spelling that labels use: `mg`, `mcg DFE`, `Gram(s)`, `billion CFU`. */
  unit: string;
  /** The exact percentages of a daily value, one for each population. */
  percents: Decimal[];
  /** 0 for a top-level row, 1 for a row nested in it, and so on. */
  depth: number;
}

function createQuantity(amount: Decimal, unit: string): Quantity {
  const [parsed] = listQuantities(`1 ${unit}`);
  return {
    amount,
    numberText: amount,
    unit: parsed?.unit ?? unit,
    equivalent: parsed?.equivalent ?? '',
  };
}

function createLabelRow(
  { name, amount, unit, percents, depth }: StructuredRow,
  index: number,
): LabelRow {
  const cellTexts = [
    ...(amount === null ? [] : [amount, unit]),
    ...percents.map(percent => `${percent}%`),
  ];
  const fragment = {
    text: [name, ...cellTexts].join(' '),
    nameText: normalizeText(name),
    cellText: '',
    indentWidth: depth,
    startsParagraph: depth === 0,
  };
  return {
    // A non-empty cell keeps a bracketed amount in the name from becoming the row's amount.
    ...createRow(
      { ...fragment, cellText: cellTexts.join(' ').replace(/[()]/g, '') },
      index,
      'text',
    ),
    quantities:
      amount === null ? [] : [createQuantity(normalizeDecimal(amount), unit)],
    percents: percents.map(value => ({ value, isUpperBound: false })),
  };
}

/**
 * Maps the names and units of one amount column's `rows`, which are in label order,
 * and checks them as the rows of a text are checked. Nested rows are not added to their parent.
 */
export function checkStructuredRows(
  rows: readonly StructuredRow[],
): LabelContent {
  return classifyRows(rows.map(createLabelRow));
}
