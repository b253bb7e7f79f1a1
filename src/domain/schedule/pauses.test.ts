import {
  buildSupplement,
  changeStatusOn,
} from '../../../test/builders/supplementBuilders';
import { getDayOfMonth } from '../common/localDate';
import { listDueDays } from './dueDays';

function listDueDaysOfMonth(supplement) {
  return listDueDays(supplement, {
    startDate: '2027-01-01',
    endDate: '2027-01-12',
  }).map(({ date }) => getDayOfMonth(date));
}

describe('changeSupplementStatus of a schedule from 8 January', () => {
  const supplement = buildSupplement({ startDate: '2027-01-08' });

  it.each(['paused', 'deleted'])(
    'to %s on the 11th preserves the past',
    status => {
      expect(
        listDueDaysOfMonth(changeStatusOn(supplement, '2027-01-11', status)),
      ).toEqual([8, 9, 10]);
    },
  );

  it('resumes on the same date', () => {
    const paused = changeStatusOn(supplement, '2027-01-09', 'paused');

    expect(
      listDueDaysOfMonth(changeStatusOn(paused, '2027-01-11', 'active')),
    ).toEqual([8, 11, 12]);
  });

  it('stores no pause that was resumed on its first date', () => {
    const paused = changeStatusOn(supplement, '2027-01-09', 'paused');

    expect(changeStatusOn(paused, '2027-01-09', 'active').pauses).toEqual([]);
  });

  it('removes the backdated days when it is deleted on the date it was added', () => {
    expect(
      listDueDaysOfMonth(
        changeStatusOn(
          { ...supplement, addedOn: '2027-01-11' },
          '2027-01-11',
          'deleted',
        ),
      ),
    ).toEqual([]);
  });
});
