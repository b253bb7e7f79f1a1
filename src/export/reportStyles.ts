import { markup } from './markup';

/** Black on white with system fonts: printers and older iOS versions drop backgrounds. */
export const REPORT_STYLES = markup`<style>
  @page { margin: 14mm; }
  body { margin: 0; color: #000; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2 { font-family: Georgia, 'Noto Serif', serif; break-after: avoid; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 14pt 0 4pt; font-size: 12.5pt; }
  p { margin: 3pt 0; }
  ul { margin: 0; padding-left: 13pt; }
  small { display: block; color: #333; font-size: 8.5pt; font-weight: normal; }
  header { padding-bottom: 7pt; border-bottom: 1.5pt solid #000; }
  footer { margin-top: 14pt; color: #333; font-size: 8pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3.5pt 8pt 3.5pt 0; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top; overflow-wrap: break-word; }
  thead th { border-bottom: 1pt solid #000; font-size: 8.5pt; vertical-align: bottom; }
  tr, li, footer { break-inside: avoid; page-break-inside: avoid; }
  .notice { margin-top: 11pt; padding: 7pt 10pt; border: 1.5pt solid #000; }
  .notice h2 { margin-top: 0; }
  .figures td { border: 0; font-size: 15pt; font-weight: bold; }
  .supplements thead th:nth-child(1) { width: 21%; }
  .supplements thead th:nth-child(2) { width: 39%; }
  .supplements thead th:nth-child(3) { width: 26%; }
  .nutrients tr > :not(:first-child) { text-align: right; }
  .over { font-weight: bold; }
</style>`;
