import type { ReactElement } from 'react';
import { showToast } from '../../helpers/toast.helper';
import { useTask } from '../../hooks/common/useTask';
import { IconButton } from './IconButton';

interface ShareButtonProps {
  accessibilityLabel: string;
  isDisabled: boolean;
  onShare: () => Promise<void>;
}

/** The share action of a header. It ignores presses while `onShare` runs, and reports its failure. */
export function ShareButton({
  accessibilityLabel,
  isDisabled,
  onShare,
}: ShareButtonProps): ReactElement {
  const task = useTask();
  const reportFailure = (error: unknown): never => {
    showToast({
      kind: 'error',
      message: 'That couldn’t be shared. Please try again.',
    });
    // The task records it.
    throw error;
  };
  return (
    <IconButton
      isOutlined
      icon="export-variant"
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled || task.status === 'running'}
      onPress={() => task.runOperation(() => onShare().catch(reportFailure))}
    />
  );
}
