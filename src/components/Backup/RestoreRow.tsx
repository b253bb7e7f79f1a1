import type { ReactElement } from 'react';
import { useRestore } from '../../hooks/backup/useRestore';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { RestoreSheet } from './RestoreSheet';

export function RestoreRow({
  onRestored,
}: {
  onRestored?: () => void;
}): ReactElement {
  const restore = useRestore(onRestored);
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
