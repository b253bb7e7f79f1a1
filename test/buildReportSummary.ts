import { listDoses } from '../src/domain/doses/doses';
import {
  listDailyTotals,
  listReportMonths,
  summarizeRange,
  type ReportSummary,
} from '../src/domain/report/reportSummary';
import { createReferenceLookup } from '../src/domain/safety/medicines/personalReferences';
import type { DateRange } from '../src/types/primitive.type';
import { DEFAULT_DATE } from './builders/supplementBuilders';
import {
  buildAdherenceSource,
  buildHistory,
  buildProfile,
  type UserDataOptions,
} from './builders/userDataBuilders';
import { listTestFindings } from './safetyBuilders';

/** Summarizes at noon on `DEFAULT_DATE`. By default the range is that date alone. */
export function buildReportSummary({
  profile,
  supplements = [],
  doseLogs = [],
  startDate = DEFAULT_DATE,
  endDate = DEFAULT_DATE,
  missingRecords = [],
}: UserDataOptions &
  Partial<DateRange & Pick<ReportSummary, 'missingRecords'>>): ReportSummary {
  const todayLogs = doseLogs.filter(
    ({ plannedDate }) => plannedDate === DEFAULT_DATE,
  );
  const context = {
    source: buildAdherenceSource(supplements, doseLogs),
    getReferences: createReferenceLookup(buildProfile(profile)),
    findings: listTestFindings(supplements, profile),
    missingRecords,
    range: { startDate, endDate },
    now: { date: DEFAULT_DATE, time: '12:00' },
    todayDoses: listDoses(supplements, DEFAULT_DATE, todayLogs),
  };
  const history = buildHistory(doseLogs);
  const days = listReportMonths(history, context).flatMap(month =>
    listDailyTotals(month, history, context),
  );
  return summarizeRange(days, context);
}
