import { countBy, groupBy } from 'es-toolkit/array';
import type {
  AdherenceSource,
  Completion,
  CurrentDay,
} from '../../types/adherence.type';
import type { SafetyFinding } from '../../types/finding.type';
import type { Dose, History } from '../../types/history.type';
import type {
  LimitExcess,
  NutrientReference,
  NutrientTotal,
  ReferenceLookup,
} from '../../types/nutrient.type';
import type {
  DateRange,
  Decimal,
  LocalDate,
  LocalMonth,
} from '../../types/primitive.type';
import type {
  Supplement,
  SupplementRevision,
} from '../../types/supplement.type';
import {
  getCompletionBySupplement,
  sumCompletions,
} from '../adherence/completion';
import {
  getCurrentStreak,
  getLongestStreak,
  getTrackedRange,
} from '../adherence/streaks';
import { getMaxDecimal } from '../common/decimal';
import { getHistoryDay } from '../common/historyDays';
import {
  countDaysBetween,
  getMonth,
  getMonthRange,
  intersectRanges,
  listDates,
  listMonths,
} from '../common/localDate';
import { listDoses } from '../doses/doses';
import {
  filterDosesByBasis,
  getDailyAverage,
  hasIntake,
  isOverLimit,
  listLimitContributors,
  listNutrientTotals,
} from '../nutrients/nutrientTotals';
import { isInUseOnDate } from '../schedule/dueDays';
import { getRevisionOnDate } from '../supplements/revisions';

interface ReportScope {
  source: AdherenceSource;
  getReferences: ReferenceLookup;
  /** Ends no later than today. */
  range: DateRange;
}

type ReportContext = ReportScope & CurrentDay & Pick<ReportSummary, 'findings'>;

/** A product that counted toward a limit on a day when that limit was passed. */
interface ExcessSource {
  nutrientId: string;
  supplementName: string;
}

/** What was due and taken on one date. */
interface DailyTotals {
  date: LocalDate;
  totals: NutrientTotal[];
  excessSources: ExcessSource[];
  doses: Dose[];
}

export interface SupplementSummary {
  supplement: Supplement;
  /** The last one in use within the range, else the one in force on its last day. */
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
  /** Today's safety findings, whatever the range. */
  findings: readonly SafetyFinding[];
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

/** The months of the range from the first supplement or record on. */
export function listReportMonths(
  history: History,
  { source, range }: ReportScope,
): LocalMonth[] {
  const firstMonth = getMonth(
    getTrackedRange(source.supplements, range.endDate).startDate,
  );
  return listMonths(range).filter(
    month => month >= firstMonth || month in history,
  );
}

export function listDailyTotals(
  month: LocalMonth,
  history: History,
  { source, getReferences, range }: ReportScope,
): DailyTotals[] {
  return listDates(intersectRanges(getMonthRange(month), range)).map(date => {
    const doses = listDoses(
      source.supplements,
      date,
      getHistoryDay(history, date).doseLogs,
    );
    const takenDoses = filterDosesByBasis(doses, 'taken');
    const totals = listNutrientTotals(takenDoses, getReferences(date)).filter(
      hasIntake,
    );
    return {
      date,
      doses,
      totals,
      excessSources: listExcessSources(takenDoses, totals),
    };
  });
}

function summarizeSupplements(
  days: readonly DailyTotals[],
  { source, range, now }: ReportContext,
): SupplementSummary[] {
  const doses = days.flatMap(day => day.doses);
  const completions = getCompletionBySupplement(doses, now);
  const extraDoseCounts = countBy(
    doses.filter(({ doseSlot, status }) => !doseSlot && status === 'taken'),
    ({ supplement }) => supplement.id,
  );
  return source.supplements.flatMap(supplement => {
    const lastDayInUse = days.findLast(({ date }) =>
      isInUseOnDate(supplement, date),
    );
    const completion = completions[supplement.id];
    const extraDoseCount = extraDoseCounts[supplement.id] ?? 0;
    if (!lastDayInUse && !completion && extraDoseCount === 0) {
      return [];
    }
    return {
      supplement,
      isOngoing: isInUseOnDate(supplement, range.endDate),
      displayedRevision: getRevisionOnDate(
        supplement,
        lastDayInUse?.date ?? range.endDate,
      ),
      completion: completion ?? { takenCount: 0, dueCount: 0 },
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
  const { source, getReferences, range, now, todayDoses, findings } = context;
  const references = getReferences(range.endDate);
  const trackedSince = getTrackedRange(
    source.supplements,
    range.endDate,
  ).startDate;
  const firstDate =
    trackedSince > range.startDate ? trackedSince : range.startDate;
  const loggedDayCount = days.filter(({ doses }) =>
    doses.some(({ doseLog }) => doseLog),
  ).length;
  const trackedDayCount = Math.max(
    countDaysBetween(firstDate, range.endDate) + 1,
    loggedDayCount,
  );
  const supplements = summarizeSupplements(days, context);
  const plannedDoses =
    range.endDate === now.date ? filterDosesByBasis(todayDoses, 'planned') : [];
  const plannedTotals = listNutrientTotals(plannedDoses, references);
  return {
    range,
    findings,
    hasRecords: loggedDayCount > 0,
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
