import { uniqWith } from 'es-toolkit/array';
import type { NutrientAnswer } from '../../../types/label.type';
import type { NutrientAmount } from '../../../types/supplement.type';
import { multiplyDecimals } from '../../common/decimal';
import { hasSameAmount } from '../rows/amountArithmetic';
import {
  isValidAmount,
  parseNutrientAmount,
  setVitaminForm,
} from '../rows/nutrientAmounts';
import type { NutrientRow } from '../rows/nutrientRows';
import { listQuantities } from '../text/quantities';
import {
  calculateAmountFromPercent,
  type DailyValueTable,
} from './dailyValues';
import { findFractionalReading, isPercentLikelierError } from './misreadDigits';
import {
  getLabelUnit,
  isPlausibleAmount,
  listUnitVariants,
} from './plausibility';
import { createRankedAnswers } from './questions';
import {
  convertToServing,
  getEvidence,
  listReadings,
  readAsDfe,
} from './readings';
import { listSecondAmounts } from './secondUnit';

/** The effects of a decimal point or a zero that was lost or added. */
const DECIMAL_SHIFTS = ['0.1', '0.01', '10', '100'];
const MAX_CORRECTION_COUNT = 2;

function listDecimalShifts(nutrient: NutrientAmount): NutrientAmount[] {
  return DECIMAL_SHIFTS.map(factor => ({
    ...nutrient,
    amount: multiplyDecimals(nutrient.amount, factor),
  }));
}

/** Each amount in the notes and cells of a row that has no single reading. */
function listSeparateAmounts(row: NutrientRow): NutrientAmount[] {
  return [...row.notes.flatMap(listQuantities), ...row.quantities].flatMap(
    quantity =>
      parseNutrientAmount(
        { ...row, notes: [], quantities: [quantity] },
        row.nutrientId,
      ) ?? [],
  );
}

function listAmountsFromPercents(
  row: NutrientRow,
  reading: NutrientAmount | undefined,
  tables: readonly DailyValueTable[],
): NutrientAmount[] {
  const { nutrientId } = row;
  const unit =
    reading && isPlausibleAmount(reading)
      ? reading.unit
      : getLabelUnit(nutrientId);
  return row.percents
    .flatMap(
      percent =>
        calculateAmountFromPercent(
          { nutrientId, amount: '1', unit, eForm: null },
          percent,
          tables,
        ) ?? [],
    )
    .filter(({ amount }) => isValidAmount(amount))
    .map(nutrient => setVitaminForm(nutrient, row));
}

/** What `row` may have meant, most likely first. */
function listCorrections(
  row: NutrientRow,
  tables: readonly DailyValueTable[],
): NutrientAmount[] {
  const ownReadings = listReadings(row);
  const readings =
    ownReadings.length > 0 ? ownReadings : listSeparateAmounts(row);
  const unitVariants = readings.flatMap(listUnitVariants);
  const isConfirmed = (nutrient: NutrientAmount): boolean =>
    getEvidence(nutrient, row, tables) === 'confirmed';
  const isPlausible = (nutrient: NutrientAmount): boolean =>
    isPlausibleAmount(convertToServing(nutrient, row));
  const candidateGroups = [
    readings
      .filter(isConfirmed)
      .flatMap(reading => [reading, readAsDfe(reading) ?? []].flat()),
    [...unitVariants, ...readings.flatMap(listDecimalShifts)]
      .filter(isConfirmed)
      .slice(0, 1),
    [
      ...listAmountsFromPercents(row, readings[0], tables),
      ...readings.flatMap(reading => listSecondAmounts(row, reading)),
      ...readings,
      ...readings.flatMap(
        reading => findFractionalReading(reading, row, tables) ?? [],
      ),
    ].filter(isPlausible),
    unitVariants.filter(isPlausible),
  ];
  const legibleReadings = ownReadings
    .slice(0, 1)
    .filter(
      reading =>
        isPlausible(reading) && isPercentLikelierError(reading, row, tables),
    );
  return uniqWith(
    [
      ...legibleReadings,
      ...(candidateGroups.find(group => group.length > 0) ?? []),
    ],
    hasSameAmount,
  );
}

/** The answers to a question about `row`: its corrections, and always the printed amount. */
export function listRowAnswers(
  row: NutrientRow,
  tables: readonly DailyValueTable[],
): NutrientAnswer[] {
  const answers = createRankedAnswers(
    listCorrections(row, tables).slice(0, MAX_CORRECTION_COUNT),
  );
  const printed = parseNutrientAmount(row, row.nutrientId);
  const [likely] = answers;
  if (!printed || (likely && hasSameAmount(likely.nutrient, printed))) {
    return answers;
  }
  return [
    ...answers.filter(({ nutrient }) => !hasSameAmount(nutrient, printed)),
    { kind: 'printed', nutrient: printed },
  ];
}
