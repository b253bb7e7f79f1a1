import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatIntake } from '../../helpers/nutrient.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useFontScale';
import { useLocale } from '../../hooks/useLocale';
import type { NutrientHighlight } from '../../store/selectors/nutrientSelectors';
import { AppText } from '../AppText';
import { MeterBar } from '../MeterBar';
import { STATUS_STYLES } from '../Nutrients/statusStyles';
import { SummaryTile } from '../SummaryTile';

/** Four tiles on one line, or two on each of two. */
const MIN_WIDTHS = { regular: 70, compact: 100 };

/** How much of today's planned amount has been taken. */
export function NutrientTile({
  planned,
  taken,
}: NutrientHighlight): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const { nutrient } = planned;
  const isOver = planned.status === 'over';
  const takenText = formatIntake(taken, locale);
  const description = `${takenText} taken of ${formatIntake(planned, locale)} planned${isOver ? ', over limit' : ''}`;
  return (
    <SummaryTile
      minWidth={isCompact ? MIN_WIDTHS.compact : MIN_WIDTHS.regular}
      accessibilityLabel={`${nutrient.name}, ${description}`}
      onPress={() =>
        navigation.navigate('NutrientDetail', { nutrientId: nutrient.id })
      }
    >
      <AppText
        variant="badge"
        color={isOver ? 'summaryRed' : 'onSummary'}
        style={styles.name}
      >
        {nutrient.name}
      </AppText>
      <MeterBar
        isOnSummary
        thickness={5}
        fraction={
          Number(taken.intakeTowardTarget) / Number(planned.intakeTowardTarget)
        }
        color={STATUS_STYLES[isOver ? 'over' : taken.status].barColor}
        accessibilityLabel={description}
      />
      <AppText variant="badge" color="onSummarySecondary">
        {takenText}
      </AppText>
    </SummaryTile>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
});
