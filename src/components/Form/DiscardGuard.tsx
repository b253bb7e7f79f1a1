import {
  useIsFocused,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { Button } from '../Controls/Button';
import { PromptSheet } from '../Sheet/PromptSheet';

/** Asks before the user leaves the screen with unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput && isFocused, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <PromptSheet
      icon="pencil-off-outline"
      tone="warning"
      title="Discard your changes?"
      message="What you entered here won’t be saved."
      closeLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    >
      <Button
        variant="danger"
        label="Discard"
        onPress={() => navigation.dispatch(blockedAction)}
      />
    </PromptSheet>
  );
}
