import type { ReactElement } from 'react';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import type { DoseForm, Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { AppText } from '../Display/AppText';
import { Column, Row } from '../Layout/Flex';

interface SupplementHeadingProps {
  supplement: Supplement;
  form: DoseForm;
  subtitle: string;
  isLarge?: boolean;
}

export function SupplementHeading({
  supplement,
  form,
  subtitle,
  isLarge = false,
}: SupplementHeadingProps): ReactElement {
  return (
    <Row gap="card">
      <SupplementAvatar
        form={form}
        tint={supplement.tint}
        size={isLarge ? 72 : 52}
      />
      <Column fills>
        <AppText
          role="heading"
          variant={isLarge ? 'heading' : 'section'}
          maxFontSizeMultiplier={1.7}
        >
          {supplement.name}
        </AppText>
        <AppText variant={isLarge ? 'body' : 'caption'} color="textSecondary">
          {insertNonBreakingSpaces(subtitle)}
        </AppText>
      </Column>
    </Row>
  );
}
