import type { ReactElement } from 'react';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { AppText } from '../Display/AppText';
import { Column } from '../Layout/Flex';

export interface CenteredMessageProps {
  title: string;
  message: string;
}

export function CenteredMessage({
  title,
  message,
}: CenteredMessageProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {insertNonBreakingSpaces(message)}
      </AppText>
    </Column>
  );
}
