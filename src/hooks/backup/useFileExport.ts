import { useState } from 'react';
import { showToast } from '../../helpers/toast.helper';
import type { ExportThunk } from '../../store/thunks/exportThunks';
import type { MissingRecord } from '../../types/damage.type';
import type { ProgressListener } from '../../types/userData.type';
import { useAppDispatch } from '../app/useAppStore';
import { useTask, type Task } from '../common/useTask';

export interface FileExport {
  task: Task;
  /** What the last saved file lacks. */
  missingRecords: MissingRecord[];
  /** Shows `successMessage` and resolves to true, unless it fails or the user cancels the save dialog. */
  exportFile: (
    createThunk: (onProgress: ProgressListener) => ExportThunk,
    successMessage: string,
  ) => Promise<boolean>;
}

export function useFileExport(): FileExport {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [missingRecords, setMissingRecords] = useState<MissingRecord[]>([]);
  const exportFile: FileExport['exportFile'] = async (
    createThunk,
    successMessage,
  ) => {
    const result = await task.runOperation(onProgress =>
      dispatch(createThunk(onProgress)),
    );
    const isSaved = result?.status === 'saved';
    setMissingRecords(isSaved ? result.missingRecords : []);
    if (isSaved) {
      showToast({ message: successMessage });
    }
    return isSaved;
  };
  return { task, missingRecords, exportFile };
}
