import type { ReactElement } from 'react';
import { useRestore } from '../../hooks/backup/useRestore';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { RestoreSheet } from './RestoreSheet';

export function RestoreRow(): ReactElement {
  const restore = useRestore();
  return (
    <>
      <ListRow
        leading={<IconTile icon="tray-arrow-down" />}
        title="Restore from a backup"
        subtitle="You see what it holds first"
        onPress={restore.pickBackup}
      />
      <RestoreSheet restore={restore} />
    </>
  );
}
