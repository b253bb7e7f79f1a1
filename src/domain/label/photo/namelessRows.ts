import { partition } from 'es-toolkit/array';
import type { Block, TableRow } from './blocks';
import { isPercentCell, linkCells } from './linkCells';
import type { Segment } from './segments';

/** In text heights. */
const MAX_CELL_DISTANCE = 8;

/** Rows whose name was not recognized or is outside the photo: an amount, with the percentage on its right. */
function listNamelessRows(cells: readonly Segment[]): TableRow[] {
  const [percentCells, amountCells] = partition(cells, isPercentCell);
  const rows = amountCells.map((cell): TableRow => ({
    lines: [cell],
    cells: [],
    nutrientId: null,
    isMacronutrient: false,
    isPartial: true,
  }));
  linkCells(rows, percentCells);
  return rows;
}

function hasCellAbove({ lines, cells }: TableRow, cell: Segment): boolean {
  return [...lines, ...cells].some(
    other =>
      other.cellText !== '' &&
      other.left < cell.right &&
      cell.left < other.right &&
      other.endY < cell.startY &&
      cell.startY - other.endY < MAX_CELL_DISTANCE * cell.height,
  );
}

/** Inserts the rows of `unlinkedCells` into the block that shares their column, and returns the others. */
export function insertNamelessRows(
  blocks: readonly Block[],
  unlinkedCells: readonly Segment[],
): Block {
  const remainingRows: Block = [];
  for (const row of listNamelessRows(unlinkedCells)) {
    const isAbove = (other: TableRow): boolean =>
      hasCellAbove(other, row.lines[0]);
    const block = blocks.find(rows => rows.some(isAbove));
    if (block) {
      block.splice(block.map(isAbove).lastIndexOf(true) + 1, 0, row);
    } else {
      remainingRows.push(row);
    }
  }
  return remainingRows;
}
