import { groupBy, maxBy, uniq } from 'es-toolkit/array';
import type {
  MedicineFinding,
  SafetyFinding,
} from '../../../types/finding.type';
import type { Plan, PlannedProduct } from '../../../types/plan.type';
import type { LocalDate, LocalDateTime } from '../../../types/primitive.type';
import type { DoseSlot } from '../../../types/schedule.type';
import type { GapRule, TimingTip } from '../../../types/timing.type';
import { isGreaterThan } from '../../common/decimal';
import { countDaysBetween } from '../../common/localDate';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../../common/localTime';
import type { NearbyDose } from '../../doses/nearbyDoses';
import { listConflictOffsets } from '../medicines/medicineGaps';
import {
  findFoodRule,
  GAP_TOLERANCE_MINUTES,
  getOtherProduct,
  listGapPairs,
  type GapPair,
} from './timingRules';

/** What the plan says about the timing of one product. It does not depend on any log. */
export interface TipSources {
  product: PlannedProduct;
  /** The other products of `pairs`. Only their logs affect its tips. */
  otherProducts: PlannedProduct[];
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
      const sources = {
        product,
        otherProducts: uniq(
          ownPairs.map(pair => getOtherProduct(pair, product)),
        ),
        pairs: ownPairs,
        medicineFindings: medicineFindings.filter(({ portions }) =>
          portions.includes(product),
        ),
      };
      return [product.supplement.id, sources];
    }),
  );
}

/** A dose of another product that `rule` keeps apart from the slot in question. */
interface RelatedDose {
  rule: GapRule;
  otherDose: NearbyDose;
}

function listRelatedDoses(
  { product, pairs }: TipSources,
  doseSlot: DoseSlot,
  otherDoses: readonly NearbyDose[],
): RelatedDose[] {
  const dosesBySupplementId = groupBy(otherDoses, dose => dose.supplement.id);
  return pairs.flatMap(pair => {
    const { rule, first, minUnits } = pair;
    const otherId = getOtherProduct(pair, product).supplement.id;
    return (dosesBySupplementId[otherId] ?? [])
      .filter(
        ({ units }) =>
          !isGreaterThan(minUnits, first === product ? doseSlot.units : units),
      )
      .map(otherDose => ({ rule, otherDose }));
  });
}

function getGapEnd({ rule, otherDose }: RelatedDose): number {
  return otherDose.minuteOffset + rule.minGapHours * 60;
}

/** The taken dose whose gap ends last, if that is after `minuteOfDay`. */
function listWaitTips(
  minuteOfDay: number,
  relatedDoses: readonly RelatedDose[],
): DoseTip[] {
  const latest = maxBy(
    relatedDoses.filter(({ otherDose }) => otherDose.status === 'taken'),
    getGapEnd,
  );
  if (!latest || getGapEnd(latest) - GAP_TOLERANCE_MINUTES <= minuteOfDay) {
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
  minuteOfDay: number,
  relatedDoses: readonly RelatedDose[],
): DoseTip[] {
  const conflicts = relatedDoses.filter(
    ({ rule, otherDose }) =>
      otherDose.status === 'pending' &&
      Math.abs(otherDose.minuteOffset - minuteOfDay) <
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
  { time, withFood }: DoseSlot,
  findings: readonly MedicineFinding[],
): DoseTip[] {
  const timing = { minuteOfDay: toMinuteOfDay(time), withFood };
  return findings
    .filter(
      ({ medicine, gap }) =>
        gap && listConflictOffsets({ medicine, gap }, timing).length > 0,
    )
    .map(finding => ({ kind: 'medicine', finding }));
}

/** The tips of an unlogged slot, most important first. `otherDoses` are the nearby doses of `sources.otherProducts`. */
export function listSlotTips(
  sources: TipSources,
  doseSlot: DoseSlot,
  otherDoses: readonly NearbyDose[],
): DoseTip[] {
  const minuteOfDay = toMinuteOfDay(doseSlot.time);
  const relatedDoses = listRelatedDoses(sources, doseSlot, otherDoses);
  const foodRule = doseSlot.withFood
    ? undefined
    : findFoodRule(sources.product, doseSlot.units);
  const foodTips: DoseTip[] = foodRule
    ? [{ kind: 'food', rule: foodRule, otherNames: [] }]
    : [];
  return [
    ...listMedicineTips(doseSlot, sources.medicineFindings),
    ...listWaitTips(minuteOfDay, relatedDoses),
    ...listConflictTips(minuteOfDay, relatedDoses),
    ...foodTips,
  ];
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
