import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TripItem } from '../../domain/planning/tripPlan';
import {
  describePackedAmount,
  describeTripShortage,
} from '../../helpers/organizer.helper';
import { joinAccessibilityLabel, joinDetails } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LocalDate } from '../../types/primitive.type';
import { CheckMark } from '../Display/CheckMark';
import { Row } from '../Layout/Flex';
import { SupplementItemRow } from '../Supplements/SupplementItemRow';
import { ShortageBadge } from './ShortageBadge';

interface TripRowProps {
  item: TripItem;
  isPacked: boolean;
  today: LocalDate;
  onToggle: () => void;
}

export function TripRow({
  item,
  isPacked,
  today,
  onToggle,
}: TripRowProps): ReactElement {
  const locale = useLocale();
  const { supplement, shortage, isPaused } = item;
  const subtitle = isPacked
    ? describePackedAmount(item, locale)
    : joinDetails(['Stays at home', isPaused && 'paused']);
  const shortageText =
    shortage && describeTripShortage(shortage, today, locale);
  return (
    <SupplementItemRow
      role="checkbox"
      aria-checked={isPacked}
      aria-label={joinAccessibilityLabel([
        supplement.name,
        subtitle,
        shortageText,
      ])}
      supplement={supplement}
      subtitle={subtitle}
      trailing={<CheckMark isChecked={isPacked} />}
      onPress={onToggle}
    >
      {shortageText !== null && (
        <Row style={styles.badge}>
          <ShortageBadge label={shortageText} />
        </Row>
      )}
    </SupplementItemRow>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 4 } });
