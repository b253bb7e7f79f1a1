import { groupBy } from 'es-toolkit/array';
import type {
  AdherenceSource,
  Completion,
  CurrentDay,
} from '../../types/adherence.type';
import type { MissingRecord } from '../../types/damage.type';
import type { SafetyFinding } from '../../types/finding.type';
import type { Dose, History } from '../../types/history.type';
import type {
  LimitExcess,
  NutrientTotal,
  ReferenceLookup,
} from '../../types/nutrient.type';
import type { DateRange, LocalMonth } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import {
  filterElapsedDoses,
  getCompletion,
  sumCompletions,
} from '../adherence/completion';
import {
  getCurrentStreak,
  getLongestStreak,
  getTrackedRange,
} from '../adherence/streaks';
import { getHistoryDay } from '../common/historyDays';
import {
  getMonth,
  getMonthRange,
  intersectRanges,
  listDates,
  listMonths,
} from '../common/localDate';
import { listDoses } from '../doses/doses';
import {
  filterDosesByBasis,
  hasIntake,
  isOverLimit,
  listLimitContributors,
  listNutrientTotals,
} from '../nutrients/nutrientTotals';
import { isInUseOnDate } from '../schedule/dueDays';
import {
  summarizeNutrients,
  type DayTotals,
  type NutrientSummary,
} from './nutrientSummaries';
import { listUpcomingChanges, type UpcomingChange } from './upcomingChanges';
import {
  listUsagePeriods,
  type DayDoses,
  type UsagePeriod,
} from './usagePeriods';

interface ReportScope {
  source: AdherenceSource;
  getReferences: ReferenceLookup;
  /** Ends no later than today. */
  range: DateRange;
}

type ReportContext = ReportScope &
  CurrentDay &
  Pick<ReportSummary, 'findings' | 'missingRecords'>;

/** A product that counted toward a limit on a day when that limit was passed. */
interface ExcessSource {
  nutrientId: string;
  supplementName: string;
}

/** What was due and taken on one date. */
interface ReportDay extends DayDoses, DayTotals {
  doses: Dose[];
  excessSources: ExcessSource[];
}

export interface SupplementSummary {
  supplement: Supplement;

  /** False when it was paused, finished or deleted by the range's last day. */
  isOngoing: boolean;
  /** Never empty. */
  periods: (UsagePeriod & { completion: Completion })[];
}

export interface ReportSummary {
  range: DateRange;
  hasRecords: boolean;
  /** What damage removed from the range. Its dates are not tracked. */
  missingRecords: readonly MissingRecord[];
  /** The dates of the range since tracking began. */
  trackedDayCount: number;
  /** The tracked dates before today, over which averages are taken. */
  finishedDayCount: number;
  completion: Completion;
  /** As the app shows them, so they can start before the range. */
  endingStreak: number;
  longestStreak: number;
  supplements: SupplementSummary[];
  upcomingChanges: UpcomingChange[];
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
): ReportDay[] {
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
      dosesBySupplementId: groupBy(doses, ({ supplement }) => supplement.id),
      totals,
      excessSources: listExcessSources(takenDoses, totals),
    };
  });
}

function summarizeSupplements(
  days: readonly ReportDay[],
  { source, range, now }: ReportContext,
): SupplementSummary[] {
  return source.supplements
    .map(supplement => ({
      supplement,
      isOngoing: isInUseOnDate(supplement, range.endDate),
      periods: listUsagePeriods(supplement, days).map(period => ({
        ...period,
        completion: getCompletion(filterElapsedDoses(period.doses, now)),
      })),
    }))
    .filter(({ periods }) => periods.length > 0);
}

function hasLog({ doses }: ReportDay): boolean {
  return doses.some(({ doseLog }) => doseLog);
}

/** `allDays` holds the `listDailyTotals` of every month of the range. */
export function summarizeRange(
  allDays: readonly ReportDay[],
  context: ReportContext,
): ReportSummary {
  const {
    source,
    getReferences,
    range,
    now,
    todayDoses,
    findings,
    missingRecords,
  } = context;
  const trackedRange = getTrackedRange(source.supplements, range.endDate);
  const missingMonths = missingRecords.flatMap(record =>
    record.kind === 'month' ? record.month : [],
  );
  const days = allDays.filter(
    day =>
      hasLog(day) ||
      (day.date >= trackedRange.startDate &&
        !missingMonths.includes(getMonth(day.date))),
  );
  const supplements = summarizeSupplements(days, context);
  const plannedDoses =
    range.endDate === now.date ? filterDosesByBasis(todayDoses, 'planned') : [];
  const plannedTotals = listNutrientTotals(
    plannedDoses,
    getReferences(now.date),
  );
  return {
    range,
    findings,
    missingRecords,
    hasRecords: days.some(hasLog),
    trackedDayCount: days.length,
    finishedDayCount: days.filter(({ date }) => date < now.date).length,
    completion: sumCompletions(
      supplements.flatMap(({ periods }) =>
        periods.map(({ completion }) => completion),
      ),
    ),
    endingStreak: getCurrentStreak(source, trackedRange, now.date),
    longestStreak: getLongestStreak(source, trackedRange),
    supplements,
    upcomingChanges: listUpcomingChanges(source.supplements, context),
    nutrients: summarizeNutrients(days, getReferences, now.date),
    plannedExcesses: plannedTotals.filter(isOverLimit),
    excessSources: [
      ...days.flatMap(day => day.excessSources),
      ...listExcessSources(plannedDoses, plannedTotals),
    ],
  };
}
