import type { ReactElement } from 'react';
import { AppText } from '../Display/AppText';
import { Sheet, type SheetProps } from './Sheet';

export function TitledSheet({
  title,
  children,
  ...sheetProps
}: Omit<SheetProps, 'accessibilityLabel'> & { title: string }): ReactElement {
  return (
    <Sheet accessibilityLabel={title} {...sheetProps}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </Sheet>
  );
}
