import { getEarlierDate } from '../../domain/common/localDate';
import { isBackupNoticeDue } from '../../domain/report/backupNotice';
import {
  createAppSelector,
  selectAllSupplements,
  selectProfile,
  selectToday,
} from './baseSelectors';

export const selectIsBackupNoticeDue = createAppSelector(
  [selectProfile, selectAllSupplements, selectToday],
  (profile, supplements, today) =>
    profile !== null &&
    isBackupNoticeDue(
      profile,
      supplements.map(({ addedOn }) => addedOn).reduce(getEarlierDate, today),
      today,
    ),
);
