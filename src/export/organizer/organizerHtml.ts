import { isZero } from '../../domain/common/decimal';
import { getDayOfMonth, listDates } from '../../domain/common/localDate';
import type { TripPlan } from '../../domain/planning/tripPlan';
import type { WeekPlan, WeekRow } from '../../domain/planning/weekPlan';
import {
  formatDate,
  formatDateRange,
  formatWeekday,
} from '../../helpers/date.helper';
import { formatNumber } from '../../helpers/number.helper';
import {
  describePackedAmount,
  describeTripShortage,
  describeWeekShortage,
  formatRowTimes,
} from '../../helpers/organizer.helper';
import { formatStockUnits } from '../../helpers/supplement.helper';
import { capitalizeText, formatList } from '../../helpers/text.helper';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { LocaleSettings } from '../../types/services.type';
import { renderDocument, renderHtml, type Markup } from '../report/markup';

export interface OrganizerFormat {
  today: LocalDate;
  locale: LocaleSettings;
}

/** Black on white with system fonts: printers and older iOS versions drop backgrounds. */
const STYLES = renderHtml`<style>
  @page { margin: 14mm; }
  body { margin: 0; color: #000; font: 11pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2 { font-family: Georgia, 'Noto Serif', serif; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 16pt 0 3pt; font-size: 14pt; break-after: avoid; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid #000; }
  small { display: block; font-size: 9pt; font-weight: normal; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 5pt 3pt; border-bottom: 0.5pt solid #999; text-align: left; overflow-wrap: break-word; }
  thead th { border-bottom: 1pt solid #000; font-size: 9pt; }
  .day { width: 8%; border-left: 0.5pt solid #999; text-align: center; }
  .check { width: 18pt; }
  .check span { display: block; width: 10pt; height: 10pt; border: 1pt solid #000; }
  footer { margin-top: 14pt; font-size: 8pt; }
</style>`;

function renderPage(
  title: string,
  range: DateRange,
  content: Markup,
  { today }: OrganizerFormat,
): string {
  return renderDocument(
    title,
    STYLES,
    renderHtml`<header><h1>${title}</h1><b>${formatDateRange(range)}</b></header>
      ${content}
      <footer>Made with Vitasprig on ${formatDate(today, 'long')}.</footer>`,
  );
}

function renderWeekRow(row: WeekRow, { locale }: OrganizerFormat): Markup {
  const { supplement, cells, units, shortage } = row;
  return renderHtml`<tr>
    <th scope="row">${supplement.name}
      <small>${formatRowTimes(row, locale)} · ${formatStockUnits(units, supplement, locale)}</small>
      ${shortage && renderHtml`<small><b>${describeWeekShortage(shortage, locale)}</b></small>`}
    </th>
    ${cells.map(cell => renderHtml`<td class="day">${!isZero(cell.units) && formatNumber(cell.units, locale)}</td>`)}
  </tr>`;
}

export function renderWeekHtml(
  { range, pillGrids, bulkGrids }: WeekPlan,
  format: OrganizerFormat,
): string {
  const dayHeaders = listDates(range).map(
    date =>
      renderHtml`<th class="day">${formatWeekday(date).slice(0, 3)}<small>${getDayOfMonth(date)}</small></th>`,
  );
  const renderGrid = (title: string, rows: readonly WeekRow[]): Markup =>
    renderHtml`<h2>${title}</h2><table>
      <thead><tr><th>Supplement</th>${dayHeaders}</tr></thead>
      <tbody>${rows.map(row => renderWeekRow(row, format))}</tbody>
    </table>`;
  const content = renderHtml`${pillGrids.map(({ period, rows }) => renderGrid(capitalizeText(period), rows))}
    ${bulkGrids.map(({ period, rows }) => renderGrid(`Powders and liquids, ${period}`, rows))}`;
  return renderPage('Weekly organizer', range, content, format);
}

export function renderTripHtml(
  { range, packedItems, homeItems }: TripPlan,
  format: OrganizerFormat,
): string {
  const { today, locale } = format;
  const rows = packedItems.map(
    item => renderHtml`<tr>
      <td class="check"><span></span></td>
      <th scope="row">${item.supplement.name}</th>
      <td>${describePackedAmount(item, locale)}
        ${item.shortage && renderHtml`<small><b>${describeTripShortage(item.shortage, today, locale)}</b></small>`}
      </td>
    </tr>`,
  );
  const homeNames = homeItems.map(({ supplement }) => supplement.name);
  const content = renderHtml`<table><tbody>${rows}</tbody></table>
    ${homeNames.length > 0 && renderHtml`<h2>Stays at home</h2>${formatList(homeNames)}`}`;
  return renderPage('Packing list', range, content, format);
}
