import type { ReactElement } from 'react';
import { getCompletion } from '../../domain/adherence/completion';
import { addDays } from '../../domain/common/localDate';
import { formatDate } from '../../helpers/date.helper';
import { joinDetails, NO_VALUE } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsNarrowLayout } from '../../hooks/appearance/useFontScale';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { Dose } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import { IconButton } from '../Controls/IconButton';
import { AppText, Caption, LimitedFontScale } from '../Display/AppText';
import { Column, Row } from '../Layout/Flex';

interface DayHeaderProps {
  date: LocalDate;
  /** Undefined until the month is loaded. */
  doses: readonly Dose[] | undefined;
  onChange: (date: LocalDate) => void;
}

function describeDay(doses: readonly Dose[], isFuture: boolean): string {
  const { takenCount, dueCount } = getCompletion(doses);
  if (dueCount === 0) {
    return 'Nothing due';
  }
  return isFuture
    ? `${dueCount} planned`
    : `${takenCount} of ${dueCount} taken`;
}

export function DayHeader({
  date,
  doses,
  onChange,
}: DayHeaderProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const today = useAppSelector(selectToday);
  return (
    <LimitedFontScale>
      <Row align="flex-start">
        <IconButton
          isOutlined
          isRepeatable
          icon="chevron-left"
          accessibilityLabel="Previous day"
          onPress={() => onChange(addDays(date, -1))}
        />
        <Column fills aria-live="polite">
          <AppText role="heading" variant="section" align="center">
            {formatDate(date, isNarrow ? 'shortWeekday' : 'weekday', date)}
          </AppText>
          <Caption align="center">
            {joinDetails([
              !date.startsWith(today.slice(0, 4)) && date.slice(0, 4),
              doses ? describeDay(doses, date > today) : NO_VALUE,
            ])}
          </Caption>
        </Column>
        <IconButton
          isOutlined
          isRepeatable
          icon="chevron-right"
          accessibilityLabel="Next day"
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
    </LimitedFontScale>
  );
}
