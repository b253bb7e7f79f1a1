import { maxBy, uniq } from 'es-toolkit/array';
import type {
  MedicineFinding,
  SafetyFinding,
} from '../../../types/finding.type';
import type { Dose, DoseLog } from '../../../types/history.type';
import type { Plan, PlannedProduct } from '../../../types/plan.type';
import type { LocalDate, LocalDateTime } from '../../../types/primitive.type';
import type { Supplement } from '../../../types/supplement.type';
import type { GapRule, TimingTip } from '../../../types/timing.type';
import { isGreaterThan } from '../../common/decimal';
import { addDays, countDaysBetween } from '../../common/localDate';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../../common/localTime';
import { listDoses } from '../../doses/doses';
import { listConflictOffsets } from '../medicines/medicineGaps';
import {
  findFoodRule,
  GAP_TOLERANCE_MINUTES,
  listGapPairs,
  type GapPair,
} from './timingRules';

/** What the plan says about the timing of one product. It does not depend on any log. */
export interface TipSources {
  product: PlannedProduct;
  /** The product's own supplement and those of `pairs`. Only their logs affect its tips. */
  supplements: Supplement[];
  /** Without those whose conflict is acknowledged. */
  pairs: GapPair[];
  /** Unacknowledged findings whose gap a planned dose does not keep. */
  medicineFindings: MedicineFinding[];
}

export type DoseTip =
  | ({ kind: 'food' | 'conflict' } & TimingTip)
  /** `minuteOffset` is the end of the gap, from the start of the dose's date. */
  | ({ kind: 'wait'; minuteOffset: number } & TimingTip)
  | { kind: 'medicine'; finding: MedicineFinding };

/** By supplement id. `findings` must have their acknowledgments attached. */
export function indexTipSources(
  plan: Plan,
  findings: readonly SafetyFinding[],
): Map<string, TipSources> {
  const acknowledgedIds = findings
    .filter(finding => finding.acknowledgment)
    .map(({ id }) => id);
  const pairs = listGapPairs(plan).filter(
    ({ findingId }) => !acknowledgedIds.includes(findingId),
  );
  const medicineFindings = findings
    .filter(finding => finding.kind === 'medicine')
    .filter(
      finding =>
        finding.conflictOffsetMinutes !== null && !finding.acknowledgment,
    );
  return new Map(
    plan.products.map(product => {
      const ownPairs = pairs.filter(
        ({ first, second }) => first === product || second === product,
      );
      const products = uniq([
        product,
        ...ownPairs.flatMap(({ first, second }) => [first, second]),
      ]);
      const sources = {
        product,
        supplements: products.map(({ supplement }) => supplement),
        pairs: ownPairs,
        medicineFindings: medicineFindings.filter(({ portions }) =>
          portions.includes(product),
        ),
      };
      return [product.supplement.id, sources];
    }),
  );
}

/** A dose of another product that `rule` keeps apart from the dose in question. */
interface RelatedDose {
  rule: GapRule;
  otherDose: Dose;
  /** Its time, from the start of the date of the dose in question. */
  minuteOffset: number;
}

function listRelatedDoses(
  dose: Dose,
  nearbyDoses: readonly Dose[],
  pairs: readonly GapPair[],
): RelatedDose[] {
  return pairs.flatMap(({ rule, first, second, minUnits }) => {
    const isFirst = first.supplement.id === dose.supplement.id;
    const otherId = (isFirst ? second : first).supplement.id;
    return nearbyDoses
      .filter(
        otherDose =>
          otherDose.supplement.id === otherId &&
          !isGreaterThan(minUnits, (isFirst ? dose : otherDose).units),
      )
      .map(otherDose => ({
        rule,
        otherDose,
        minuteOffset:
          countDaysBetween(dose.plannedDate, otherDose.plannedDate) *
            MINUTES_PER_DAY +
          otherDose.minuteOffset,
      }));
  });
}

function getGapEnd({ rule, minuteOffset }: RelatedDose): number {
  return minuteOffset + rule.minGapHours * 60;
}

