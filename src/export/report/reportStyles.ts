import { renderHtml } from './markup';

/**
 * Black on white with system fonts: printers and older iOS versions drop
 * backgrounds. Rows are grids, so that a long label can span the columns and
 * `break-inside` applies to a block-level box.
 */
export const REPORT_STYLES = renderHtml`<style>
  @page {
    margin: 14mm;
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 7.5pt Roboto, Helvetica, Arial, sans-serif; }
  }
  body { margin: 0; color: #000; font: 9pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; }
  h1, h2 { font-family: Georgia, 'Noto Serif', serif; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 12pt 0 3pt; font-size: 13pt; break-after: avoid; }
  p { margin: 3pt 0 0; }
  small { display: block; color: #333; font: 8pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  tr, section, footer { break-inside: avoid; page-break-inside: avoid; }

  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 12pt; padding-bottom: 8pt; border-bottom: 2pt solid #000; }
  .name-field { min-width: 200pt; margin-bottom: 7pt; border-bottom: 0.5pt solid #000; color: #333; font-size: 8pt; }
  footer { margin-top: 14pt; break-before: avoid; }
  footer, .note { color: #333; font-size: 8pt; }
  .note { margin-top: 5pt; }
  .notice { margin-top: 12pt; padding: 7pt 10pt; border: 0.5pt solid #000; }

  .figures { display: flex; margin-top: 13pt; }
  .figures p { flex: auto; margin: 0; font-size: 16pt; font-weight: bold; }
  .figures p + p { padding-left: 12pt; border-left: 0.5pt solid #999; }

  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  tr { display: grid; column-gap: 9pt; padding: 3pt 0; border-bottom: 0.5pt solid #aaa; }
  th, td { min-width: 0; padding: 0; text-align: left; overflow-wrap: break-word; }
  thead tr { align-items: end; border-bottom: 1pt solid #000; font-size: 8pt; }

  .excesses { margin-top: 12pt; padding: 7pt 10pt 4pt; border: 1.5pt solid #000; border-left-width: 6pt; break-inside: auto; }
  .excesses h2 { margin: 0; }
  .excesses tr { grid-template-columns: 112pt 1fr; }
  .excesses tr:last-child { border-bottom: 0; }

  .questions { white-space: pre-wrap; overflow-wrap: break-word; }
.upcoming tr { grid-template-columns: 60pt 1fr; }
.findings tr { grid-template-columns: 135pt 1fr; }

  .supplements tr { grid-template-columns: 25fr 28fr 28fr 19fr; }
  .supplements tr > :nth-child(4) { text-align: right; }
  .long-label { grid-column: 1 / -1; margin: 3pt 0 1pt; padding-left: 7pt; border-left: 1pt solid #999; font-size: 8.5pt; }
  .item { display: inline-block; max-width: 100%; }

  .nutrients tr { grid-template-columns: 19fr 17fr 16fr 19fr 6fr 17fr 6fr; padding: 1.5pt 0; }
  .nutrients tr > :not(:first-child) { text-align: right; }
  .nutrients td { font-size: 9pt; }
  .kind { display: inline-block; width: 19pt; margin-left: 4pt; font-size: 7pt; font-weight: normal; text-align: left; white-space: nowrap; }
  .over { font-weight: bold; }
  .badge { margin-left: 5pt; padding: 0 2.5pt; border: 1pt solid #000; font-size: 7pt; text-transform: uppercase; }
</style>`;
