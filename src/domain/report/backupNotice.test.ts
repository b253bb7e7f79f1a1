import { isBackupNoticeDue } from './backupNotice';

it.each([
  ['2027-01-30', null, null, false],
  ['2027-01-31', null, null, true],
  ['2027-04-04', '2027-01-05', null, false],
  ['2027-04-05', '2027-01-05', null, true],
  ['2027-05-01', null, '2027-02-01', false],
  ['2027-05-02', null, '2027-02-01', true],
])(
  'on %s, used since 1 January with a backup on %s and a dismissal on %s, is due: %s',
  (today, lastBackupDate, backupNoticeDismissedOn, expected) => {
    expect(
      isBackupNoticeDue(
        { lastBackupDate, backupNoticeDismissedOn },
        '2027-01-01',
        today,
      ),
    ).toBe(expected);
  },
);
