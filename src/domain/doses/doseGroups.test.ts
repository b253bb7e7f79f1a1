import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import { listCollapsibleDoseIds } from './doseGroups';
import { listDoses } from './doses';

it.each([
  ['nothing on a day of 5 slots', 5, 4, 0],
  ['nothing for one logged dose in a group of 16', 16, 1, 0],
  ['the 15 logged doses before the last of a group of 16', 16, 15, 15],
])(
  'listCollapsibleDoseIds returns %s',
  (_name, slotCount, loggedCount, expectedCount) => {
    const supplements = Array.from({ length: slotCount }, () =>
      buildSupplement(),
    );
    const doseLogs = supplements
      .slice(0, loggedCount)
      .map(supplement => buildDoseLog(supplement, '2027-01-11'));

    expect(
      listCollapsibleDoseIds(listDoses(supplements, '2027-01-11', doseLogs)),
    ).toHaveLength(expectedCount);
  },
);
