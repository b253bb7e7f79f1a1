import { getCompletionPercent } from '../domain/adherence';
import type { SupplementSummary } from '../domain/reportSummary';
import { hasSameLabelAmounts } from '../domain/supplementEdits';
import { formatDate, formatTime } from '../helpers/date.helper';
import { formatUnits } from '../helpers/number.helper';
import { formatSchedulePattern } from '../helpers/schedule.helper';
import { describeLabelRows } from '../helpers/supplement.helper';
import { formatCount, formatPercent } from '../helpers/text.helper';
import type { DateRange } from '../types/primitive.type';
import type { SupplementRevision } from '../types/supplement.type';
import { markup, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';

/** Keeps a row shorter than a page when the range spans years. */
const MAX_LISTED_CHANGE_COUNT = 4;

function describeChange(
  revision: SupplementRevision,
  previous: SupplementRevision | undefined,
): string {
  if (revision.status !== 'active') {
    return revision.status === 'paused' ? 'Paused' : 'Deleted';
  }
  if (previous?.status !== 'active') {
    return previous ? 'Resumed' : 'Added';
  }
  return hasSameLabelAmounts(revision, previous)
    ? 'Schedule changed'
    : 'Amounts changed';
}

function renderChanges(
  { supplement, revisions }: SupplementSummary,
  range: DateRange,
  { today }: ReportFormat,
): Markup[] {
  return revisions
    .filter(({ effectiveFrom }) => effectiveFrom >= range.startDate)
    .slice(-MAX_LISTED_CHANGE_COUNT)
    .map(revision => {
      const previous =
        supplement.revisions[supplement.revisions.indexOf(revision) - 1];
      const date = formatDate(revision.effectiveFrom, 'short', today);
      return markup`<small>${describeChange(revision, previous)} ${date}</small>`;
    });
}

function renderLabel(
  revision: SupplementRevision,
  { locale }: ReportFormat,
): Markup {
  const rows = describeLabelRows(revision, locale);
  if (rows.length === 0) {
    return markup`<small>No amounts entered</small>`;
  }
  const serving = formatUnits(
    revision.servingSize,
    revision.servingUnitLabel,
    locale,
  );
  return markup`${rows.join('; ')}<small>in ${serving}</small>`;
}

function renderSchedule(
  { schedule, servingUnitLabel }: SupplementRevision,
  { locale, today }: ReportFormat,
): Markup {
  const slots = (schedule?.doseSlots ?? []).map(({ time, units, withFood }) => {
    const amount = formatUnits(units, servingUnitLabel, locale);
    return markup`<small>${formatTime(time, locale)}: ${amount}${withFood && ', with food'}</small>`;
  });
  const end = schedule?.endDate
    ? markup`<small>Until ${formatDate(schedule.endDate, 'short', today)}</small>`
    : null;
  return markup`${formatSchedulePattern(schedule, locale)}${slots}${end}`;
}

function renderAdherence({
  completion,
  extraDoseCount,
}: SupplementSummary): Markup {
  if (completion.dueCount === 0) {
    return markup`${formatCount(extraDoseCount, 'dose')}`;
  }
  return markup`${formatPercent(getCompletionPercent(completion))}
    <small>${completion.takenCount} of ${completion.dueCount}</small>
    ${extraDoseCount > 0 && markup`<small>and ${extraDoseCount} extra</small>`}`;
}

export function renderSupplementTable(
  summaries: readonly SupplementSummary[],
  range: DateRange,
  format: ReportFormat,
): Markup {
  if (summaries.length === 0) {
    return markup`<p>No supplements were in use in this period.</p>`;
  }
  const rows = [...summaries]
    .sort((left, right) =>
      left.supplement.name.localeCompare(right.supplement.name),
    )
    .map(
      summary => markup`<tr>
        <th scope="row">${summary.supplement.name}${renderChanges(summary, range, format)}</th>
        <td>${renderLabel(summary.displayedRevision, format)}</td>
        <td>${renderSchedule(summary.displayedRevision, format)}</td>
        <td>${renderAdherence(summary)}</td>
      </tr>`,
    );
  return markup`<table class="supplements">
    <thead><tr><th>Supplement</th><th>Label amounts</th><th>Schedule</th><th>Taken</th></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}
