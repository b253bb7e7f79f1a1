import { showToast } from '../../helpers/toast.helper';
import type { AppThunk } from '../../store/rootReducer';
import type { SaveResult } from '../../types/services.type';
import type { ProgressListener } from '../../types/userData.type';
import { useAppDispatch } from '../app/useAppStore';
import { useTask, type Task } from '../common/useTask';

export interface FileExport {
  task: Task;
  /** Shows `successMessage` unless the user cancels the save dialog. */
  exportFile: (
    createThunk: (
      onProgress: ProgressListener,
    ) => AppThunk<Promise<SaveResult>>,
    successMessage: string,
  ) => Promise<void>;
}

export function useFileExport(): FileExport {
  const dispatch = useAppDispatch();
  const task = useTask();
  return {
    task,
    exportFile: (createThunk, successMessage) =>
      task.runOperation(async onProgress => {
        if ((await dispatch(createThunk(onProgress))) === 'saved') {
          showToast({ message: successMessage });
        }
      }),
  };
}
