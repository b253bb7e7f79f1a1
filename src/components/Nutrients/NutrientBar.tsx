import type { ReactElement } from 'react';
import { hasSeparateLimitIntake } from '../../domain/nutrients/nutrientTotals';
import {
  formatIntake,
  formatLimit,
  formatLimitIntake,
  formatTarget,
} from '../../helpers/nutrient.helper';
import { getBarGeometry } from '../../helpers/nutrientBar.helper';
import { joinAccessibilityLabel } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { NutrientTotal } from '../../types/nutrient.type';
import { Caption } from '../Display/AppText';
import { MeterBar } from '../Display/MeterBar';
import { Column, SpacedRow } from '../Layout/Flex';
import { STATUS_STYLES } from './statusStyles';

/** A total against its target and limit, with both named below the bar. */
export function NutrientBar({
  total,
  isOnSummary = false,
}: {
  total: NutrientTotal;
  isOnSummary?: boolean;
}): ReactElement {
  const locale = useLocale();
  const { barColor, badge } = STATUS_STYLES[total.status];
  const geometry = getBarGeometry(total);
  const textColor = isOnSummary ? 'onSummarySecondary' : 'textSecondary';
  return (
    <Column>
      {geometry.marks.length > 0 && (
        <MeterBar
          {...geometry}
          color={barColor}
          isOnSummary={isOnSummary}
          accessibilityLabel={joinAccessibilityLabel([
            total.nutrient.name,
            formatIntake(total, locale),
            badge?.label,
          ])}
        />
      )}
      <SpacedRow>
        <Caption color={textColor}>{formatTarget(total, locale)}</Caption>
        <Caption color={textColor}>{formatLimit(total, locale)}</Caption>
      </SpacedRow>
      {hasSeparateLimitIntake(total) && (
        <Caption color={textColor} align="right">
          {formatLimitIntake(total, locale)} counts toward the limit
        </Caption>
      )}
    </Column>
  );
}
