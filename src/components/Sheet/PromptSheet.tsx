import type { ReactElement } from 'react';
import type { Tone } from '../../constants/colors';
import { Button } from '../Controls/Button';
import type { IconName } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import {
  CenteredMessage,
  type CenteredMessageProps,
} from '../Feedback/CenteredMessage';
import { Sheet, type SheetProps } from './Sheet';

interface PromptSheetProps
  extends Omit<SheetProps, 'accessibilityLabel'>, CenteredMessageProps {
  icon: IconName;
  tone?: Tone;
  closeLabel?: string;
}

/** A question or notice. `children` hold its fields and choices, above the close button. */
export function PromptSheet({
  icon,
  tone,
  title,
  message,
  closeLabel = 'Cancel',
  children,
  ...sheetProps
}: PromptSheetProps): ReactElement {
  return (
    <Sheet accessibilityLabel={title} {...sheetProps}>
      <IconTile icon={icon} tone={tone} size="large" />
      <CenteredMessage title={title} message={message} />
      {children}
      <Button
        variant="text"
        label={closeLabel}
        isDisabled={sheetProps.isDismissible === false}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
