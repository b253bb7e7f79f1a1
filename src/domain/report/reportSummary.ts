import { groupBy } from 'es-toolkit/array';
import type { AdherenceSource, Completion } from '../../types/adherence.type';
import type { Dose, HistoryMonth } from '../../types/history.type';
import type {
  LimitExcess,
  NutrientReference,
  NutrientTotal,
} from '../../types/nutrient.type';
import type {
  DateRange,
  Decimal,
  LocalDate,
  LocalDateTime,
} from '../../types/primitive.type';
import type {
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import {
  getCompletionBySupplement,
  getCurrentStreak,
  getLongestStreak,
  getTrackedRange,
  sumCompletions,
} from '../adherence/adherence';
import { getMaxDecimal } from '../common/decimal';
import { countDaysBetween, getRangeEndingOn } from '../common/localDate';
import { listDoses } from '../doses/doses';
import {
  filterDosesByBasis,
  getDailyAverage,
  hasIntake,
  isOverLimit,
  listLimitContributors,
  listNutrientTotals,
} from '../nutrients/nutrientTotals';
import {
  listRevisionsInRange,
  listRevisionsInUse,
} from '../supplements/revisionPeriods';
import { getRevisionOnDate } from '../supplements/revisions';

interface ReportScope {
  source: AdherenceSource;
  references: readonly NutrientReference[];
  /** Ends no later than today. */
  range: DateRange;
}

interface ReportContext extends ReportScope {
  now: LocalDateTime;
  todayDoses: readonly Dose[];
}

/** A product that counted toward a limit on a day when that limit was passed. */
interface ExcessSource {
  nutrientId: string;
  supplementName: string;
}

/** What was taken on one date that has logs. */
interface DailyTotals {
  date: LocalDate;
  totals: NutrientTotal[];
  excessSources: ExcessSource[];
  /** One supplement id per extra dose. */
  extraDoseSupplementIds: string[];
}

export interface SupplementSummary {
  supplement: Supplement;
  /** The revisions in force within the range, oldest first. */
  revisions: SupplementRevision[];
  /** The last active one of `revisions`, else the last. */
  displayedRevision: SupplementRevision;
  /** False when it was paused, finished or deleted by the range's last day. */
  isOngoing: boolean;
  completion: Completion;
  extraDoseCount: number;
}

export interface NutrientSummary {
  average: NutrientTotal;
  highestIntake: Decimal;
  highestLimitIntake: Decimal;
  overLimitDayCount: number;
}

export interface ReportSummary {
  range: DateRange;
  hasRecords: boolean;
  /** The days of the range since tracking began, over which averages are taken. */
  trackedDayCount: number;
  completion: Completion;
  endingStreak: number;
  longestStreak: number;
  supplements: SupplementSummary[];
  nutrients: NutrientSummary[];
  /** Today's planned excesses, when the range ends today. */
  plannedExcesses: LimitExcess[];
  /** Those of every day, and of `plannedExcesses`. */
  excessSources: ExcessSource[];
}

function listExcessSources(
  doses: readonly Dose[],
  totals: readonly NutrientTotal[],
): ExcessSource[] {
  return totals.filter(isOverLimit).flatMap(({ nutrient }) =>
    listLimitContributors(doses, nutrient.id).map(({ name }) => ({
      nutrientId: nutrient.id,
      supplementName: name,
    })),
  );
}

export function listDailyTotals(
  historyMonth: HistoryMonth,
  { source, references, range }: ReportScope,
): DailyTotals[] {
  return Object.entries(historyMonth)
    .filter(
      ([date, day]) =>
        date >= range.startDate &&
        date <= range.endDate &&
        day.doseLogs.length > 0,
    )
    .map(([date, { doseLogs }]) => {
      const doses = filterDosesByBasis(
        listDoses(source.supplements, date, doseLogs),
        'taken',
      );
      const totals = listNutrientTotals(doses, references).filter(hasIntake);
      return {
        date,
        totals,
        excessSources: listExcessSources(doses, totals),
        extraDoseSupplementIds: doses
          .filter(({ doseSlot }) => doseSlot === null)
          .map(({ supplement }) => supplement.id),
      };
    });
}

function summarizeSupplements(
  days: readonly DailyTotals[],
  context: ReportContext,
): SupplementSummary[] {
  const { source, range } = context;
  const lastDay = getRangeEndingOn(range.endDate, 1);
  const completions = getCompletionBySupplement(source, range, context);
  const extraDoses = groupBy(
    days.flatMap(day => day.extraDoseSupplementIds),
    id => id,
  );
  return source.supplements.flatMap(supplement => {
    const lastActiveRevision = listRevisionsInUse(supplement, range).at(-1);
    const extraDoseCount = extraDoses[supplement.id]?.length ?? 0;
    if (!lastActiveRevision && extraDoseCount === 0) {
      return [];
    }
    return {
      supplement,
      revisions: listRevisionsInRange(supplement, range),
      isOngoing: listRevisionsInUse(supplement, lastDay).length > 0,
      displayedRevision:
        lastActiveRevision ?? getRevisionOnDate(supplement, range.endDate),
      completion: completions.get(supplement.id) ?? {
        takenCount: 0,
        dueCount: 0,
      },
      extraDoseCount,
    };
  });
}

function summarizeNutrients(
  days: readonly DailyTotals[],
  references: readonly NutrientReference[],
  dayCount: number,
): NutrientSummary[] {
  const totalsByNutrient = groupBy(
    days.flatMap(day => day.totals),
    total => total.nutrient.id,
  );
  return references.flatMap(reference => {
    const totals = totalsByNutrient[reference.nutrient.id];
    if (!totals) {
      return [];
    }
    return {
      average: getDailyAverage(reference, totals, dayCount),
      highestIntake: totals
        .map(total => total.intakeTowardTarget)
        .reduce(getMaxDecimal),
      highestLimitIntake: totals
        .map(total => total.intakeTowardUpperLimit)
        .reduce(getMaxDecimal),
      overLimitDayCount: totals.filter(isOverLimit).length,
    };
  });
}

/** `days` holds the `listDailyTotals` of every month of the range. */
export function summarizeRange(
  days: readonly DailyTotals[],
  context: ReportContext,
): ReportSummary {
  const { source, references, range, now, todayDoses } = context;
  const trackedSince = getTrackedRange(
    source.supplements,
    range.endDate,
  ).startDate;
  const firstDate =
    trackedSince > range.startDate ? trackedSince : range.startDate;
  const trackedDayCount = Math.max(
    countDaysBetween(firstDate, range.endDate) + 1,
    days.length,
  );
  const supplements = summarizeSupplements(days, context);
  const plannedDoses =
    range.endDate === now.date ? filterDosesByBasis(todayDoses, 'planned') : [];
  const plannedTotals = listNutrientTotals(plannedDoses, references);
  return {
    range,
    hasRecords: days.length > 0,
    trackedDayCount,
    completion: sumCompletions(supplements.map(({ completion }) => completion)),
    endingStreak: getCurrentStreak(source, range, now.date),
    longestStreak: getLongestStreak(source, range),
    supplements,
    nutrients: summarizeNutrients(days, references, trackedDayCount),
    plannedExcesses: plannedTotals.filter(isOverLimit),
    excessSources: [
      ...days.flatMap(day => day.excessSources),
      ...listExcessSources(plannedDoses, plannedTotals),
    ],
  };
}
