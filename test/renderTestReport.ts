import { US_LOCALE } from '../dev/fakes/locales';
import { renderReportHtml } from '../src/export/report/reportHtml';
import { buildDoseLog, buildProfile } from './builders/userDataBuilders';
import { buildReportSummary } from './buildReportSummary';

export function renderTestReport(options) {
  return renderReportHtml(buildReportSummary(options), {
    profile: buildProfile(options.profile),
    today: '2027-01-11',
    locale: US_LOCALE,
  });
}

/** The text of the body, with one space between cells and lines. */
export function renderReportText(options) {
  const [, body] = renderTestReport(options).split('<body>');
  return body.replace(/<\/?b>/g, '').replace(/(<[^>]+>|\s)+/g, ' ');
}

/** Each of `supplements` is taken once, on 11 January. */
export function buildTakenDay(...supplements) {
  return {
    supplements,
    doseLogs: supplements.map(supplement =>
      buildDoseLog(supplement, '2027-01-11'),
    ),
  };
}
