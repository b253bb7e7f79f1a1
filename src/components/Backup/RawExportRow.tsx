import type { ReactElement } from 'react';
import type { FileExport } from '../../hooks/backup/useFileExport';
import { exportRawData } from '../../store/thunks/exportThunks';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

export function RawExportRow({
  exportFile,
}: Pick<FileExport, 'exportFile'>): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon="file-export-outline" />}
      title="Export the raw data"
      subtitle="Unprotected, for repairing damage"
      onPress={() => exportFile(exportRawData, 'Raw data saved')}
    />
  );
}
