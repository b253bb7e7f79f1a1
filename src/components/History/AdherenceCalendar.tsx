import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { SPACING } from '../../constants/dimensions';
import { getMonth } from '../../domain/common/localDate';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { DayStatus } from '../../types/adherence.type';
import { Caption, LimitedFontScale } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Row } from '../Layout/Flex';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { DAY_STATUS_STYLES, DayMarker } from './DayMarker';

const LEGEND_STATUSES: DayStatus[] = [
  'full',
  'partial',
  'missed',
  'extraOnly',
  'none',
  'upcoming',
];
/** Our own header and days carry every color, so one theme serves both schemes. */
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export function AdherenceCalendar(): ReactElement {
  const { firstWeekday } = useLocale();
  const currentMonth = getMonth(useAppSelector(selectToday));

  return (
    <Card>
      <LimitedFontScale>
        <Calendar
          // The library reads `current` only when it mounts.
          key={currentMonth}
          current={`${currentMonth}-01`}
          firstDay={firstWeekday}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          style={styles.calendar}
        />
      </LimitedFontScale>

      <Row wraps justify="center" gap="lg" rowGap="none">
        {LEGEND_STATUSES.map(status => (
          <Row key={status} gap="xs">
            <DayMarker status={status} size={12} />
            <Caption variant="tab">{DAY_STATUS_STYLES[status].label}</Caption>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  calendar: {
    margin: -SPACING.sm,
    marginBottom: -4,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
