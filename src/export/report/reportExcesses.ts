import { uniq } from 'es-toolkit/array';
import type { ReportSummary } from '../../domain/report/reportSummary';
import { formatAmountAgainst } from '../../helpers/number.helper';
import { formatLimit } from '../../helpers/nutrient.helper';
import { describeAcknowledgment } from '../../helpers/safety/finding.helper';
import { formatCount } from '../../helpers/text.helper';
import type { NutrientReference } from '../../types/nutrient.type';
import type { Decimal } from '../../types/primitive.type';
import { renderHtml, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';

/** What the limit counts, where that is not the whole amount on a label. */
const LIMITED_FORM_NAMES: Record<string, string> = {
  'vitamin-a': 'preformed',
  'vitamin-e': 'all isomers',
  folate: 'as folic acid',
};

function renderExcess(
  reference: NutrientReference,
  summary: ReportSummary,
  { profile, locale }: ReportFormat,
): Markup {
  const { id, name, unit } = reference.nutrient;
  const formatMass = (amount: Decimal): string =>
    formatAmountAgainst(
      amount,
      reference.limit?.amount ?? amount,
      unit,
      locale,
    );
  const taken = summary.nutrients.find(
    ({ nutrient, excesses }) => nutrient.id === id && excesses.length > 0,
  );
  const planned = summary.plannedExcesses.find(
    ({ nutrient }) => nutrient.id === id,
  );
  const formName = LIMITED_FORM_NAMES[id];
  const sourceNames = summary.excessSources
    .filter(({ nutrientId }) => nutrientId === id)
    .map(({ supplementName }) => supplementName);

  const takenText =
    taken !== undefined &&
    renderHtml`<b>Up to ${formatMass(taken.highestLimitIntake)} a day</b>, over on ${taken.excesses.length} of ${formatCount(summary.trackedDayCount, 'day')}.`;
  const plannedText =
    planned !== undefined &&
    `${formatMass(planned.intakeTowardUpperLimit)} planned for today.`;
  const adviceText = profile.acknowledgments
    .filter(
      ({ startDate, endDate }) =>
        startDate <= summary.range.endDate &&
        (endDate === null || endDate >= summary.range.startDate),
    )
    .flatMap(acknowledgment =>
      acknowledgment.excess?.nutrientId === id
        ? `${describeAcknowledgment(acknowledgment)}, up to ${formatMass(acknowledgment.excess.highestAmount)}.`
        : [],
    )
    .join(' ');
  return renderHtml`<tr>
    <th scope="row">${name}${formName !== undefined && ` (${formName})`}<small>${formatLimit(reference, locale)}</small></th>
    <td>${takenText} ${plannedText} ${adviceText}<small>From: ${uniq(sourceNames).sort().join('; ')}</small></td>
  </tr>`;
}

/** Every nutrient that was taken above its limit, or is planned above it today. */
export function renderExcesses(
  summary: ReportSummary,
  format: ReportFormat,
): Markup | false {
  const takenExcesses = summary.nutrients.flatMap(({ excesses }) =>
    excesses.slice(-1),
  );
  const references = new Map(
    [...takenExcesses, ...summary.plannedExcesses].map(total => [
      total.nutrient.id,
      total,
    ]),
  );
  if (references.size === 0) {
    return (
      summary.hasRecords &&
      renderHtml`<p class="notice">No nutrient was over its limit on any day.</p>`
    );
  }
  const rows = [...references.values()].map(reference =>
    renderExcess(reference, summary, format),
  );
  return renderHtml`<section class="excesses"><h2>Over a limit</h2><table>${rows}</table></section>`;
}
