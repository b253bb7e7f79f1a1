import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { RADII, SIZES } from '../../constants/dimensions';
import { getDayStatus } from '../../domain/adherence/adherence';
import { formatDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { selectAdherenceSource } from '../../store/selectors/adherenceSelectors';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { LocalDate } from '../../types/primitive.type';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';
import { DAY_STATUS_STYLES, DayMarker } from './DayMarker';

const MARKER_SIZE = 34;

export interface CalendarSelection {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The calendar library creates the days and the header, so they get the selection from here. */
export const CalendarSelectionContext = createContext<CalendarSelection | null>(
  null,
);

export function CalendarDay({ date }: { date?: DateData }): ReactElement {
  const styles = useStyles();
  const selection = useContext(CalendarSelectionContext);
  const today = useAppSelector(selectToday);
  const localDate = date?.dateString ?? today;
  const status = useAppSelector(state =>
    getDayStatus(selectAdherenceSource(state), localDate, today),
  );
  const { label, textColor } = DAY_STATUS_STYLES[status];
  const isSelected = localDate === selection?.selectedDate;
  const isToday = localDate === today;
  const spokenParts = [
    formatDate(localDate, 'weekday', today),
    label,
    isToday && 'today',
    isSelected && 'selected',
  ];
  return (
    <PressableArea
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => selection?.onSelect(localDate)}
      style={styles.touchTarget}
    >
      {isSelected && <View style={styles.selectionRing} />}
      <DayMarker status={status} size={MARKER_SIZE}>
        <AppText
          variant={status === 'none' ? 'caption' : 'captionStrong'}
          color={textColor}
          style={isToday && styles.today}
        >
          {date?.day}
        </AppText>
      </DayMarker>
    </PressableArea>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.touchTarget,
  },
  selectionRing: {
    position: 'absolute',
    width: MARKER_SIZE + 8,
    height: MARKER_SIZE + 8,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.text,
  },
  today: { textDecorationLine: 'underline' },
}));
