import { minBy, partition } from 'es-toolkit/array';
import { createTableRow, getNameText, type Block } from './blocks';
import type { Segment } from './segments';

/** In text heights. */
const MAX_LINE_OFFSET = 0.6;
const MAX_BLOCK_OVERHANG = 3;
const MIN_NUTRIENT_ROW_COUNT = 2;
/** The end of a source, or of a line in a list of sources. */
const NAME_ENDING = /\w[)\]},]$/;

function countNutrientRows(block: Block): number {
  return block.filter(row => row.nutrientId).length;
}

function listLines(block: Block): Segment[] {
  return block.flatMap(row => row.lines);
}

/** True when `block` is a few pieces of text between the names of `table` and its cells. */
function isInsideTable(
  block: Block,
  table: Block,
  cells: readonly Segment[],
): boolean {
  if (
    block.length >= table.length ||
    countNutrientRows(table) < MIN_NUTRIENT_ROW_COUNT ||
    countNutrientRows(block) >= block.length / 2
  ) {
    return false;
  }
  const tableLines = listLines(table);
  return listLines(block).every(line => {
    const isNear = (other: Segment): boolean =>
      Math.abs(other.startY - line.startY) < MAX_BLOCK_OVERHANG * line.height;
    const name = tableLines.find(
      other => isNear(other) && other.left < line.left,
    );
    const nearbyCells = cells.filter(
      cell => isNear(cell) && name && cell.right > name.left,
    );
    return (
      nearbyCells.length > 0 &&
      nearbyCells.every(cell => cell.right > line.left)
    );
  });
}

/** Appends `ending` to the line on its left, or inserts it as a row whose start was not recognized. */
function insertNameEnding(table: Block, ending: Segment): void {
  const getOffset = (line: Segment): number =>
    Math.abs(line.endY - ending.startY) / ending.height;
  const start = minBy(listLines(table), getOffset);
  const row = table.find(({ lines }) => start && lines.includes(start));
  if (start && row && getOffset(start) < MAX_LINE_OFFSET) {
    row.lines.splice(row.lines.indexOf(start) + 1, 0, ending);
  } else {
    const index = table.filter(
      ({ lines: [line] }) => line.startY < ending.startY,
    ).length;
    table.splice(index, 0, { ...createTableRow(ending), isPartial: true });
  }
}

/**
 * Recognition can lose the start or the middle of a name, and can read a rule as
 * letters. Such text forms a block of its own, which would hide the cells behind it
 * as a second panel does. Moves the endings of names to their table, and marks the rest as stray.
 */
export function mergeNameEndings(
  blocks: readonly Block[],
  segments: readonly Segment[],
): Block[] {
  const cells = segments.filter(segment => segment.cellText);
  return blocks.map(block => {
    const table = blocks.find(other => isInsideTable(block, other, cells));
    if (!table) {
      return block;
    }
    const [endings, strayRows] = partition(block, row =>
      NAME_ENDING.test(getNameText(row)),
    );
    listLines(endings).forEach(line => insertNameEnding(table, line));
    return strayRows.map(row => ({ ...row, isStray: true }));
  });
}
