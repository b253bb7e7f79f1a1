import type { ReactElement } from 'react';
import { formatIntake } from '../../helpers/nutrient.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocale } from '../../hooks/app/useLocale';
import { useEffectiveWidth } from '../../hooks/appearance/useFontScale';
import type { NutrientHighlight } from '../../store/selectors/nutrientSelectors';
import { AppText } from '../Display/AppText';
import { MeterBar } from '../Display/MeterBar';
import { SummaryTile } from '../Display/SummaryTile';
import { Row } from '../Layout/Flex';
import { STATUS_STYLES } from '../Nutrients/statusStyles';

const MIN_TILE_WIDTHS = { oneLine: 70, twoColumns: 112 };
/** The margins, padding and gaps around the text of four tiles. */
const NON_TEXT_WIDTH = 136;
const AVERAGE_CHARACTER_WIDTH = 6.8;
const MIN_CHARACTER_COUNT = 8;

/** How much of today's planned amount has been taken. */
function NutrientTile({
  planned,
  taken,
  isInOneLine,
}: NutrientHighlight & { isInOneLine: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { nutrient } = planned;
  const isOver = planned.status === 'over';
  const takenText = formatIntake(taken, locale);
  const description = `${takenText} taken of ${formatIntake(planned, locale)} planned${isOver ? ', over limit' : ''}`;
  return (
    <SummaryTile
      minWidth={MIN_TILE_WIDTHS[isInOneLine ? 'oneLine' : 'twoColumns']}
      fitsContent={isInOneLine}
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

/** On one line when their text fits, else two and two rather than three and one. */
export function NutrientTiles({
  highlights,
}: {
  highlights: readonly NutrientHighlight[];
}): ReactElement {
  const locale = useLocale();
  const characterCount = highlights
    .map(({ planned }) =>
      Math.max(
        planned.nutrient.name.length,
        formatIntake(planned, locale).length,
        MIN_CHARACTER_COUNT,
      ),
    )
    .reduce((sum, count) => sum + count, 0);
  const fitsOneLine =
    characterCount * AVERAGE_CHARACTER_WIDTH + NON_TEXT_WIDTH <=
    useEffectiveWidth();
  return (
    <Row wraps gap="xs">
      {highlights.map(highlight => (
        <NutrientTile
          key={highlight.planned.nutrient.id}
          {...highlight}
          isInOneLine={fitsOneLine}
        />
      ))}
    </Row>
  );
}