/** The taken dose whose gap ends last, if that is after the planned time of `dose`. */
function listWaitTips(
  dose: Dose,
  relatedDoses: readonly RelatedDose[],
): DoseTip[] {
  const latest = maxBy(
    relatedDoses.filter(({ otherDose }) => otherDose.status === 'taken'),
    getGapEnd,
  );
  if (
    !latest ||
    getGapEnd(latest) - GAP_TOLERANCE_MINUTES <= dose.minuteOffset
  ) {
    return [];
  }
  const otherNames = [latest.otherDose.supplement.name];
  return [
    {
      kind: 'wait',
      rule: latest.rule,
      otherNames,
      minuteOffset: getGapEnd(latest),
    },
  ];
}

function listConflictTips(
  dose: Dose,
  relatedDoses: readonly RelatedDose[],
): DoseTip[] {
  const conflicts = relatedDoses.filter(
    ({ rule, otherDose, minuteOffset }) =>
      otherDose.status === 'pending' &&
      Math.abs(minuteOffset - dose.minuteOffset) <
        rule.minGapHours * 60 - GAP_TOLERANCE_MINUTES,
  );
  return uniq(conflicts.map(({ rule }) => rule)).map(rule => {
    const otherNames = conflicts
      .filter(conflict => conflict.rule === rule)
      .map(({ otherDose }) => otherDose.supplement.name);
    return { kind: 'conflict', rule, otherNames: uniq(otherNames) };
  });
}

function listMedicineTips(
  dose: Dose,
  findings: readonly MedicineFinding[],
): DoseTip[] {
  const timing = {
    minuteOfDay: dose.minuteOffset,
    withFood: dose.doseSlot?.withFood ?? false,
  };
  return findings
    .filter(
      ({ medicine, gap }) =>
        gap && listConflictOffsets({ medicine, gap }, timing).length > 0,
    )
    .map(finding => ({ kind: 'medicine', finding }));
}

function listDoseTips(
  dose: Dose,
  nearbyDoses: readonly Dose[],
  sources: TipSources,
): DoseTip[] {
  const relatedDoses = listRelatedDoses(dose, nearbyDoses, sources.pairs);
  const foodRule = dose.doseSlot?.withFood
    ? undefined
    : findFoodRule(sources.product, dose.units);
  const foodTips: DoseTip[] = foodRule
    ? [{ kind: 'food', rule: foodRule, otherNames: [] }]
    : [];
  return [
    ...listMedicineTips(dose, sources.medicineFindings),
    ...listWaitTips(dose, relatedDoses),
    ...listConflictTips(dose, relatedDoses),
    ...foodTips,
  ];
}

/** `date` and its two neighbors, since a gap can span midnight. */
export function listNearbyDates(date: LocalDate): LocalDate[] {
  return [addDays(date, -1), date, addDays(date, 1)];
}

/**
 * By dose id, the tips of one product's pending doses, most important first.
 * A logged dose has none. `doseLogs` are those of the nearby dates.
 */
export function listTipsOfDate(
  sources: TipSources,
  date: LocalDate,
  doseLogs: readonly DoseLog[],
): Map<string, DoseTip[]> {
  const nearbyDoses = listNearbyDates(date).flatMap(nearbyDate =>
    listDoses(
      sources.supplements,
      nearbyDate,
      doseLogs.filter(({ plannedDate }) => plannedDate === nearbyDate),
    ),
  );
  const ownDoses = nearbyDoses.filter(
    ({ supplement, plannedDate, status }) =>
      supplement === sources.product.supplement &&
      plannedDate === date &&
      status === 'pending',
  );
  return new Map(
    ownDoses.map(dose => [dose.id, listDoseTips(dose, nearbyDoses, sources)]),
  );
}

/** False for a `wait` tip whose time has come. */
export function isTipCurrent(
  tip: DoseTip,
  plannedDate: LocalDate,
  now: LocalDateTime,
): boolean {
  return (
    tip.kind !== 'wait' ||
    tip.minuteOffset >
      countDaysBetween(plannedDate, now.date) * MINUTES_PER_DAY +
        toMinuteOfDay(now.time)
  );
}
