import { useContext, type ReactElement } from 'react';
import {
  addMonths,
  getMonth,
  getMonthRange,
} from '../../domain/common/localDate';
import { formatMonth, listWeekdays } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import { IconButton } from '../Controls/IconButton';
import { LinkButton } from '../Controls/LinkButton';
import { AppText, Caption } from '../Display/AppText';
import { Column, Row } from '../Layout/Flex';
import { CalendarSelectionContext } from './CalendarDay';

export function CalendarHeader(): ReactElement | null {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const selection = useContext(CalendarSelectionContext);
  if (!selection) {
    return null;
  }
  const { selectedDate, onSelect } = selection;
  /** Selects the day of the other month that is nearest to today. */
  const changeMonth = (monthCount: number): void => {
    const { startDate, endDate } = getMonthRange(
      addMonths(getMonth(selectedDate), monthCount),
    );
    const latestDate = today < endDate ? today : endDate;
    onSelect(startDate > today ? startDate : latestDate);
  };
  return (
    <Column>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          onPress={() => changeMonth(-1)}
        />
        <Row fills wraps justify="center">
          <AppText
            role="heading"
            variant="section"
            align="center"
            aria-live="polite"
          >
            {formatMonth(selectedDate)}
          </AppText>
          {getMonth(selectedDate) !== getMonth(today) && (
            <LinkButton
              label="Today"
              accessibilityLabel="Today, show in the calendar"
              onPress={() => onSelect(today)}
            />
          )}
        </Row>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          onPress={() => changeMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {listWeekdays(locale).map(({ name }) => (
          <Column key={name} fills>
            <Caption align="center">{name.charAt(0)}</Caption>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
