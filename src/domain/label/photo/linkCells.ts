import { maxBy, sortBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { listPercents, type PrintedPercent } from '../text/percents';
import { listQuantities } from '../text/quantities';
import { getCellText, type TableRow } from './blocks';
import { scoreAmountCell, scorePercentCell, SCORES } from './linkScores';
import type { Segment } from './segments';

/** A possible assignment of a cell to a row. */
interface Link {
  row: TableRow;
  /** The segment of `row` that the cell would follow. */
  anchor: Segment;
  cell: Segment;
  /** The cell's vertical offset from the start of `anchor`, in text heights. */
  offset: number;
  score: number;
  /** True when a percentage confirms the cell's amount for the row's nutrient. */
  isConfirmed?: boolean;
}

interface Chain {
  link: Link;
  score: number;
  previous: Chain | null;
}

const ALIGNED_LINK_SCORE = 2;
/** A row is more likely to lack a cell than to have two of a kind. */
const REPEATED_CELL_PENALTY = 1.2;
/** Neighboring rows have nearly the same offset, whatever distortion remains. */
const OFFSET_CHANGE_PENALTY = 1.5;
const MAX_OFFSET_CHANGE = 1.2;
/** The offset that a link may have: a share of the text height, plus a slope over its gap. */
const OFFSET_TOLERANCE = 0.8;
const SLOPE_TOLERANCE = 0.1;
const MAX_LINKS_PER_CELL = 6;
/** In text heights: about half of the row spacing. */
const MAX_CERTAIN_OFFSET = 0.7;
const NEIGHBOR_COUNT = 3;

function getTolerance(anchor: Segment, cell: Segment): number {
  return (
    OFFSET_TOLERANCE * cell.height +
    SLOPE_TOLERANCE * Math.max(cell.left - anchor.right, 0)
  );
}

/** 0 when `cell` is level with the end of `anchor`, and 1 at the tolerance. */
function getMisalignment(anchor: Segment, cell: Segment): number {
  return Math.abs(cell.startY - anchor.endY) / getTolerance(anchor, cell);
}

function canPrecede(anchor: Segment, cell: Segment): boolean {
  return (
    anchor.right < cell.left + cell.height && getMisalignment(anchor, cell) < 1
  );
}

/** Groups `cells`, which are in order from top to bottom, into columns from left to right. */
function groupColumns(cells: readonly Segment[]): Segment[][] {
  const columns: Segment[][] = [];
  for (const cell of cells) {
    const column = columns.find(others =>
      others
        .slice(-3)
        .some(
          other =>
            other.left < cell.right &&
            cell.left < other.right &&
            isPercentCell(other) === isPercentCell(cell),
        ),
    );
    if (column) {
      column.push(cell);
    } else {
      columns.push([cell]);
    }
  }
  return sortBy(columns, [column => meanBy(column, cell => cell.left)]);
}

export function isPercentCell({ cellText }: Segment): boolean {
  return !/[a-zµμ]/i.test(cellText);
}

/** True when the name of `other` lies between `link`'s row and its cell, as that of a right-hand panel does. */
function isBlockedBy(link: Link, other: Link): boolean {
  const [name] = other.row.lines;
  return (
    !other.row.isPartial &&
    name.left > link.anchor.right &&
    /^[A-Z][\w -]{3}/.test(name.text)
  );
}

function scoreContent(
  row: TableRow,
  cell: Segment,
  nearbyPercents: readonly PrintedPercent[],
): number {
  const cellText = getCellText(row);
  const [quantity] = listQuantities(cell.cellText);
  if (quantity) {
    return (
      scoreAmountCell(row, quantity, nearbyPercents) -
      (cellText ? REPEATED_CELL_PENALTY : 0)
    );
  }
  const [rowQuantity] = listQuantities(row.cells.at(-1)?.cellText ?? cellText);
  return (
    scorePercentCell(row, rowQuantity, nearbyPercents) -
    (/%\W*$/.test(cellText) ? REPEATED_CELL_PENALTY : 0)
  );
}

function listAnchors(row: TableRow): Segment[] {
  return row.cells.length > 0 ? row.cells.slice(-1) : row.lines;
}

function listLinks(
  cell: Segment,
  anchors: readonly Pick<Link, 'row' | 'anchor'>[],
  percentCells: readonly Segment[],
): Link[] {
  const links = anchors
    .filter(({ anchor }) => canPrecede(anchor, cell))
    .map(({ row, anchor }) => ({
      row,
      anchor,
      cell,
      offset: (cell.startY - anchor.startY) / cell.height,
      score: ALIGNED_LINK_SCORE - getMisalignment(anchor, cell),
    }));
  const nearbyCells = cell.cellText.includes('%')
    ? [cell]
    : percentCells.filter(other => canPrecede(cell, other));
  const nearbyPercents = nearbyCells.flatMap(({ cellText }) =>
    listPercents(cellText),
  );
  return links
    .filter(link => !links.some(other => isBlockedBy(link, other)))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_LINKS_PER_CELL)
    .map(link => {
      const contentScore = scoreContent(link.row, cell, nearbyPercents);
      return {
        ...link,
        score: link.score + contentScore,
        isConfirmed: contentScore === SCORES.confirmed,
      };
    });
}

