import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { RADII, SIZES } from '../../constants/dimensions';
import { formatDate } from '../../helpers/date.helper';
import { joinAccessibilityLabel } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { selectDayStatus } from '../../store/selectors/adherenceSelectors';
import { selectToday } from '../../store/selectors/baseSelectors';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';
import { DAY_STATUS_STYLES, DayMarker } from './DayMarker';

const MARKER_SIZE = 34;

export function CalendarDay({ date }: { date?: DateData }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const localDate = date?.dateString ?? today;
  const status = useAppSelector(state => selectDayStatus(state, localDate));
  const { label, textColor } = DAY_STATUS_STYLES[status];

  const isToday = localDate === today;
  const accessibilityLabel = joinAccessibilityLabel([
    formatDate(localDate, 'weekday', today),
    label,
    isToday && 'today',
  ]);
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('HistoryDay', { date: localDate })}
      style={styles.touchTarget}
    >
      {isToday && <View style={styles.todayRing} />}
      <DayMarker status={status} size={MARKER_SIZE}>
        <AppText
          variant={status === 'none' ? 'caption' : 'captionStrong'}
          color={textColor}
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
  todayRing: {
    position: 'absolute',
    width: MARKER_SIZE + 8,
    height: MARKER_SIZE + 8,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
