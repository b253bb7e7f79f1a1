import { buildDoseLog, buildSupplement } from '../../test/builders';
import { historyRowSchema, serializeHistoryRow } from './historyRow';

it('reads back every field of a log and of a stock event', () => {
  const doseLog = buildDoseLog(buildSupplement({ id: 'zinc' }), '2027-01-11', {
    units: '2',
    deductedUnits: '1.5',
    utcOffsetMinutes: 60,
  });
  const stockEvent = {
    id: 'event',
    supplementId: 'zinc',
    delta: '-1.5',
    reason: 'dose',
    at: 1,
  } as const;
  const historyMonth = {
    '2027-01-11': { doseLogs: [doseLog], stockEvents: [stockEvent] },
    '2027-01-12': { doseLogs: [], stockEvents: [] },
  };

  const row = serializeHistoryRow(historyMonth);

  expect(historyRowSchema.parse(JSON.parse(row))).toEqual(historyMonth);
});

it.each([
  ['lacks a value', ['event', 'zinc', '-1', 'dose']],
  ['has an invalid value', ['event', 'zinc', 'one', 'dose', 1]],
  ['is not an array', null],
])('rejects a record that %s', (_name, stockEvent) => {
  const row = { '2027-01-11': { doseLogs: [], stockEvents: [stockEvent] } };

  expect(historyRowSchema.safeParse(row).success).toBe(false);
});
