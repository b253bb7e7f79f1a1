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

/** In pixels. In narrower text a decimal point is about one pixel wide, and is often lost. */
const MIN_RELIABLE_CHARACTER_WIDTH = 5.25;
/** A point widens `25 mg` by 10%. */
const MIN_RELATIVE_EXCESS = 0.06;
/** Multiplies the column's median deviation, so that imprecise boxes do not count as wide. */
const DEVIATION_FACTOR = 4;
const MIN_COMPARED_CELL_COUNT = 3;
/** In text heights. Further away, perspective or a footnote's smaller type changes the width. */
const MAX_COMPARED_CELL_DISTANCE = 12;

/** The width of one digit if a cell that holds only a mass was recognized completely. */
function estimateDigitWidth({ text, left, right }: Segment): number {
  const [, number = '', unit = ''] = MASS_CELL.exec(text) ?? [];
  const digitCount = number.replace(SEPARATOR, '').length;
  const separatorWidth = SEPARATOR_WIDTH * (number.length - digitCount);
  return (
    (right - left) /
    (digitCount + separatorWidth + unit.length + UNIT_EXTRA_WIDTH)
  );
}

function isNeighborCell(cell: Segment, other: Segment): boolean {
  return (
    other !== cell &&
    other.left < cell.right &&
    cell.left < other.right &&
    Math.abs(other.startY - cell.startY) <
      MAX_COMPARED_CELL_DISTANCE * cell.height
  );
}

/** True when the box of `cell` is wider than its text explains, as it is when a decimal point or a digit was lost. */
function isTooWide(cell: Segment, neighbors: readonly Segment[]): boolean {
  if (
    neighbors.length < MIN_COMPARED_CELL_COUNT ||
    !POSSIBLY_INCOMPLETE_NUMBER.test(cell.text)
  ) {
    return false;
  }
  const widths = neighbors.map(estimateDigitWidth);
  const typicalWidth = median(widths);
  const deviation = median(widths.map(width => Math.abs(width - typicalWidth)));
  return (
    estimateDigitWidth(cell) - typicalWidth >
    Math.max(MIN_RELATIVE_EXCESS * typicalWidth, DEVIATION_FACTOR * deviation)
  );
}

function getCharacterWidth({ text, left, right }: Segment): number {
  return (right - left) / text.length;
}

/** Marks the digits of each segment that is in very small type or too wide. A mass is judged with those above and below it. */
export function markDoubtfulWidths(segments: readonly Segment[]): Segment[] {
  const cells = segments.filter(({ text }) => MASS_CELL.test(text));
  return segments.map(segment => {
    const neighbors = cells.includes(segment)
      ? cells.filter(other => isNeighborCell(segment, other))
      : [];
    const characterWidth = median(
      [segment, ...neighbors].map(getCharacterWidth),
    );
    return characterWidth < MIN_RELIABLE_CHARACTER_WIDTH ||
      isTooWide(segment, neighbors)
      ? { ...segment, hasDoubtfulDigits: true }
      : segment;
  });
}
