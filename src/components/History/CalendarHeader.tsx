import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { addMonths, getMonth } from '../../domain/common/localDate';
import { formatMonth, listWeekdays } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { LocalMonth } from '../../types/primitive.type';
import { IconButton } from '../Controls/IconButton';
import { LinkButton } from '../Controls/LinkButton';
import { AppText, Caption } from '../Display/AppText';
import { Column, Row } from '../Layout/Flex';

interface CalendarHeaderProps {
  month: LocalMonth;
  onChange: (month: LocalMonth) => void;
}

export function CalendarHeader({
  month,
  onChange,
}: CalendarHeaderProps): ReactElement {
  const locale = useLocale();
  const today = useAppSelector(selectToday);

  return (
    <Column style={styles.header}>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          isRepeatable
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Row fills wraps justify="center">
          <AppText
            role="heading"
            variant="section"
            align="center"
            aria-live="polite"
          >
            {formatMonth(`${month}-01`)}
          </AppText>
          {month !== getMonth(today) && (
            <LinkButton
              label="Today"
              accessibilityLabel="Today, show in the calendar"
              onPress={() => onChange(getMonth(today))}
            />
          )}
        </Row>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          isRepeatable
          onPress={() => onChange(addMonths(month, 1))}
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

const styles = StyleSheet.create({
  // As wide as the grid, whose touch targets extend into the card's padding.
  header: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.sm },
});
