import type { ReactElement } from 'react';
import type { Tone } from '../../constants/colors';
import { Button } from '../Controls/Button';
import { AppText } from '../Display/AppText';
import type { IconName } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import { Sheet, type SheetProps } from './Sheet';

interface PromptSheetProps extends Omit<SheetProps, 'accessibilityLabel'> {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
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
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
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
