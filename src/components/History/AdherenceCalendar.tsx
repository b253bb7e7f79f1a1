import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { SPACING } from '../../constants/dimensions';
import { getMonth } from '../../domain/common/localDate';
import { useLocale } from '../../hooks/app/useLocale';
import type { DayStatus } from '../../types/adherence.type';
import { Caption, LimitedFontScale } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Row } from '../Layout/Flex';
import {
  CalendarDay,
  CalendarSelectionContext,
  type CalendarSelection,
} from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { DAY_STATUS_STYLES, DayMarker } from './DayMarker';

const LEGEND_STATUSES: DayStatus[] = [
  'full',
  'partial',
  'missed',
  'none',
  'upcoming',
];
/** Our own header and days carry every color, so one theme serves both schemes. */
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export const AdherenceCalendar = memo(function AdherenceCalendar(
  selection: CalendarSelection,
): ReactElement {
  const { firstWeekday } = useLocale();
  const month = getMonth(selection.selectedDate);
  return (
    <Card>
      <CalendarSelectionContext value={selection}>
        <LimitedFontScale>
          <Calendar
            initialDate={`${month}-01`}
            firstDay={firstWeekday}
            hideExtraDays
            theme={CALENDAR_THEME}
            customHeader={CalendarHeader}
            dayComponent={CalendarDay}
            style={styles.calendar}
          />
        </LimitedFontScale>
      </CalendarSelectionContext>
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
});

const styles = StyleSheet.create({
  calendar: {
    margin: -SPACING.sm,
    marginBottom: -4,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
