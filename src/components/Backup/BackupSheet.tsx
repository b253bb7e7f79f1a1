import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { createResolver } from '../../forms/formResolver';
import { newPasswordSchema, PASSWORD_HINT } from '../../forms/passwordForm';
import type { FileExport } from '../../hooks/backup/useFileExport';
import { exportBackup } from '../../store/thunks/exportThunks';
import { Button } from '../Controls/Button';
import { Banner } from '../Feedback/Banner';
import { Column } from '../Layout/Flex';
import { TitledSheet } from '../Sheet/TitledSheet';
import { ExportStatus } from './ExportStatus';
import { PasswordField } from './PasswordField';

const FIELDS = [
  { name: 'password', label: 'Password', hint: PASSWORD_HINT },
  { name: 'repetition', label: 'Password again', hint: undefined },
] as const;

interface BackupSheetProps {
  fileExport: FileExport;
  onClose: () => void;
}

/** Asks for a password and saves a backup. It stays open, with what was typed, until a file is saved. */
export function BackupSheet({
  fileExport,
  onClose,
}: BackupSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: createResolver(newPasswordSchema),
    defaultValues: { password: '', repetition: '' },
  });
  const isRunning = fileExport.task.status === 'running';
  const saveBackup = async (password: string | null): Promise<void> => {
    if (
      await fileExport.exportFile(
        onProgress => exportBackup(password, onProgress),
        'Backup saved',
      )
    ) {
      onClose();
    }
  };
  return (
    <TitledSheet
      title="Protect your backup"
      isDismissible={!isRunning}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        icon="key-alert-outline"
        title="This password can’t be recovered"
        message="Without it nobody can open the backup, not even us. Keep it somewhere safe."
      />
      {FIELDS.map(({ name, label, hint }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <PasswordField
              label={label}
              hint={hint}
              autoComplete="new-password"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
      <ExportStatus task={fileExport.task} />
      <Column>
        <Button
          icon="lock-outline"
          label="Save backup"
          isBusy={isRunning}
          onPress={handleSubmit(({ password }) => saveBackup(password))}
        />
        <Button
          variant="text"
          label="Save without a password"
          isDisabled={isRunning}
          onPress={() => saveBackup(null)}
        />
      </Column>
    </TitledSheet>
  );
}
