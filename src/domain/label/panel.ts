import { uniqWith } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type {
  LabelServing,
  ParsedLabel,
  ServingBasisQuestion,
} from '../../types/label.type';
import type { Decimal } from '../../types/primitive.type';
import { divideDecimals } from '../common/decimal';
import { classifyRows } from './rows/classifyRows';
import { createRow, type LabelRow, type LabelSource } from './rows/rows';
import { countColumns, splitColumns } from './text/columns';
import { hasContent, type Fragment } from './text/fragments';
import { findRowBasis, isSameMeasure, type Measure } from './text/measures';
import { collapseWhitespace } from './text/normalizeText';
import { removePercents } from './text/percents';
import type { ServingStatements } from './text/serving';

/** A label's table and serving statements, from text or from photos. */
export interface Panel {
  source: LabelSource;
  statements: ServingStatements;
  fragments: Fragment[];
  /** Text outside the table. */
  unparsedLines: string[];
}

const NO_STATEMENTS: ServingStatements = {
  sizes: [],
  equivalentSizes: [],
  headingBases: [],
  servingsPerContainer: null,
};

export function createEmptyLabel(): ParsedLabel {
  return {
    servingSize: null,
    servingUnitLabel: null,
    servingsPerContainer: null,
    nutrients: [],
    confirmedNutrientIds: [],
    otherIngredients: [],
    questions: [],
    unparsedLines: [],
  };
}

export function createServing(
  measure: Measure | null | undefined,
): LabelServing {
  return {
    servingSize: measure?.count ?? null,
    servingUnitLabel: measure?.unitLabel ?? null,
  };
}

/** Asks which of `measures` the amounts describe. */
export function createServingBasisQuestion(
  measures: readonly Measure[],
): ServingBasisQuestion {
  return {
    kind: 'servingBasis',
    id: 'servingBasis',
    answers: measures.map(({ count, unitLabel }) => ({
      kind: 'servingBasis',
      servingSize: count,
      servingUnitLabel: unitLabel,
    })),
  };
}

/** The serving divided by `basis`. Null when no measure of the serving has the unit of `basis`. */
function getServingFactor(
  servingMeasures: readonly Measure[],
  basis: Measure,
): Decimal | null {
  const serving = servingMeasures.find(
    ({ unitLabel }) => unitLabel === basis.unitLabel,
  );
  return serving ? divideDecimals(serving.count, basis.count) : null;
}

function setServingFactor(
  row: LabelRow,
  basis: Measure | undefined,
  servingMeasures: readonly Measure[],
): LabelRow {
  const servingFactor = basis ? getServingFactor(servingMeasures, basis) : '1';
  // A percentage confirms the printed amount, not the amount per serving.
  return servingFactor
    ? { ...row, servingFactor }
    : { ...row, percents: [], needsConfirmation: true };
}

/** The distinct measures that the amounts may describe. A heading takes precedence over the serving size. */
function listBases({ sizes, headingBases }: ServingStatements): Measure[] {
  return headingBases.length === 0
    ? sizes
    : uniqWith(
        headingBases.flatMap(basis => basis ?? sizes),
        isSameMeasure,
      );
}

/** The serving in each of its units. It is `basis` itself when the stated serving cannot be expressed in its unit. */
function listServingMeasures(
  { sizes, equivalentSizes }: ServingStatements,
  basis: Measure | null | undefined,
): Measure[] {
  const statedMeasures =
    sizes.length === 1 ? [...sizes, ...equivalentSizes] : [];
  return basis && !getServingFactor(statedMeasures, basis)
    ? [basis]
    : statedMeasures;
}

function readSingleColumn({
  source,
  statements,
  fragments,
  unparsedLines,
}: Panel): ParsedLabel {
  const rows = fragments.map((fragment, index) =>
    createRow(fragment, index, source),
  );
  const bases = listBases(statements);
  const isBasisAmbiguous = bases.length > 1;
  const basis = isBasisAmbiguous ? undefined : bases[0];
  const servingMeasures = listServingMeasures(
    statements,
    basis ?? rows.find(row => row.basis)?.basis,
  );
  const content = classifyRows(
    rows.map(row => setServingFactor(row, row.basis ?? basis, servingMeasures)),
  );
  const needsBasisQuestion = isBasisAmbiguous && !rows.some(row => row.basis);
  return {
    ...createServing(needsBasisQuestion ? null : servingMeasures[0]),
    servingsPerContainer: statements.servingsPerContainer,
    ...content,
    questions: needsBasisQuestion
      ? [createServingBasisQuestion(bases), ...content.questions]
      : content.questions,
    unparsedLines: [...unparsedLines, ...content.unparsedLines]
      .map(collapseWhitespace)
      .filter(hasContent),
  };
}

/** The statements of one column. Its serving is unknown when nothing shows that it is the stated one. */
function selectColumnStatements(
  { statements, fragments }: Panel,
  columnIndex: number,
  columnCount: number,
): ServingStatements {
  const { headingBases, sizes } = statements;
  const statedServing = { ...statements, headingBases: [] };
  const hasHeadings = headingBases.length === columnCount;
  const size =
    (hasHeadings ? headingBases[columnIndex] : null) ??
    (sizes.length === columnCount ? sizes[columnIndex] : null);
  if (size) {
    const isStatedSize =
      sizes.length === 1 && sizes.some(other => isSameMeasure(other, size));
    return isStatedSize ? statedServing : { ...NO_STATEMENTS, sizes: [size] };
  }
  const hasRowBases = fragments.some(({ cellText }) => findRowBasis(cellText));
  const isFirstUntitledColumn = columnIndex === 0 && !headingBases[0];
  return hasHeadings || hasRowBases || isFirstUntitledColumn
    ? statedServing
    : NO_STATEMENTS;
}

function selectColumnCells(
  fragment: Fragment,
  columnIndex: number,
  columnCount: number,
): Fragment {
  const columns = splitColumns(fragment.cellText);
  if (columns.length === columnCount) {
    return { ...fragment, cellText: columns[columnIndex] ?? '' };
  }
  // The amount of an incomplete row may be another column's, which its percentage would confirm.
  return fragment.cellText
    ? {
        ...fragment,
        cellText: removePercents(fragment.cellText),
        needsConfirmation: true,
      }
    : fragment;
}

/** Checks the rows of `panel`. With several amount columns, the result is one question that holds each column's label. */
export function readPanel(panel: Panel): ParsedLabel {
  const columnCount = countColumns(panel.fragments);
  if (columnCount === 1) {
    return readSingleColumn(panel);
  }
  const labels = range(columnCount).map(columnIndex =>
    readSingleColumn({
      ...panel,
      statements: selectColumnStatements(panel, columnIndex, columnCount),
      fragments: panel.fragments.map(fragment =>
        selectColumnCells(fragment, columnIndex, columnCount),
      ),
    }),
  );
  return {
    ...createEmptyLabel(),
    questions: [
      {
        kind: 'column',
        id: 'column',
        answers: labels.map(label => ({ kind: 'column', label })),
      },
    ],
  };
}
