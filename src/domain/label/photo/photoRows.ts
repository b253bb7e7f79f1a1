import { partition } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import type { RecognizedLine } from '../../../types/label.type';
import { isKnownName } from '../names/nutrientNames';
import { PROSE_CAPTION } from '../rows/splitFragments';
import { PANEL_TITLE } from '../text/boilerplate';
import { maskBrackets } from '../text/brackets';
import {
  getCellText,
  getNameText,
  groupBlocks,
  type Block,
  type TableRow,
} from './blocks';
import { markDoubtfulWidths } from './cellWidths';
import { straightenLines } from './geometry';
import { joinLinearPanel } from './linearPanel';
import { linkCells } from './linkCells';
import { mergeNameEndings } from './nameEndings';
import { insertNamelessRows } from './namelessRows';
import { listSegments, type Segment } from './segments';

/** One row of a photographed panel. Either text is empty when the photo does not show it. */
export interface PhotoRow {
  nameText: string;
  cellText: string;
  nutrientId: string | null;
  isIndented: boolean;
  needsConfirmation: boolean;
}

/** In text heights. */
const MIN_INDENT = 0.6;
const INGREDIENT_LIST = /^\S{0,6} ?\S?ngredients ?:/i;

/** Precedes the table of daily values in a Nutrition Facts footnote: `Sodium 2,400 mg`. */
const REFERENCE_TABLE_INTRODUCTION = /higher or lower|calorie needs/i;

function isTitle({ text }: Segment): boolean {
  return PANEL_TITLE.test(text) || /^Supplement ?Fa/.test(text);
}

/** The rows of `block` from the height of the title down to the footnote's table or the list of other ingredients. */
function cropBlock(block: Block, title: Segment | undefined): Block {
  const rows = block.filter(
    ({ lines: [line] }) => !title || line.startY > title.startY - title.height,
  );
  const endIndex = rows.findIndex(
    ({ lines: [{ text }] }) =>
      text.search(PROSE_CAPTION) === 0 ||
      INGREDIENT_LIST.test(text) ||
      REFERENCE_TABLE_INTRODUCTION.test(text),
  );
  const startsWithProse = !rows.slice(0, endIndex).some(getCellText);
  return endIndex < 0 || startsWithProse ? rows : rows.slice(0, endIndex);
}

/** True for text beside the panel, whose lines must not take the panel's cells. */
function isLeftOfPanel(block: Block, titles: readonly Segment[]): boolean {
  const right = median(block.map(({ lines: [line] }) => line.right));
  return (
    titles.length > 0 &&
    titles.every(title => right < title.left) &&
    block.filter(row => row.nutrientId).length < block.length / 3 &&
    !block.some(({ lines: [line] }) => /^Serving/.test(line.text))
  );
}

/** True for `(from yeast) 100 mg` at the height of a name on its left. */
function isSourceCell(segment: Segment, segments: readonly Segment[]): boolean {
  return (
    segment.cellText !== '' &&
    /^_+$/.test(maskBrackets(segment.nameText)) &&
    segments.some(
      other =>
        other.right < segment.left &&
        Math.abs(other.endY - segment.startY) < segment.height &&
        isKnownName(other.text),
    )
  );
}

/** A block is part of the panel when it is under the title, or is itself a table. */
function isPanelBlock(block: Block, titles: readonly Segment[]): boolean {
  const isUnderTitle = block.some(({ lines: [line] }) =>
    titles.some(title => line.left < title.right && title.left < line.right),
  );
  const isTable =
    block.filter(row => row.cells.length > 0).length >= 2 ||
    block.some(row => row.nutrientId && /[gU].*%/.test(getCellText(row)));
  return titles.length === 0 || isUnderTitle || isTable;
}

function createPhotoRow(row: TableRow, isIndented: boolean): PhotoRow {
  const nameText = getNameText(row);
  const { hasDoubtfulDigits } =
    [...row.lines, ...row.cells].find(({ cellText }) => cellText) ??
    row.lines[0];
  return {
    nameText,
    cellText: getCellText(row),
    nutrientId: row.nutrientId,
    isIndented,
    needsConfirmation: row.hasUncertainLink || hasDoubtfulDigits,
  };
}

/** Indentation is measured from the previous outer table row, because the margin drifts in a photo. */
function listBlockRows(block: Block): PhotoRow[] {
  const rows: PhotoRow[] = [];
  let margin = Infinity;
  for (const row of block) {
    const [{ left, height }] = row.lines;
    const isIndented = !row.isPartial && left - margin > MIN_INDENT * height;
    if (!isIndented && !row.isPartial) {
      margin = row.nutrientId || getCellText(row) ? left : Infinity;
    }
    rows.push(createPhotoRow(row, isIndented));
  }
  return rows;
}

/** Builds the rows of the panel in one photo, in reading order. */
export function listPhotoRows(lines: readonly RecognizedLine[]): PhotoRow[] {
  const segments = joinLinearPanel(
    markDoubtfulWidths(listSegments(straightenLines(lines))),
  );
  const [cells, names] = partition(
    segments,
    segment => segment.nameText === '' || isSourceCell(segment, segments),
  );
  const titles = names.filter(isTitle);
  const blocks = mergeNameEndings(
    groupBlocks(names).filter(block => !isLeftOfPanel(block, titles)),
    segments,
  );
  const unlinkedCells = linkCells(
    blocks.flat().filter(row => !row.isStray),
    cells,
  );
  const panelBlocks = blocks
    .map(block => cropBlock(block, titles[0]))
    .filter(block => isPanelBlock(block, titles));
  const remainingRows = insertNamelessRows(panelBlocks, unlinkedCells);
  return [...panelBlocks, remainingRows].flatMap(listBlockRows);
}
