import { range } from 'es-toolkit/math';
import type { ParsedLabel } from '../../types/label.type';
import { classifyRows } from './checks/classifyRows';
import type { DailyValueTable } from './checks/dailyValues';
import { createRow, type LabelSource } from './rows/rows';
import {
  createServing,
  createServingBasisQuestion,
  listBases,
  listRecognizedBases,
  listServingMeasures,
  selectColumnStatements,
  setServingFactor,
} from './servingBasis';
import { countColumns, splitColumns } from './text/columns';
import {
  createUnparsedFragment,
  hasContent,
  type Fragment,
} from './text/fragments';
import { collapseWhitespace } from './text/normalizeText';
import type { ServingStatements } from './text/serving';

/** A label's table and serving statements, from text or from photos. */
export interface Panel {
  source: LabelSource;
  statements: ServingStatements;
  fragments: Fragment[];
  /** Text outside the table. */
  unparsedLines: string[];
  /** The daily values that the wording allows. All of them when omitted. */
  expectedTables?: DailyValueTable[];
}

/** More rows than a label has. The bound limits the time that checking takes. */
const MAX_AMOUNT_COUNT = 250;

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

/** A label whose only content is the question which of `labels` applies. */
export function createColumnChoice(
  labels: readonly ParsedLabel[],
): ParsedLabel {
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

function readSingleColumn({
  source,
  statements,
  fragments,
  unparsedLines,
  expectedTables,
}: Panel): ParsedLabel {
  const rows = fragments.map((fragment, index) =>
    createRow(fragment, index, source),
  );
  const bases =
    source === 'photo'
      ? listRecognizedBases(statements)
      : listBases(statements);
  const isBasisAmbiguous = bases.length > 1;
  const basis = isBasisAmbiguous ? undefined : bases[0];
  const servingMeasures = listServingMeasures(
    statements,
    basis ?? rows.find(row => row.basis)?.basis,
  );
  const content = classifyRows(
    rows.map(row => setServingFactor(row, row.basis ?? basis, servingMeasures)),
    expectedTables,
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

function selectColumnCells(
  fragment: Fragment,
  columnIndex: number,
  columnCount: number,
): Fragment {
  const columns = splitColumns(fragment.cellText);
  return columns.length === columnCount
    ? { ...fragment, cellText: columns[columnIndex] ?? '' }
    : { ...fragment, unknownBasisReason: 'unclearLine' };
}

/** Leaves the rows beyond `MAX_AMOUNT_COUNT` unparsed. */
function limitAmountCount(fragments: readonly Fragment[]): Fragment[] {
  const excessFragments = new Set(
    fragments.filter(({ cellText }) => cellText).slice(MAX_AMOUNT_COUNT),
  );
  return fragments.map(fragment =>
    excessFragments.has(fragment) ? createUnparsedFragment(fragment) : fragment,
  );
}

/** Checks the rows of `fullPanel`. With several amount columns, the result is one question that holds each column's label. */
export function readPanel(fullPanel: Panel): ParsedLabel {
  const panel = {
    ...fullPanel,
    fragments: limitAmountCount(fullPanel.fragments),
  };
  const columnCount = countColumns(panel.fragments);
  if (columnCount === 1) {
    return readSingleColumn(panel);
  }
  const labels = range(columnCount).map(columnIndex =>
    readSingleColumn({
      ...panel,
      statements: selectColumnStatements(
        panel.statements,
        panel.fragments,
        columnIndex,
        columnCount,
      ),
      fragments: panel.fragments.map(fragment =>
        selectColumnCells(fragment, columnIndex, columnCount),
      ),
    }),
  );
  return createColumnChoice(labels);
}
