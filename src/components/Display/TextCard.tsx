import type { ReactElement } from 'react';
import { Column } from '../Layout/Flex';
import { AppText, Caption } from './AppText';
import { Card } from './Card';
import { SourceNote } from './SourceNote';

interface TextCardProps {
  title: string;
  text: string;
  source?: string;
}

export function TextCard({ title, text, source }: TextCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <Caption>{text}</Caption>
        {source !== undefined && <SourceNote source={source} />}
      </Column>
    </Card>
  );
}
