import type { ReactElement } from 'react';
import { Section } from '../../components/Display/Section';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { ClinicianAdvice } from '../../components/Nutrients/ClinicianAdvice';
import { Contributors } from '../../components/Nutrients/Contributors';
import { LimitFacts } from '../../components/Nutrients/LimitFacts';
import { MissingLimitBanner } from '../../components/Nutrients/MissingLimitBanner';
import { NutrientSummary } from '../../components/Nutrients/NutrientSummary';
import { PlannedAverage } from '../../components/Nutrients/PlannedAverage';
import { RecentIntake } from '../../components/Nutrients/RecentIntake';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectNutrientTotals } from '../../store/selectors/nutrientSelectors';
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
  const planned = useNutrientTotal(nutrientId, 'planned');
  if (!total || !planned) {
    return null;
  }
  return (
    <ScrollScreen header={<StackHeader title={total.nutrient.name} />}>
      <NutrientSummary total={total} basis={basis} />
      <MissingLimitBanner references={[total]} />
      <PlannedAverage reference={total} />
      <ClinicianAdvice planned={planned} />
      <Section title="Where it comes from">
        <Contributors nutrient={total.nutrient} basis={basis} />
      </Section>
      <RecentIntake reference={total} />
      <LimitFacts reference={total} />
    </ScrollScreen>
  );
}
