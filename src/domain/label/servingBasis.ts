import { uniqWith } from 'es-toolkit/array';
import type {
  LabelServing,
  ServingBasisQuestion,
} from '../../types/label.type';
import type { Decimal } from '../../types/primitive.type';
import { divideDecimals } from '../common/decimal';
import type { LabelRow } from './rows/rows';
import type { Fragment } from './text/fragments';
import { findRowBasis, isSameMeasure, type Measure } from './text/measures';
import type { ServingStatements } from './text/serving';

/** The count of `per 100 g` and `per 100 mL`, which is not expected to equal the serving's. */
const REFERENCE_COUNT = '100';

const NO_STATEMENTS: ServingStatements = {
  sizes: [],
  equivalentSizes: [],
  headingBases: [],
  servingsPerContainer: null,
};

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

export function setServingFactor(
  row: LabelRow,
  basis: Measure | undefined,
  servingMeasures: readonly Measure[],
): LabelRow {
  const servingFactor = basis ? getServingFactor(servingMeasures, basis) : '1';
  return servingFactor
    ? { ...row, servingFactor }
    : { ...row, unknownBasisReason: 'unclearLine' };
}

/** The distinct measures that the amounts may describe. A heading takes precedence over the serving size. */
export function listBases({
  sizes,
  headingBases,
}: ServingStatements): Measure[] {
  return headingBases.length === 0
    ? sizes
    : uniqWith(
        headingBases.flatMap(basis => basis ?? sizes),
        isSameMeasure,
      );
}

/** Like `listBases`, with the serving size when a heading has another count of its unit: either may be misread. */
export function listRecognizedBases(statements: ServingStatements): Measure[] {
  const bases = listBases(statements);
  const sameUnitSizes = statements.sizes.filter(size =>
    bases.some(
      ({ count, unitLabel }) =>
        unitLabel === size.unitLabel && count !== REFERENCE_COUNT,
    ),
  );
  return uniqWith([...bases, ...sameUnitSizes], isSameMeasure);
}

/** The serving in each of its units. It is `basis` itself when the stated serving cannot be expressed in its unit. */
export function listServingMeasures(
  { sizes, equivalentSizes }: ServingStatements,
  basis: Measure | null | undefined,
): Measure[] {
  const statedMeasures =
    sizes.length === 1 ? [...sizes, ...equivalentSizes] : [];
  return basis && !getServingFactor(statedMeasures, basis)
    ? [basis]
    : statedMeasures;
}

/** The statements of one column. Its serving is unknown when nothing shows that it is the stated one. */
export function selectColumnStatements(
  statements: ServingStatements,
  fragments: readonly Fragment[],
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
