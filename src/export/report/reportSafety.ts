import { FINDING_GROUP_TITLES } from '../../constants/interactionText';
import { groupFindings } from '../../domain/safety/findings/findingQueries';
import { getMedicineCoverage } from '../../domain/safety/medicines/knownMedicines';
import { formatDate } from '../../helpers/date.helper';
import {
  describeAcknowledgment,
  describeFinding,
} from '../../helpers/safety/finding.helper';
import {
  formatMedicineName,
  formatMedicineTimes,
  formatProductNames,
} from '../../helpers/safety/medicine.helper';
import { joinDetails } from '../../helpers/text.helper';
import type { SafetyFinding } from '../../types/finding.type';
import { renderHtml, type Markup } from './markup';
import type { ReportFormat } from './reportFormat';

function renderMedicines({ profile, locale }: ReportFormat): Markup {
  const items = profile.medicines.map(medicine => {
    const details = joinDetails([
      medicine.alias,
      formatMedicineTimes(medicine, locale),
      getMedicineCoverage(medicine) !== 'checked' && 'not checked',
    ]);
    return formatMedicineName(medicine) + (details ? ` (${details})` : '');
  });
  return renderHtml`<p><b>Medicines:</b> ${items.join('; ') || 'None listed'}</p>`;
}

function renderFinding(
  finding: SafetyFinding,
  { today, locale }: ReportFormat,
): Markup {
  const { title, summary, sources } = describeFinding(finding, today, locale);
  const { acknowledgment, level, portions } = finding;
  const status = acknowledgment
    ? renderHtml`${FINDING_GROUP_TITLES.reviewed}<small>${describeAcknowledgment(acknowledgment)}</small>`
    : renderHtml`<b>${FINDING_GROUP_TITLES[level]}</b>`;
  return renderHtml`<tr>
    <td>${status}</td>
    <td><b>${title}.</b> ${summary}<small>From: ${formatProductNames(portions)}. Source: ${sources.join('; ')}</small></td>
  </tr>`;
}

/** The medicines, and today's open and reviewed findings. */
export function renderSafety(
  findings: readonly SafetyFinding[],
  format: ReportFormat,
): Markup {
  const { askSoon, review, reviewed } = groupFindings(findings);
  const rows = [...askSoon, ...review, ...reviewed].map(finding =>
    renderFinding(finding, format),
  );
  return renderHtml`<h2>Medicines and safety check, ${formatDate(format.today, 'long')}</h2>
    ${renderMedicines(format)}
    ${rows.length > 0 && renderHtml`<table class="findings">${rows}</table>`}
    <p class="note">${rows.length === 0 && 'Nothing is flagged. '}The check covers common, published interactions of supplements, and not those of medicines with each other. The absence of a finding does not show safety.</p>`;
}
