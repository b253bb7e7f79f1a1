import { appendRevision, buildSupplement } from '../../../test/builders';
import { addRevision, getLatestRevision, getRevisionOnDate } from './revisions';

describe('with revisions effective from 4 and 11 January', () => {
  const supplement = appendRevision(
    buildSupplement({ startDate: '2027-01-04' }),
    '2027-01-11',
    { servingSize: '2' },
  );

  it.each([
    ['2027-01-03', '2027-01-04'],
    ['2027-01-10', '2027-01-04'],
    ['2027-01-11', '2027-01-11'],
  ])('getRevisionOnDate on %s returns that of %s', (date, expected) => {
    expect(getRevisionOnDate(supplement, date).effectiveFrom).toBe(expected);
  });

  it.each([
    ['2027-01-12', ['2027-01-04', '2027-01-11', '2027-01-12']],
    ['2027-01-11', ['2027-01-04', '2027-01-11']],
    ['2027-01-10', ['2027-01-04', '2027-01-10']],
  ])('addRevision on %s leaves %j', (effectiveFrom, expectedDates) => {
    const { revisions } = addRevision(supplement, {
      ...getLatestRevision(supplement),
      effectiveFrom,
    });

    expect(revisions.map(revision => revision.effectiveFrom)).toEqual(
      expectedDates,
    );
  });
});
