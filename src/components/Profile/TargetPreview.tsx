import type { ReactElement } from 'react';
import { listNutrientReferences } from '../../domain/nutrients/referenceValues';
import { formatTargetAmount } from '../../helpers/nutrient.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LocalDate } from '../../types/primitive.type';
import type { Demographics } from '../../types/profile.type';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { SummaryTile } from '../Display/SummaryTile';
import { Row } from '../Layout/Flex';

const NUTRIENT_IDS = ['vitamin-d', 'iron', 'calcium'];

export function TargetPreview({
  demographics,
  today,
}: {
  demographics: Demographics;
  today: LocalDate;
}): ReactElement {
  const locale = useLocale();
  const references = listNutrientReferences(demographics, today).filter(
    ({ nutrient }) => NUTRIENT_IDS.includes(nutrient.id),
  );
  return (
    <SummaryCard>
      <Caption color="onSummarySecondary">Some of your daily targets</Caption>
      <Row wraps gap="xs" align="stretch">
        {references.map(({ nutrient, target }) => (
          <SummaryTile key={nutrient.id} minWidth={92}>
            <Caption color="onSummarySecondary">{nutrient.name}</Caption>
            <AppText variant="button" color="onSummary">
              {target && formatTargetAmount(target.amount, nutrient, locale)}
            </AppText>
          </SummaryTile>
        ))}
      </Row>
    </SummaryCard>
  );
}
