import { uniqBy } from 'es-toolkit/array';
import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII, SPACING } from '../../constants/dimensions';
import { getCompletion } from '../../domain/adherence/completion';
import { joinDetails } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useEasedValue } from '../../hooks/appearance/useEasedValue';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { selectTodaySlots } from '../../store/selectors/todaySelectors';
import { DoseFormArtwork } from '../Artwork/DoseFormArtwork';
import { CardList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';
import { Row } from '../Layout/Flex';

const MAX_ARTWORK_COUNT = 3;

interface EarlierTodayProps {
  doseIds: readonly string[];
  isExpanded: boolean;
  onToggle: () => void;
}

/** The row that stands for the collapsed doses of a long day. */
export function EarlierToday({
  doseIds,
  isExpanded,
  onToggle,
}: EarlierTodayProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const doses = useAppSelector(
    state => selectTodaySlots(state).filter(({ id }) => doseIds.includes(id)),
    isDeepEqual,
  );
  const rotation = useEasedValue(isExpanded ? 180 : 0, { durationMs: 250 });
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  const { takenCount, dueCount } = getCompletion(doses);
  const skippedCount = dueCount - takenCount;
  return (
    <CardList>
      <ListRow
        aria-expanded={isExpanded}
        leading={
          <Icon
            name={takenCount > 0 ? 'check-circle' : 'debug-step-over'}
            size={26}
          />
        }
        title="Earlier today"
        subtitle={joinDetails([
          takenCount > 0 && `${takenCount} taken`,
          skippedCount > 0 && `${skippedCount} skipped`,
        ])}
        onPress={onToggle}
        trailing={
          <Row gap="none">
            {!isCompact &&
              uniqBy(doses, ({ supplement }) => supplement)
                .slice(0, MAX_ARTWORK_COUNT)
                .map(({ id, revision, supplement }) => (
                  <View key={id} style={styles.artwork}>
                    <DoseFormArtwork
                      form={revision.form}
                      tint={supplement.tint}
                    />
                  </View>
                ))}
            <Animated.View style={[styles.chevron, chevronStyle]}>
              <Icon name="chevron-down" color="textSecondary" />
            </Animated.View>
          </Row>
        }
      />
    </CardList>
  );
}

const useStyles = createStylesHook(colors => ({
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    marginLeft: -4,
    borderRadius: RADII.full,
    backgroundColor: colors.background,
  },
  chevron: { marginLeft: SPACING.xs },
}));
