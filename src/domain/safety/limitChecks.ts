import { uniq } from 'es-toolkit/array';
import type { Dose, DoseLogLookup } from '../../types/history.type';
import type {
  LimitExcess,
  NutrientReference,
  NutrientTotal,
} from '../../types/nutrient.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Profile } from '../../types/profile.type';
import type { Supplement } from '../../types/supplement.type';
import type { Portion } from '../../types/timing.type';
import { isGreaterThan } from '../common/decimal';
import { getRangeStartingOn, listDates } from '../common/localDate';
import { listDoses, listScheduledDoses } from '../doses/doses';
import {
  containsNutrient,
  filterDosesByBasis,
  getDailyAverage,
  getNutrientIntake,
  getNutrientTotal,
  isOverLimit,
  listLimitContributors,
  listNutrientTotals,
} from '../nutrients/nutrientTotals';
import { PROJECTION_DAY_COUNT } from '../schedule/schedule';
import { getLatestRevision } from '../supplements/revisions';

export interface LimitContext {
  references: readonly NutrientReference[];
  acceptedTotals: Profile['acceptedTotals'];
}

/** An excess that a product would cause or add to. */
export interface LimitWarning {
  excess: LimitExcess;
  /** The other products that count toward the limit on that day. */
  otherNames: string[];
}

/** True when a clinician advised at least this total. */
export function isExcessAccepted(
  excess: NutrientTotal,
  acceptedTotals: Profile['acceptedTotals'],
): boolean {
  const acceptedTotal = acceptedTotals[excess.nutrient.id];
  return (
    acceptedTotal !== undefined &&
    !isGreaterThan(excess.intakeTowardUpperLimit, acceptedTotal)
  );
}

/** The excesses of one day's `portions` to which `supplementId` contributes. */
function listDayWarnings(
  portions: readonly Portion[],
  supplementId: string,
  { references, acceptedTotals }: LimitContext,
): LimitWarning[] {
  return listNutrientTotals(portions, references)
    .filter(isOverLimit)
    .filter(excess => !isExcessAccepted(excess, acceptedTotals))
    .flatMap(excess => {
      const contributors = listLimitContributors(portions, excess.nutrient.id);
      const others = contributors.filter(({ id }) => id !== supplementId);
      const otherNames = uniq(others.map(({ name }) => name));
      return others.length < contributors.length
        ? [{ excess, otherNames }]
        : [];
    });
}

/** The limits that `portion` would pass on top of the planned `otherDoses` of its day. */
export function checkAdditionalDose(
  portion: Portion,
  otherDoses: readonly Dose[],
  context: LimitContext,
): LimitWarning[] {
  const portions = [...filterDosesByBasis(otherDoses, 'planned'), portion];
  return listDayWarnings(portions, portion.supplement.id, context);
}

/**
 * The limits that the latest revision of `candidate` would pass in its first
 * 28 days. Each nutrient is reported once, with its highest day. An as-needed
 * supplement counts as one serving on each day.
 */
export function checkSchedule(
  candidate: Supplement,
  otherSupplements: readonly Supplement[],
  context: LimitContext & { getDoseLogs: DoseLogLookup },
): LimitWarning[] {
  const revision = getLatestRevision(candidate);
  const { effectiveFrom, schedule, servingSize } = revision;
  const startDate =
    schedule && schedule.startDate > effectiveFrom
      ? schedule.startDate
      : effectiveFrom;
  const asNeededPortions = schedule
    ? []
    : [{ supplement: candidate, revision, units: servingSize }];
  const supplements = [...otherSupplements, candidate];
  const highestWarnings = new Map<string, LimitWarning>();

  for (const date of listDates(
    getRangeStartingOn(startDate, PROJECTION_DAY_COUNT),
  )) {
    const doses = listDoses(supplements, date, context.getDoseLogs(date));
    const portions = [
      ...filterDosesByBasis(doses, 'planned'),
      ...asNeededPortions,
    ];
    for (const warning of listDayWarnings(portions, candidate.id, context)) {
      const { nutrient, intakeTowardUpperLimit } = warning.excess;
      const highestIntake =
        highestWarnings.get(nutrient.id)?.excess.intakeTowardUpperLimit ?? '0';
      if (isGreaterThan(intakeTowardUpperLimit, highestIntake)) {
        highestWarnings.set(nutrient.id, warning);
      }
    }
  }
  return [...highestWarnings.values()];
}

/** The scheduled total of the day with the most toward the limit, of the next 28. */
export function getHighestScheduledTotal(
  supplements: readonly Supplement[],
  reference: NutrientReference,
  today: LocalDate,
): NutrientTotal {
  return listDates(getRangeStartingOn(today, PROJECTION_DAY_COUNT))
    .map(date =>
      getNutrientTotal(listScheduledDoses(supplements, date), reference),
    )
    .reduce((highest, total) =>
      isGreaterThan(
        total.intakeTowardUpperLimit,
        highest.intakeTowardUpperLimit,
      )
        ? total
        : highest,
    );
}

/** The scheduled daily average of the next 28 days. Null when every source is daily. */
export function getPlannedDailyAverage(
  supplements: readonly Supplement[],
  reference: NutrientReference,
  today: LocalDate,
): NutrientTotal | null {
  const nutrientId = reference.nutrient.id;
  const doses = listDates(getRangeStartingOn(today, PROJECTION_DAY_COUNT))
    .flatMap(date => listScheduledDoses(supplements, date))
    .filter(dose => containsNutrient(dose, nutrientId));
  if (doses.every(({ revision }) => revision.schedule?.type === 'daily')) {
    return null;
  }
  const intake = getNutrientIntake(doses, nutrientId);
  return getDailyAverage(reference, [intake], PROJECTION_DAY_COUNT);
}
