import type { ReactElement } from 'react';
import { Section } from '../../components/Display/Section';
import { Banner } from '../../components/Feedback/Banner';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import {
  Contributors,
  OtherDayContributors,
} from '../../components/Nutrients/Contributors';
import { EuropeanLimitCard } from '../../components/Nutrients/EuropeanLimitCard';
import { LimitFacts } from '../../components/Nutrients/LimitFacts';
import { NutrientSummary } from '../../components/Nutrients/NutrientSummary';
import { PlannedAverage } from '../../components/Nutrients/PlannedAverage';
import { RecentIntake } from '../../components/Nutrients/RecentIntake';
import { FindingList } from '../../components/Safety/FindingList';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectNutrientTotals } from '../../store/selectors/nutrientSelectors';
import { selectNutrientFindings } from '../../store/selectors/safetySelectors';
import type { ScreenProps } from '../../types/navigation.type';
import type { IntakeBasis, NutrientTotal } from '../../types/nutrient.type';

function useNutrientTotal(
  nutrientId: string,
  basis: IntakeBasis,
): NutrientTotal | undefined {
  return useAppSelector(state =>
    selectNutrientTotals(state, basis).find(
      ({ nutrient }) => nutrient.id === nutrientId,
    ),
  );
}

export function NutrientDetailScreen({
  route,
}: ScreenProps<'NutrientDetail'>): ReactElement | null {
  const { nutrientId, basis = 'planned' } = route.params;
  const total = useNutrientTotal(nutrientId, basis);
  const findings = useAppSelector(state =>
    selectNutrientFindings(state, nutrientId),
  );
  if (!total) {
    return null;
  }
  return (
    <ScrollScreen header={<StackHeader title={total.nutrient.name} />}>
      <NutrientSummary total={total} basis={basis} />
      {total.needsSteadyIntake && (
        <Banner
          tone="info"
          icon="prescription"
          title="Steady matters more than the target"
          message="With your blood thinner, a sudden rise or drop in vitamin K is the risk. Ask your prescriber before any change."
        />
      )}
      <FindingList findings={findings} />
      <PlannedAverage total={total} />
      <Section title="Where it comes from">
        <Contributors reference={total} basis={basis} />
      </Section>
      <OtherDayContributors reference={total} />
      <RecentIntake reference={total} />
      <LimitFacts reference={total} />
      <EuropeanLimitCard reference={total} />
    </ScrollScreen>
  );
}
