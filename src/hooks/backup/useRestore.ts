import { useState } from 'react';
import { readBackup, type Backup } from '../../export/backup/backupParser';
import { showToast } from '../../helpers/toast.helper';
import { restoreUserData } from '../../store/thunks/persistenceThunks';
import { useAppDispatch } from '../app/useAppStore';
import { useServices } from '../app/useServices';
import { useTask, type Task } from '../common/useTask';

export interface Restore {
  /** False until a file is picked, so that no sheet covers the system's picker. */
  isOpen: boolean;
  /** The validated file, awaiting confirmation. */
  backup: Backup | null;
  /** Reading the file while `backup` is null, then writing it. */
  task: Task;
  pickBackup: () => Promise<void>;
  confirmRestore: (backup: Backup) => Promise<void>;
  closeRestore: () => void;
}

/** Picks a file, validates it, and replaces the data only after confirmation. */
export function useRestore(): Restore {
  const dispatch = useAppDispatch();
  const { fileSystem } = useServices();
  const task = useTask();
  const [hasFile, setHasFile] = useState(false);
  const [backup, setBackup] = useState<Backup | null>(null);

  const closeRestore = (): void => {
    setHasFile(false);
    setBackup(null);
    task.clearFailure();
  };
  return {
    isOpen: hasFile || task.status === 'failed',
    backup,
    task,
    closeRestore,
    pickBackup: () =>
      task.runOperation(async onProgress => {
        const file = await fileSystem.pickFile();
        if (file) {
          setHasFile(true);
          setBackup(await readBackup(file, onProgress));
        }
      }),
    confirmRestore: confirmedBackup =>
      task.runOperation(async onProgress => {
        // The file's own profile predates the backup that it is part of.
        const profile = {
          ...confirmedBackup.profile,
          lastBackupDate: confirmedBackup.exportedOn,
        };
        await dispatch(
          restoreUserData({ ...confirmedBackup, profile }, onProgress),
        );
        closeRestore();
        showToast({ message: 'Backup restored' });
      }),
  };
}
