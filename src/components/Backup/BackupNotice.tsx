import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { selectIsBackupNoticeDue } from '../../store/selectors/backupSelectors';
import { selectToday } from '../../store/selectors/baseSelectors';
import { profileChanged } from '../../store/slices/profileSlice';
import { NoticeLine } from '../Feedback/NoticeLine';

export function BackupNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const isDue = useAppSelector(selectIsBackupNoticeDue);
  if (!isDue) {
    return null;
  }
  return (
    <NoticeLine
      tone="neutral"
      icon="tray-arrow-up"
      title="Keep your history safe"
      accessibilityHint="Your data is only on this phone."
      action={{
        label: 'Back up',
        onPress: () => navigation.navigate('Backup'),
      }}
      dismissal={{
        accessibilityLabel: 'Dismiss the backup notice',
        onPress: () =>
          dispatch(profileChanged({ backupNoticeDismissedOn: today })),
      }}
    />
  );
}
