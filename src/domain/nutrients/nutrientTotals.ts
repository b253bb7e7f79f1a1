import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import type { Dose } from '../../types/history.type';
import type {
  Intake,
  IntakeBasis,
  LimitExcess,
  NutrientReference,
  NutrientStatus,
  NutrientTotal,
} from '../../types/nutrient.type';
import type { Decimal } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import type { Portion } from '../../types/timing.type';
import {
  divideDecimals,
  isGreaterThan,
  isZero,
  roundDecimal,
  sumDecimals,
} from '../common/decimal';
import { getDoseIntake, type NutrientIntake } from './nutrientIntake';

/**
 * Quotients are truncated at 12 places, so three thirds of 15 mg can sum to
 * 14.999999999999. Totals keep 8 places, which restores the exact value.
 */
const TOTAL_FRACTION_DIGITS = 8;

function sumAndRoundAmounts(amounts: Decimal[]): Decimal {
  return amounts.length === 0
    ? '0'
    : roundDecimal(sumDecimals(amounts), TOTAL_FRACTION_DIGITS);
}

function sumIntakes(intakes: readonly Intake[] = []): Intake {
  return {
    intakeTowardTarget: sumAndRoundAmounts(
      intakes.map(intake => intake.intakeTowardTarget),
    ),
    intakeTowardUpperLimit: sumAndRoundAmounts(
      intakes.map(intake => intake.intakeTowardUpperLimit),
    ),
  };
}

function listIntakes(portions: readonly Portion[]): NutrientIntake[] {
  return portions.flatMap(({ revision, units }) =>
    revision.nutrients.map(row =>
      getDoseIntake(row, units, revision.servingSize),
    ),
  );
}

function listNutrientIntakes(
  { revision, units }: Portion,
  nutrientId: string,
): NutrientIntake[] {
  return revision.nutrients
    .filter(row => row.nutrientId === nutrientId)
    .map(row => getDoseIntake(row, units, revision.servingSize));
}

/** "Over" is tested first, because magnesium's RDA can exceed its UL. */
function getStatus(
  { target, limit, needsSteadyIntake }: NutrientReference,
  intake: Intake,
): NutrientStatus {
  if (limit && isGreaterThan(intake.intakeTowardUpperLimit, limit.amount)) {
    return 'over';
  }
  if (needsSteadyIntake) {
    return 'steady';
  }
  if (!target) {
    return 'noTarget';
  }
  return isGreaterThan(target.amount, intake.intakeTowardTarget)
    ? 'under'
    : 'met';
}

function createTotal(
  reference: NutrientReference,
  intake: Intake,
): NutrientTotal {
  return { ...reference, ...intake, status: getStatus(reference, intake) };
}

export function filterDosesByBasis(
  doses: readonly Dose[],
  basis: IntakeBasis,
): Dose[] {
  return doses.filter(
    ({ status }) =>
      status === 'taken' || (status === 'pending' && basis === 'planned'),
  );
}

export function containsNutrient(
  { revision }: Pick<Portion, 'revision'>,
  nutrientId: string,
): boolean {
  return revision.nutrients.some(row => row.nutrientId === nutrientId);
}

export function getNutrientIntake(
  portions: readonly Portion[],
  nutrientId: string,
): Intake {
  return sumIntakes(
    portions.flatMap(portion => listNutrientIntakes(portion, nutrientId)),
  );
}

/** The products of `portions` that count toward the nutrient's limit, each once. */
export function listLimitContributors(
  portions: readonly Portion[],
  nutrientId: string,
): Supplement[] {
  const contributingPortions = portions.filter(portion =>
    listNutrientIntakes(portion, nutrientId).some(
      intake => !isZero(intake.intakeTowardUpperLimit),
    ),
  );
  return uniq(contributingPortions.map(({ supplement }) => supplement));
}

export function getNutrientTotal(
  portions: readonly Portion[],
  reference: NutrientReference,
): NutrientTotal {
  return createTotal(
    reference,
    getNutrientIntake(portions, reference.nutrient.id),
  );
}

/** One total per reference, in the same order. */
export function listNutrientTotals(
  portions: readonly Portion[],
  references: readonly NutrientReference[],
): NutrientTotal[] {
  const intakes = groupBy(listIntakes(portions), intake => intake.nutrientId);
  return references.map(reference =>
    createTotal(reference, sumIntakes(intakes[reference.nutrient.id])),
  );
}

/** The sum of `intakes` spread evenly over `dayCount` days. */
export function getDailyAverage(
  reference: NutrientReference,
  intakes: readonly Intake[],
  dayCount: number,
): NutrientTotal {
  const sum = sumIntakes(intakes);
  const divisor = String(dayCount);
  return createTotal(reference, {
    intakeTowardTarget: divideDecimals(sum.intakeTowardTarget, divisor),
    intakeTowardUpperLimit: divideDecimals(sum.intakeTowardUpperLimit, divisor),
  });
}

export function isOverLimit(total: NutrientTotal): total is LimitExcess {
  return total.status === 'over';
}

export function hasIntake(intake: Intake): boolean {
  return intake.intakeTowardTarget !== '0';
}

/** True when the amount that counts toward the limit is not the displayed total. */
export function hasSeparateLimitIntake(total: NutrientTotal): boolean {
  return (
    total.limit !== null &&
    total.intakeTowardTarget !== total.intakeTowardUpperLimit
  );
}

/**
 * Over the limit first, then those with intake, then the remaining vitamins
 * and minerals. Other substances appear only when they have intake.
 */
export function sortTotalsForDisplay(
  totals: readonly NutrientTotal[],
): NutrientTotal[] {
  return [
    ...totals.filter(isOverLimit),
    ...totals.filter(total => hasIntake(total) && !isOverLimit(total)),
    ...totals.filter(
      total => !hasIntake(total) && total.nutrient.category !== 'other',
    ),
  ];
}

/** The totals with intake, highest share of the limit first. */
export function sortByLimitShare(
  totals: readonly NutrientTotal[],
): NutrientTotal[] {
  return sortBy(totals.filter(hasIntake), [
    ({ limit, intakeTowardUpperLimit }) =>
      limit ? -Number(intakeTowardUpperLimit) / Number(limit.amount) : 0,
  ]);
}
