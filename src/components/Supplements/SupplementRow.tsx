import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getPhasePosition } from '../../domain/schedule/phases';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatDateInSentence, formatTime } from '../../helpers/date.helper';
import { formatUnits } from '../../helpers/number.helper';
import { describePauseStatus } from '../../helpers/pause.helper';
import {
  formatPhaseDay,
  formatSchedulePattern,
} from '../../helpers/schedule.helper';
import { formatStockForecast } from '../../helpers/stock.helper';
import {
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { selectStock, selectToday } from '../../store/selectors/baseSelectors';
import { selectSupplementFindings } from '../../store/selectors/safetySelectors';
import { selectStockForecast } from '../../store/selectors/stockSelectors';
import type { LocalDate } from '../../types/primitive.type';
import type { Phase, Schedule } from '../../types/schedule.type';
import type { LocaleSettings } from '../../types/services.type';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Caption } from '../Display/AppText';
import { Badge } from '../Display/Badge';
import { ListRow } from '../Display/ListRow';
import { Column, Row } from '../Layout/Flex';
import { getOpenFindingsBadge } from '../Safety/findingStyles';

const MAX_LISTED_TIME_COUNT = 2;

function describeTimes({ doseSlots }: Phase, locale: LocaleSettings): string {
  return doseSlots.length > MAX_LISTED_TIME_COUNT
    ? `${doseSlots.length} times`
    : doseSlots.map(({ time }) => formatTime(time, locale)).join(', ');
}

function describeSchedule(
  schedule: Schedule | null,
  today: LocalDate,
  locale: LocaleSettings,
): string {
  if (schedule?.endDate && schedule.endDate < today) {
    return `Ended ${formatDateInSentence(schedule.endDate, today)}`;
  }
  const phase = schedule && getPhasePosition(schedule, today).phase;
  return joinDetails([
    schedule &&
      schedule.startDate > today &&
      `Starts ${formatDateInSentence(schedule.startDate, today)}`,
    formatPhaseDay(schedule, today) ?? formatSchedulePattern(phase, locale),
    phase && describeTimes(phase, locale),
  ]);
}

export const SupplementRow = memo(function SupplementRow({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const today = useAppSelector(selectToday);
  const stockUnits = useAppSelector(
    state => selectStock(state, supplement.id)?.stockUnits,
  );
  const forecast = useAppSelector(state =>
    selectStockForecast(state, supplement.id),
  );
  const safetyBadge = getOpenFindingsBadge(
    useAppSelector(state => selectSupplementFindings(state, supplement.id)),
  );
  const { form, schedule, servingUnitLabel } = getLatestRevision(supplement);
  const pauseStatus = describePauseStatus(supplement, today);
  const stockColumn = stockUnits && forecast && (
    <Column style={!isCompact && styles.figures}>
      <Caption
        variant="captionStrong"
        align={isCompact ? undefined : 'right'}
        color={forecast.isLow ? 'warning' : 'text'}
      >
        {insertNonBreakingSpaces(formatStockForecast(forecast, today))}
      </Caption>
      <Caption align={isCompact ? undefined : 'right'}>
        {formatUnits(stockUnits, servingUnitLabel, locale)}
      </Caption>
    </Column>
  );
  return (
    <ListRow
      leading={<SupplementAvatar form={form} tint={supplement.tint} />}
      title={supplement.name}
      subtitle={insertNonBreakingSpaces(
        describeSchedule(schedule, today, locale),
      )}
      trailing={isCompact ? null : (stockColumn ?? null)}
      onPress={() =>
        navigation.navigate('SupplementDetail', { supplementId: supplement.id })
      }
    >
      {isCompact && stockColumn}
      {(safetyBadge || pauseStatus !== null || forecast?.isLow) && (
        <Row wraps gap="xs" style={styles.badges}>
          {safetyBadge && (
            <Badge {...safetyBadge} icon="shield-alert-outline" />
          )}
          {forecast?.isLow && (
            <Badge label="Low stock" tone="warning" icon="package-variant" />
          )}
          {pauseStatus !== null && (
            <Badge label={pauseStatus} tone="neutral" icon="pause" />
          )}
        </Row>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  figures: { maxWidth: '36%' },
  badges: { marginTop: 4 },
});
