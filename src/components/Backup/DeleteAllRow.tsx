import { useState, type ReactElement } from 'react';
import { formatCount } from '../../helpers/text.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useTask } from '../../hooks/common/useTask';
import { selectListedSupplements } from '../../store/selectors/baseSelectors';
import { deleteAllData } from '../../store/thunks/persistenceThunks';
import { Button } from '../Controls/Button';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { TextField } from '../Form/TextField';
import { PromptSheet } from '../Sheet/PromptSheet';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAllProps {
  onDeleted?: () => void;
}

function DeleteAllSheet({
  onDeleted,
  onClose,
}: DeleteAllProps & { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const supplementCount = useAppSelector(selectListedSupplements).length;
  const task = useTask();
  const [confirmation, setConfirmation] = useState('');
  const supplements =
    supplementCount > 0
      ? formatCount(supplementCount, 'supplement')
      : 'supplements';
  const deleteData = (): Promise<void> =>
    task.runOperation(async () => {
      await dispatch(deleteAllData());
      onDeleted?.();
      showToast({ message: 'All data deleted' });
    });
  return (
    <PromptSheet
      icon="trash-can-outline"
      tone="danger"
      title="Delete all data?"
      message={`This removes your profile, medicine list, ${supplements} and all history from this phone. It can’t be undone. Your purchase is kept.`}
      isDismissible={task.status !== 'running'}
      onClose={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmation}
        error={
          task.status === 'failed'
            ? 'Your data couldn’t be deleted. Please try again.'
            : undefined
        }
        onChangeText={setConfirmation}
      />
      <Button
        variant="danger"
        label="Delete everything"
        isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
        isBusy={task.status === 'running'}
        onPress={deleteData}
      />
    </PromptSheet>
  );
}

export function DeleteAllRow({ onDeleted }: DeleteAllProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="trash-can-outline" tone="danger" />}
        title="Delete all data"
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAllSheet
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
