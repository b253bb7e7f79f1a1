import Papa from 'papaparse';
import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/locales';
import { buildSupplement } from '../../../test/builders/supplementBuilders';
import {
  buildDoseLog,
  buildUserData,
} from '../../../test/builders/userDataBuilders';
import { serializeDoseHistory } from './doseHistoryCsv';

function serializeLog({ name = 'Zinc', locale = US_LOCALE, ...logOverrides }) {
  const supplement = buildSupplement({ name, times: ['08:00'] });
  const doseLogs = [buildDoseLog(supplement, '2027-01-11', logOverrides)];
  return serializeDoseHistory(
    buildUserData({ supplements: [supplement], doseLogs }),
    locale,
  );
}

function parseRows(csv) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true, delimiter: ',' })
    .data;
}

describe('serializeDoseHistory', () => {
  it('writes a byte order mark and the header for an empty history', async () => {
    expect(await serializeDoseHistory(buildUserData(), US_LOCALE)).toBe(
      '\uFEFFDate,Supplement,Type,Planned time,Status,Taken at,Amount,Unit\r\n',
    );
  });

  it.each([
    ['a taken dose', {}, 'scheduled,08:00,taken,2027-01-11 08:00'],
    ['a skipped dose', { status: 'skipped' }, 'scheduled,08:00,skipped,'],
    ['an extra dose', { doseSlotId: null }, 'extra,,taken,2027-01-11 08:00'],
    [
      'the local time of a dose taken abroad',
      { takenAt: Date.parse('2027-01-11T15:20Z'), utcOffsetMinutes: 540 },
      'scheduled,08:00,taken,2027-01-12 00:20',
    ],
  ])('writes %s', async (_name, logOverrides, expected) => {
    expect(await serializeLog(logOverrides)).toContain(
      `\r\n2027-01-11,Zinc,${expected},1,capsule\r\n`,
    );
  });

  it('uses semicolons and a decimal comma on a decimal-comma device', async () => {
    expect(
      await serializeLog({ units: '0.5', locale: GERMAN_LOCALE }),
    ).toContain(';0,5;capsule\r\n');
  });

  it('orders rows by date, whatever the order of logging', async () => {
    const supplement = buildSupplement({ startDate: '2026-12-31' });
    const doseLogs = ['2027-01-02', '2027-01-01', '2026-12-31'].map(date =>
      buildDoseLog(supplement, date),
    );

    const csv = await serializeDoseHistory(
      buildUserData({ supplements: [supplement], doseLogs }),
      US_LOCALE,
    );

    expect(parseRows(csv).map(row => row.Date)).toEqual([
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it.each([
    '<b>D3</b> & K2',
    'Calcium, "chewable"',
    'Zinc + copper',
    'Żelazo 鉄',
  ])('keeps the name %j as typed', async name => {
    expect(parseRows(await serializeLog({ name }))).toMatchObject([
      { Supplement: name },
    ]);
  });

  it.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    ' =1+1',
    '\t=1+1',
    '=1+1\nsecond line',
  ])('makes the name %j inert', async name => {
    expect(parseRows(await serializeLog({ name }))).toMatchObject([
      { Supplement: `'${name}` },
    ]);
  });
});
