import { groupBy } from 'es-toolkit/array';
import {
  UPCOMING_DAY_COUNT,
  type UpcomingChange,
} from '../../domain/report/upcomingChanges';
import type { Usage } from '../../domain/report/usagePeriods';
import { formatDate } from '../../helpers/date.helper';
import { formatUnits } from '../../helpers/number.helper';
import { describePhase } from '../../helpers/plan.helper';
import { formatStrength } from '../../helpers/supplement.helper';
import { joinDetails } from '../../helpers/text.helper';
import type { LocaleSettings } from '../../types/services.type';
import { renderHtml, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';

const CHANGE_VERBS: Record<UpcomingChange['kind'], string> = {
  start: 'starts',
  resumption: 'resumes',
  change: 'changes',
  pause: 'pauses',
  end: 'stops',
};

function describeUsage(
  { revision, phase }: Usage,
  locale: LocaleSettings,
): string {
  const { servingSize, servingUnitLabel } = revision;
  const strength = formatStrength(revision, servingSize, locale);
  return joinDetails([
    phase ? describePhase(phase, servingUnitLabel, locale) : 'as needed',
    strength &&
      `${strength} in ${formatUnits(servingSize, servingUnitLabel, locale)}`,
  ]);
}

function renderChange(change: UpcomingChange, locale: LocaleSettings): Markup {
  const hasNewUsage = change.kind === 'start' || change.kind === 'change';
  return renderHtml`<b>${change.supplement.name}</b> ${CHANGE_VERBS[change.kind]}${hasNewUsage && `: ${describeUsage(change.usage, locale)}`}. `;
}

/** One row per date. Nothing when `changes` is empty. */
export function renderUpcomingChanges(
  changes: readonly UpcomingChange[],
  { today, locale }: ReportFormat,
): Markup | false {
  const rows = Object.entries(groupBy(changes, ({ date }) => date)).map(
    ([date, dayChanges]) => renderHtml`<tr>
      <th scope="row">${formatDate(date, 'short', today)}</th>
      <td>${dayChanges.map(change => renderChange(change, locale))}</td>
    </tr>`,
  );
  return (
    rows.length > 0 &&
    renderHtml`<h2>Planned for the next ${UPCOMING_DAY_COUNT} days</h2><table class="upcoming">${rows}</table>`
  );
}
