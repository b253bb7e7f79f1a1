import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countMonthBoundaries } from '../../domain/common/localDate';
import { formatMonth, listWeekdays } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsNarrowLayout } from '../../hooks/appearance/useFontScale';
import { selectToday } from '../../store/selectors/baseSelectors';
import { IconButton } from '../Controls/IconButton';
import { LinkButton } from '../Controls/LinkButton';
import { AppText, Caption } from '../Display/AppText';
import { Column, Row } from '../Layout/Flex';

const WeekdayInitials = memo(function WeekdayInitials(): ReactElement {
  const locale = useLocale();
  return (
    <Row aria-hidden gap="none">
      {listWeekdays(locale).map(({ name }) => (
        <Caption key={name} align="center" style={styles.weekday}>
          {name.charAt(0)}
        </Caption>
      ))}
    </Row>
  );
});

/** What `Calendar` passes to its `customHeader`. */
interface CalendarHeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({
  month,
  addMonth,
}: CalendarHeaderProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const today = useAppSelector(selectToday);
  const firstDate = month.toString('yyyy-MM-dd');
  const monthCountToToday = countMonthBoundaries({
    startDate: firstDate,
    endDate: today,
  });
  return (
    <Column>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          isRepeatable
          onPress={() => addMonth(-1)}
        />
        <Row fills justify="center">
          <AppText role="heading" variant="section" align="center">
            {formatMonth(firstDate, isNarrow ? 'short' : 'long')}
          </AppText>
          {monthCountToToday !== 0 && (
            <LinkButton
              label="Today"
              accessibilityLabel="Today, show in the calendar"
              onPress={() => addMonth(monthCountToToday)}
            />
          )}
        </Row>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          isRepeatable
          onPress={() => addMonth(1)}
        />
      </Row>
      <WeekdayInitials />
    </Column>
  );
}

const styles = StyleSheet.create({ weekday: { flex: 1 } });
