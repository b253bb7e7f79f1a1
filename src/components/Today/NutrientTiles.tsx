import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { formatNumber } from '../../helpers/number.helper';
import { formatIntake } from '../../helpers/nutrient.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import {
  selectNutrientHighlights,
  type NutrientHighlight,
} from '../../store/selectors/nutrientSelectors';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { MeterBar } from '../Display/MeterBar';
import { Section } from '../Display/Section';
import { SummaryTile } from '../Display/SummaryTile';
import { Row } from '../Layout/Flex';
import { STATUS_STYLES } from '../Nutrients/statusStyles';

const MIN_TILE_WIDTH = 120;

const NutrientTile = memo(function NutrientTile({
  planned,
  taken,
}: NutrientHighlight): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { nutrient } = planned;
  const isOver = planned.status === 'over';
  const plannedText = formatIntake(planned, locale);
  const description = `${formatIntake(taken, locale)} taken of ${plannedText} planned${isOver ? ', over limit' : ''}`;
  return (
    <SummaryTile
      minWidth={MIN_TILE_WIDTH}
      accessibilityLabel={`${nutrient.name}, ${description}`}
      onPress={() =>
        navigation.navigate('NutrientDetail', { nutrientId: nutrient.id })
      }
    >
      <AppText variant="badge" color={isOver ? 'summaryRed' : 'onSummary'}>
        {joinDetails([nutrient.name, isOver && 'over limit'])}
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
        {formatNumber(taken.intakeTowardTarget, locale)} of {plannedText}
      </AppText>
    </SummaryTile>
  );
}, isDeepEqual);

/** Separate from its section, so that a log renders only the tiles that it changes. */
function NutrientTileList(): ReactElement[] {
  return useAppSelector(selectNutrientHighlights, isDeepEqual).map(
    highlight => (
      <NutrientTile key={highlight.planned.nutrient.id} {...highlight} />
    ),
  );
}

export function NutrientTiles(): ReactElement | null {
  const navigation = useAppNavigation();
  const isEmpty = useAppSelector(
    state => selectNutrientHighlights(state).length === 0,
  );
  if (isEmpty) {
    return null;
  }
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all nutrients',
    onPress: () => navigation.navigate('Tabs', { screen: 'Nutrients' }),
  };
  return (
    <Section title="Nutrients so far" action={seeAllAction}>
      <SummaryCard>
        <Caption color="onSummarySecondary">
          What you’ve taken of today’s planned amount
        </Caption>
        <Row wraps gap="xs" align="stretch">
          <NutrientTileList />
        </Row>
      </SummaryCard>
    </Section>
  );
}