function canFollow(previous: Link, link: Link): boolean {
  return (
    previous.cell !== link.cell &&
    previous.row !== link.row &&
    previous.anchor.startY < link.anchor.startY
  );
}

/** The highest-scoring set of `links` that keeps rows and cells in the same order, by dynamic programming. */
function selectLinks(links: readonly Link[]): Link[] {
  const chains: Chain[] = [];
  for (const link of links) {
    let best: Chain = { link, score: link.score, previous: null };
    for (const previous of chains) {
      if (
        previous.score + link.score > best.score &&
        canFollow(previous.link, link)
      ) {
        const offsetChange = Math.min(
          Math.abs(link.offset - previous.link.offset),
          MAX_OFFSET_CHANGE,
        );
        const score =
          previous.score + link.score - OFFSET_CHANGE_PENALTY * offsetChange;
        best = score > best.score ? { link, score, previous } : best;
      }
    }
    chains.push(best);
  }
  const selectedLinks: Link[] = [];
  for (
    let chain = maxBy(chains, ({ score }) => score) ?? null;
    chain;
    chain = chain.previous
  ) {
    selectedLinks.push(chain.link);
  }
  return selectedLinks;
}

/** A link is certain when its cell is level with its row, or as far from level as a confirmed neighbor's. */
function isCertainLink(link: Link, neighbors: readonly Link[]): boolean {
  const { anchor, cell, offset } = link;
  const confirmedOffsets = neighbors
    .filter(other => other.isConfirmed)
    .map(other => other.offset);
  const deviations =
    confirmedOffsets.length > 0
      ? confirmedOffsets.map(other => other - offset)
      : [offset, (cell.startY - anchor.endY) / cell.height];
  return deviations.some(
    deviation => Math.abs(deviation) <= MAX_CERTAIN_OFFSET,
  );
}

/**
 * Appends each of `cells` to the row on its left, and returns those without a row.
 * A column is linked as a whole, because one cell's offset can exceed the row spacing.
 */
export function linkCells(
  rows: readonly TableRow[],
  cells: readonly Segment[],
): Segment[] {
  const unlinkedCells = new Set(cells);
  const percentCells = cells.filter(isPercentCell);
  for (const column of groupColumns(cells)) {
    const anchors = rows.flatMap(row =>
      listAnchors(row).map(anchor => ({ row, anchor })),
    );
    const links = selectLinks(
      column.flatMap(cell => listLinks(cell, anchors, percentCells)),
    );
    for (const [index, link] of links.entries()) {
      const { row, cell } = link;
      const neighbors = links.slice(
        Math.max(index - NEIGHBOR_COUNT, 0),
        index + NEIGHBOR_COUNT + 1,
      );
      row.hasUncertainLink ||=
        !isPercentCell(cell) && !isCertainLink(link, neighbors);
      row.cells.push(cell);
      unlinkedCells.delete(cell);
    }
  }
  return [...unlinkedCells];
}
