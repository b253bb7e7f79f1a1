import { useState, type ReactElement } from 'react';
import { shortenName } from '../../helpers/text.helper';
import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { setSupplementStatus } from '../../store/thunks/supplementThunks';
import type { Supplement } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { PromptSheet } from '../Sheet/PromptSheet';

interface DeleteSupplementButtonProps {
  supplement: Supplement;
  onDeleted: () => void;
}

export function DeleteSupplementButton({
  supplement,
  onDeleted,
}: DeleteSupplementButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteSupplement = (): void => {
    setIsConfirming(false);
    dispatch(setSupplementStatus(supplement.id, 'deleted')).then(() => {
      onDeleted();
      showToast({ message: `${shortenName(supplement.name)} deleted` });
    }, showChangeFailedToast);
  };
  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="Delete supplement"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PromptSheet
          icon="trash-can-outline"
          tone="danger"
          title={`Delete ${shortenName(supplement.name)}?`}
          message="Its schedule and reminders end today. Past doses stay in your history. To stop for a while, pause it instead."
          onClose={() => setIsConfirming(false)}
        >
          <Button variant="danger" label="Delete" onPress={deleteSupplement} />
        </PromptSheet>
      )}
    </>
  );
}
