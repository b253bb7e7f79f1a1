import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatIntake } from '../../helpers/nutrient.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEffectiveWidth } from '../../hooks/useFontScale';
import { useLocale } from '../../hooks/useLocale';
import type { NutrientHighlight } from '../../store/selectors/nutrientSelectors';
import { AppText } from '../AppText';
import { Row } from '../Layout/Flex';
import { MeterBar } from '../MeterBar';
import { STATUS_STYLES } from '../Nutrients/statusStyles';
import { SummaryTile } from '../SummaryTile';

/** Below this window width, four tiles never fit one line, so each takes half of it. */
const FOUR_COLUMN_WIDTH = 370;
const MIN_TILE_WIDTHS = { fourColumns: 62, twoColumns: 105 };

/** How much of today's planned amount has been taken. */
function NutrientTile({ planned, taken }: NutrientHighlight): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const layout =
    useEffectiveWidth() < FOUR_COLUMN_WIDTH ? 'twoColumns' : 'fourColumns';
  const { nutrient } = planned;
  const isOver = planned.status === 'over';
  const takenText = formatIntake(taken, locale);
  const description = `${takenText} taken of ${formatIntake(planned, locale)} planned${isOver ? ', over limit' : ''}`;
  return (
    <SummaryTile
      minWidth={MIN_TILE_WIDTHS[layout]}
      accessibilityLabel={`${nutrient.name}, ${description}`}
      onPress={() =>
        navigation.navigate('NutrientDetail', { nutrientId: nutrient.id })
      }
    >
      <AppText variant="badge" color={isOver ? 'summaryRed' : 'onSummary'}>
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

/** Tiles wrap in pairs, so four that do not fit one line become two and two. */
export function NutrientTiles({
  highlights,
}: {
  highlights: readonly NutrientHighlight[];
}): ReactElement {
  const pairs = [highlights.slice(0, 2), highlights.slice(2)].filter(
    pair => pair.length > 0,
  );
  return (
    <Row wraps gap="xs">
      {pairs.map((pair, index) => (
        <Row key={index} wraps gap="xs" style={styles.pair}>
          {pair.map(highlight => (
            <NutrientTile key={highlight.planned.nutrient.id} {...highlight} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, maxWidth: '100%' },
});
