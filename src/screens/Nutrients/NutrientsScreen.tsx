import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/Controls/SegmentedControl';
import { Caption } from '../../components/Display/AppText';
import { CardSegment } from '../../components/Display/Card';
import { Banner } from '../../components/Feedback/Banner';
import { Column } from '../../components/Layout/Flex';
import { Screen, useScrollContentStyle } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { NutrientRow } from '../../components/Nutrients/NutrientRow';
import { StatusCounts } from '../../components/Nutrients/StatusCounts';
import { SPACING } from '../../constants/dimensions';
import {
  hasIntake,
  sortTotalsForDisplay,
} from '../../domain/nutrients/nutrientTotals';
import { formatReferenceGroup } from '../../helpers/profile.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsNarrowLayout } from '../../hooks/appearance/useFontScale';
import { useIsAfterFirstFrame } from '../../hooks/appearance/useIsAfterFirstFrame';
import {
  selectProfile,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { selectNutrientTotals } from '../../store/selectors/nutrientSelectors';
import type { TabScreenProps } from '../../types/navigation.type';

const BASIS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'planned', label: 'Planned' },
] as const;

export function NutrientsScreen({
  route,
  navigation,
}: TabScreenProps<'Nutrients'>): ReactElement {
  const { navigate } = useAppNavigation();
  const contentStyle = useScrollContentStyle();
  const basis = route.params?.basis ?? 'planned';
  const profile = useAppSelector(selectProfile);
  const today = useAppSelector(selectToday);
  const totals = sortTotalsForDisplay(
    useAppSelector(state => selectNutrientTotals(state, basis)),
  );
  const isNarrow = useIsNarrowLayout();
  const showsRows = useIsAfterFirstFrame();
  const subtitle = joinDetails([
    profile && formatReferenceGroup(profile, today),
    isNarrow ? 'no food' : 'supplements only',
  ]);
  return (
    <Screen header={<TabHeader title="Nutrients" subtitle={subtitle} />}>
      <FlatList
        data={showsRows ? totals : []}
        keyExtractor={({ nutrient }) => nutrient.id}
        initialNumToRender={8}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column gap="card" style={styles.header}>
            <SegmentedControl
              label="Doses to count"
              options={BASIS_OPTIONS}
              value={basis}
              onChange={value => navigation.setParams({ basis: value })}
            />
            {totals.some(hasIntake) ? (
              <StatusCounts totals={totals} />
            ) : (
              <Banner
                tone="info"
                title={`No nutrients ${basis} today`}
                message="These are your targets and limits. Totals fill in from the label amounts of your supplements."
              />
            )}
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={totals.length}>
            <NutrientRow
              total={item}
              onPress={() =>
                navigate('NutrientDetail', {
                  nutrientId: item.nutrient.id,
                  basis,
                })
              }
            />
          </CardSegment>
        )}
        ListFooterComponent={
          showsRows ? (
            <Caption align="center" style={styles.footer}>
              Food isn’t counted, so “under” doesn’t mean that you are short of
              anything. RDA and AI are daily targets.
            </Caption>
          ) : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.card },
  footer: { padding: SPACING.md },
});
