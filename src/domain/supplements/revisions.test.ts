import {
  appendRevision,
  buildClockReading,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { addRevision, getRevisionOnDate } from './revisions';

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

  it('addRevision on 10 January preserves the index of both revisions', () => {
    expect(
      addRevision(
        supplement,
        {},
        buildClockReading('2027-01-10'),
      ).revisions.slice(0, 2),
    ).toEqual(supplement.revisions);
  });

  it('addRevision on 10 January overrides that of 11 January', () => {
    const revised = addRevision(
      supplement,
      { servingSize: '3' },
      buildClockReading('2027-01-10'),
    );

    expect(getRevisionOnDate(revised, '2027-01-11').servingSize).toBe('3');
  });
});
