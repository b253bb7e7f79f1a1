import type { ReactElement } from 'react';
import type { LifeStageCaution } from '../../types/catalog.type';
import type { LifeStage } from '../../types/profile.type';
import { Caption } from '../Display/AppText';
import { SourceNote } from '../Display/SourceNote';
import { Banner } from '../Feedback/Banner';
import { Column } from '../Layout/Flex';

interface LifeStageCautionsProps {
  cautions: readonly LifeStageCaution[];
  lifeStage: LifeStage;
}

export function getCautionTitle(lifeStage: LifeStage): string {
  return lifeStage === 'pregnant'
    ? 'A caution for pregnancy'
    : 'A caution for breastfeeding';
}

export function LifeStageCautions({
  cautions,
  lifeStage,
}: LifeStageCautionsProps): ReactElement | null {
  if (cautions.length === 0) {
    return null;
  }
  return (
    <Banner tone="warning" title={getCautionTitle(lifeStage)}>
      <Column gap="xs">
        {cautions.map(({ text, source }) => (
          <Column key={text}>
            <Caption color="warning">{text}</Caption>
            <SourceNote source={source} />
          </Column>
        ))}
        <Caption color="warning">
          Ask your clinician what is right for you.
        </Caption>
      </Column>
    </Banner>
  );
}
