import { memo, type ReactElement } from 'react';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatDateInSentence, formatTime } from '../../helpers/date.helper';
import { formatSchedulePattern } from '../../helpers/schedule.helper';
import {
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectIsStockLow } from '../../store/selectors/stockSelectors';
import type { LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type { LocaleSettings } from '../../types/services.type';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { PressableArea } from '../Controls/PressableArea';
import { AppText, Caption } from '../Display/AppText';
import { Badge } from '../Display/Badge';
import { Card } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { Column, Row, SpacedRow } from '../Layout/Flex';
import { StockMeter } from '../Stock/StockMeter';

function describeSchedule(
  schedule: Schedule | null,
  today: LocalDate,
  locale: LocaleSettings,
): string {
  if (schedule?.endDate && schedule.endDate < today) {
    return `Ended ${formatDateInSentence(schedule.endDate, today)}`;
  }
  return joinDetails([
    schedule &&
      schedule.startDate > today &&
      `Starts ${formatDateInSentence(schedule.startDate, today)}`,
    formatSchedulePattern(schedule, locale),
    schedule?.doseSlots.map(({ time }) => formatTime(time, locale)).join(', '),
  ]);
}

export const SupplementCard = memo(function SupplementCard({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const isLow = useAppSelector(state => selectIsStockLow(state, supplement.id));
  const { form, status, schedule, servingUnitLabel } =
    getLatestRevision(supplement);
  const isPaused = status === 'paused';
  return (
    <PressableArea
      onPress={() =>
        navigation.navigate('SupplementDetail', { supplementId: supplement.id })
      }
    >
      <Card>
        <Column gap="xs">
          <Row>
            <SupplementAvatar form={form} tint={supplement.tint} />
            <Column fills>
              <SpacedRow>
                <AppText variant="bodyStrong">{supplement.name}</AppText>
                {isLow && (
                  <Badge
                    label="Low stock"
                    tone="warning"
                    icon="package-variant"
                  />
                )}
                {isPaused && (
                  <Badge label="Paused" tone="neutral" icon="pause" />
                )}
              </SpacedRow>
              <Caption>
                {insertNonBreakingSpaces(
                  describeSchedule(schedule, today, locale),
                )}
              </Caption>
            </Column>
            {!isLow && !isPaused && (
              <Icon name="chevron-right" color="textSecondary" />
            )}
          </Row>
          <StockMeter
            supplementId={supplement.id}
            unitLabel={servingUnitLabel}
          />
        </Column>
      </Card>
    </PressableArea>
  );
});
