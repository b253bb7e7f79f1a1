import { median } from 'es-toolkit/math';
import type { Segment } from './segments';

/** A cell that holds only a mass. Its groups are number and unit. */
const MASS_CELL = /^([\d.,]+) ?(mc?g)$/;
/** A whole number that does not end in 0, as a decimal without its point does not. */
const POSSIBLY_INCOMPLETE_NUMBER = /^\d*[1-9] ?m/;
const SEPARATOR = /[.,]/g;
/** In digit widths, for a proportional typeface. The `m` and the space before it add one digit to the unit. */
const SEPARATOR_WIDTH = 0.5;
const UNIT_EXTRA_WIDTH = 1;

/** A point widens `25 mg` by 10%. */
const MIN_RELATIVE_EXCESS = 0.06;
/** Multiplies the column's median deviation, so that imprecise boxes do not count as wide. */
const DEVIATION_FACTOR = 4;
const MIN_COMPARED_CELL_COUNT = 3;

/** The width of one digit if `segment` was recognized completely. Null unless it holds only a mass. */
function estimateDigitWidth({ text, left, right }: Segment): number | null {
  const [, number, unit] = MASS_CELL.exec(text) ?? [];
  if (!number || !unit) {
    return null;
  }
  const digitCount = number.replace(SEPARATOR, '').length;
  const separatorWidth = SEPARATOR_WIDTH * (number.length - digitCount);
  return (
    (right - left) /
    (digitCount + separatorWidth + unit.length + UNIT_EXTRA_WIDTH)
  );
}

/** Marks each amount whose box is wider than its text explains, as it is when a decimal point or a digit was lost. */
export function markWideCells(segments: readonly Segment[]): Segment[] {
  const cells = segments.flatMap(segment => {
    const digitWidth = estimateDigitWidth(segment);
    return digitWidth ? [{ segment, digitWidth }] : [];
  });
  const wideCells = cells.filter(({ segment, digitWidth }) => {
    if (!POSSIBLY_INCOMPLETE_NUMBER.test(segment.text)) {
      return false;
    }
    const columnWidths = cells
      .filter(
        ({ segment: other }) =>
          other !== segment &&
          other.left < segment.right &&
          segment.left < other.right,
      )
      .map(other => other.digitWidth);
    if (columnWidths.length < MIN_COMPARED_CELL_COUNT) {
      return false;
    }
    const typicalWidth = median(columnWidths);
    const excess = digitWidth - typicalWidth;
    return (
      excess > MIN_RELATIVE_EXCESS * typicalWidth &&
      excess >
        DEVIATION_FACTOR *
          median(columnWidths.map(width => Math.abs(width - typicalWidth)))
    );
  });
  return segments.map(segment =>
    wideCells.some(cell => cell.segment === segment)
      ? { ...segment, hasDoubtfulDigits: true }
      : segment,
  );
}
