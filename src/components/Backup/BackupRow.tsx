import type { ReactElement } from 'react';
import { formatDateInSentence } from '../../helpers/date.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

export function BackupRow(): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const lastBackupDate = useAppSelector(state => state.profile?.lastBackupDate);
  return (
    <ListRow
      leading={<IconTile icon="tray-arrow-up" />}
      title="Back up and restore"
      subtitle={
        lastBackupDate
          ? `Last backup ${formatDateInSentence(lastBackupDate, today)}`
          : 'No backup yet'
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
