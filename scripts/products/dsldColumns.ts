import { compact, countBy, groupBy, uniqBy, uniqWith } from 'es-toolkit/array';
import {
  isSameMeasure,
  type Measure,
} from '../../src/domain/label/text/measures';
import type { ProductColumn } from '../../src/domain/products/productLabel';
import type { DsldLabel, DsldQuantity } from './dsldLabel';
import {
  flattenRows,
  isStatedQuantity,
  parseQuantity,
  type FlatRow,
} from './dsldRows';
import { listStatedServings, parseServing } from './dsldServings';

/** One stated amount of a row. */
interface Cell {
  row: FlatRow;
  quantity: DsldQuantity;
  serving: Measure | null;
  /** The serving, and the cell's index among the row's cells with that serving. */
  columnKey: string;
}

/**
 * Joins rows of one name that are further columns: those for different servings,
 * and all of them when most names repeat. The label check asks about other repeats.
 */
function joinRepeatedRows(rows: readonly FlatRow[]): FlatRow[] {
  const groups = Object.values(
    groupBy(
      rows.filter(row => row.quantities.length > 0),
      ({ name, depth }) => `${depth} ${name}`,
    ),
  );
  const repeatedGroups = groups.filter(group => group.length > 1);
  const isPanelRepeated = repeatedGroups.length > groups.length / 2;
  const columnGroups = repeatedGroups.filter(
    group =>
      isPanelRepeated ||
      uniqBy(group, row => row.quantities[0]?.servingSizeQuantity).length > 1,
  );
  return rows.flatMap(row => {
    const group = columnGroups.find(members => members.includes(row)) ?? [row];
    return group[0] === row
      ? { ...row, quantities: group.flatMap(({ quantities }) => quantities) }
      : [];
  });
}

/** `servingSizeOrder` is neither unique nor always right, so the serving identifies a column. */
function listCells(row: FlatRow, label: DsldLabel): Cell[] {
  return row.quantities.map((quantity, index) => {
    const { servingSizeQuantity, servingSizeUnit } = quantity;
    const repeatCount = row.quantities
      .slice(0, index)
      .filter(
        other => other.servingSizeQuantity === servingSizeQuantity,
      ).length;
    return {
      row,
      quantity,
      serving: parseServing(servingSizeQuantity, servingSizeUnit, label),
      columnKey: `serving ${servingSizeQuantity}, repeat ${repeatCount}`,
    };
  });
}

function createColumn(
  rows: readonly FlatRow[],
  cells: readonly Cell[],
  furtherServings: readonly Measure[],
): ProductColumn {
  const cellServings = compact(cells.map(({ serving }) => serving));
  return {
    servings: uniqWith([...cellServings, ...furtherServings], isSameMeasure),
    rows: rows.map(row => ({
      name: row.name,
      depth: row.depth,
      ...parseQuantity(cells.find(cell => cell.row === row)?.quantity),
    })),
  };
}

/**
 * The amount columns of `label`. A column lists several servings when the serving
 * recorded with its amounts is not the only one that they could describe.
 */
export function listColumns(label: DsldLabel): ProductColumn[] {
  const rows = joinRepeatedRows(
    flattenRows(label.ingredientRows).map(row => ({
      ...row,
      quantities: row.quantities.filter(isStatedQuantity),
    })),
  );
  const cells = rows.flatMap(row => listCells(row, label));
  const statedServings = listStatedServings(label);
  if (cells.length === 0) {
    // Without an amount, nothing depends on the serving.
    return [createColumn(rows, cells, statedServings.slice(0, 1))];
  }
  if (rows.every(row => row.quantities.length <= 1)) {
    return [createColumn(rows, cells, statedServings)];
  }
  const cellGroups = Object.values(groupBy(cells, cell => cell.columnKey));
  const getServingCount = ([cell]: Cell[]): string =>
    cell?.serving?.count ?? '';
  const columnCounts = countBy(cellGroups, getServingCount);
  const columns = cellGroups.map(group => {
    const count = getServingCount(group);
    const hasOwnServing = count !== '' && columnCounts[count] === 1;
    return createColumn(rows, group, hasOwnServing ? [] : statedServings);
  });
  // Columns for two age groups can differ only in their percentages.
  return uniqBy(columns, ({ servings, rows: columnRows }) =>
    JSON.stringify([servings, columnRows.map(row => [row.amount, row.unit])]),
  );
}
