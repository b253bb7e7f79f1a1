import { minBy } from 'es-toolkit/array';
import { identifyNutrient, isMacronutrientName } from '../names/nutrientNames';
import { parseName } from '../rows/rows';
import {
  CLOSING_BRACKET,
  hasUnclosedBracket,
  maskBrackets,
} from '../text/brackets';
import type { Segment } from './segments';

/** A name, which may wrap over several lines, and the cells to its right. */
export interface TableRow {
  lines: [Segment, ...Segment[]];
  cells: Segment[];
  nutrientId: string | null;
  isMacronutrient: boolean;
  /** True when its amount may be a neighboring row's. */
  hasUncertainLink?: boolean;
  /** True when the start of its name was not recognized, so that it does not begin at the margin. */
  isPartial?: boolean;
  /** True for text between a table's names and its cells, which takes no cell. */
  isStray?: boolean;
}

/** Rows that share a left margin, from top to bottom. Side-by-side panels are separate blocks. */
export type Block = TableRow[];

/** In text heights. */
const MIN_HANGING_INDENT = 0.3;
const MAX_INDENT = 3.5;
const MAX_ROW_DISTANCE = 8;
const MAX_WRAP_DISTANCE = 1.9;

const CONTINUATION_START = /^(?:[([&]|(?:\d{1,3}% )?(?:as|from|and)\b)/;

export function getNameText({ lines, cells }: TableRow): string {
  return [...lines, ...cells]
    .map(segment => segment.nameText)
    .filter(Boolean)
    .join(' ');
}

export function getCellText({ lines, cells }: TableRow): string {
  return [...lines, ...cells]
    .map(segment => segment.cellText)
    .filter(Boolean)
    .join('\t');
}

function getLastLine({ lines }: TableRow): Segment {
  return lines[lines.length - 1] ?? lines[0];
}

export function createTableRow(line: Segment): TableRow {
  const { baseName } = parseName(line.nameText);
  return {
    lines: [line],
    cells: [],
    nutrientId: identifyNutrient(baseName)?.nutrientId ?? null,
    isMacronutrient: isMacronutrientName(baseName),
  };
}

/** A closing bracket is often lost, so a line that names a nutrient starts a row even after an open one. */
function isWrappedLine(
  row: TableRow,
  { lines: [line], nutrientId }: TableRow,
): boolean {
  const isAdjacent =
    line.startY - getLastLine(row).startY < MAX_WRAP_DISTANCE * line.height;
  const isOutdented = row.lines[0].left - line.left > line.height;
  if (!isAdjacent || isOutdented || (line.cellText && getCellText(row))) {
    return false;
  }
  const closesBracket = CLOSING_BRACKET.test(maskBrackets(line.nameText));
  const hasHangingIndent =
    line.left - row.lines[0].left > MIN_HANGING_INDENT * line.height;
  return (
    CONTINUATION_START.test(line.nameText) ||
    (hasUnclosedBracket(getNameText(row)) &&
      (closesBracket || (hasHangingIndent && !nutrientId)))
  );
}

/** How far `line` is from the end of `block`, or Infinity when it cannot continue the block. */
function getDistance(block: Block, line: Segment): number {
  const lastRow = block[block.length - 1];
  if (!lastRow) {
    return Infinity;
  }
  const indent = Math.abs(line.left - lastRow.lines[0].left) / line.height;
  const rowDistance = (line.startY - getLastLine(lastRow).startY) / line.height;
  return indent <= MAX_INDENT && rowDistance <= MAX_ROW_DISTANCE
    ? indent + rowDistance
    : Infinity;
}

/** Groups the segments that have a name, which are in order from top to bottom. */
export function groupBlocks(lines: readonly Segment[]): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const row = createTableRow(line);
    const block = minBy(blocks, other => getDistance(other, line));
    const previousRow = block?.at(-1);
    if (!block || !previousRow || getDistance(block, line) === Infinity) {
      blocks.push([row]);
    } else if (isWrappedLine(previousRow, row)) {
      previousRow.lines.push(line);
    } else {
      block.push(row);
    }
  }
  return blocks;
}
