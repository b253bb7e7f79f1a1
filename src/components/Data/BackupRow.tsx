import type { ReactElement } from 'react';
import { formatDateInSentence } from '../../helpers/date.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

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
