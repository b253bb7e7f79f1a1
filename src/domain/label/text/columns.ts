import { maskBrackets } from './brackets';
import type { Fragment } from './fragments';
import { maskBases } from './measures';
import { EVERY_QUANTITY, getScale, listQuantities } from './quantities';

/** No label has more amount columns. The bound limits how often the rows are read. */
const MAX_COLUMN_COUNT = 4;

/**
 * Splits a row's cells before each amount on the scale of the first.
 * `25 mcg 1000 IU` is one amount on two scales, and so one column.
 */
export function splitColumns(cellText: string): string[] {
  const maskedText = maskBases(maskBrackets(cellText));
  const matches = Array.from(maskedText.matchAll(EVERY_QUANTITY));
  if (matches.length < 2) {
    return [cellText];
  }
  const scales = listQuantities(maskedText).map(getScale);
  return matches
    .filter((_match, index) => scales[index] === scales[0])
    .map((match, index, columnStarts) =>
      cellText.slice(match.index, columnStarts[index + 1]?.index),
    );
}

/** The largest number of amount columns that most rows have. */
export function countColumns(fragments: readonly Fragment[]): number {
  const counts = fragments
    .filter(({ nameText, cellText }) => nameText && cellText)
    .map(({ cellText }) => splitColumns(cellText).length)
    .sort((left, right) => left - right);
  return Math.min(
    counts[Math.floor((counts.length - 1) / 2)] ?? 1,
    MAX_COLUMN_COUNT,
  );
}
