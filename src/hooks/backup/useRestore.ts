import { useState } from 'react';
import type { ProtectedBackup } from '../../export/backup/backupEncryption';
import {
  readBackup,
  unlockBackup,
  type Backup,
} from '../../export/backup/backupParser';
import { showToast } from '../../helpers/toast.helper';
import {
  recordError,
  restoreUserData,
} from '../../store/thunks/persistenceThunks';
import type { ProgressListener } from '../../types/userData.type';
import { useAppDispatch } from '../app/useAppStore';
import { useServices } from '../app/useServices';
import { useTask, type Task } from '../common/useTask';

/** `closed` lasts until a file is picked, so that no sheet covers the system's picker. */
type RestoreStep =
  | { name: 'closed' | 'reading' }
  | { name: 'password'; protectedBackup: ProtectedBackup }
  | { name: 'confirmation'; backup: Backup };

export interface Restore {
  step: RestoreStep;
  /** The operation of the current step. */
  task: Task;
  pickBackup: () => Promise<void>;
  submitPassword: (
    protectedBackup: ProtectedBackup,
    password: string,
  ) => Promise<void>;
  confirmRestore: (backup: Backup) => Promise<void>;
  closeRestore: () => void;
}

/** Picks a file, validates it, and replaces the data only after confirmation. */
export function useRestore(onRestored?: () => void): Restore {
  const dispatch = useAppDispatch();
  const { fileSystem, loadCrypto } = useServices();
  const task = useTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'closed' });

  const closeRestore = (): void => {
    setStep({ name: 'closed' });
    task.clearFailure();
  };
  const readPickedFile = async (
    onProgress: ProgressListener,
  ): Promise<void> => {
    const file = await fileSystem.pickFile();
    if (!file) {
      return;
    }
    setStep({ name: 'reading' });
    try {
      const result = await readBackup(file, await loadCrypto(), onProgress);
      setStep(
        'encryption' in result
          ? { name: 'password', protectedBackup: result }
          : { name: 'confirmation', backup: result },
      );
    } finally {
      // The picker's copy of the file may be unprotected.
      await fileSystem
        .deleteTemporaryFiles()
        .catch((error: unknown) => dispatch(recordError(error)));
    }
  };
  return {
    step,
    task,
    closeRestore,
    pickBackup: () => task.runOperation(readPickedFile),
    submitPassword: (protectedBackup, password) =>
      task.runOperation(async onProgress => {
        const backup = await unlockBackup(
          protectedBackup,
          { password, crypto: await loadCrypto() },
          onProgress,
        );
        setStep({ name: 'confirmation', backup });
      }),
    confirmRestore: backup =>
      task.runOperation(async onProgress => {
        // The file's own profile predates the backup that it is part of.
        const profile = {
          ...backup.profile,
          lastBackupDate: backup.exportedOn,
        };
        await dispatch(restoreUserData({ ...backup, profile }, onProgress));
        closeRestore();
        onRestored?.();
        showToast({ message: 'Backup restored' });
      }),
  };
}
