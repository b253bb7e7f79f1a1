import storedRows from '../../test/fixtures/version2Storage.json';
import { serializeHistoryMonth } from './historySerialization';

const [, storedRow] = Object.entries(storedRows).find(
  ([key, row]) =>
    key.startsWith('history:') && JSON.parse(row).formatVersion === 2,
)!;
const historyMonth = JSON.parse(storedRow).value;

it('reproduces a stored row', () => {
  expect(serializeHistoryMonth(historyMonth)).toBe(storedRow);
});

it('serializes a day that was replaced after an earlier call', () => {
  serializeHistoryMonth(historyMonth);
  const changedMonth = {
    ...historyMonth,
    [Object.keys(historyMonth)[0]]: { doseLogs: [], stockEvents: [] },
  };

  const row = serializeHistoryMonth(changedMonth);

  expect(JSON.parse(row).value).toEqual(changedMonth);
});
