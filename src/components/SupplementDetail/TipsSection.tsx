import { useMemo, useState, type ReactElement } from 'react';
import { listSupplementTips } from '../../domain/safety/timingTips';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectActiveSupplements } from '../../store/selectors/baseSelectors';
import type { Supplement } from '../../types/supplement.type';
import { Caption } from '../Display/AppText';
import { Section } from '../Display/Section';
import { TipBanner } from '../Dose/TipBanner';

const COLLAPSED_TIP_COUNT = 2;

export function TipsSection({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement {
  const activeSupplements = useAppSelector(selectActiveSupplements);
  const tips = useMemo(
    () => listSupplementTips(supplement, activeSupplements),
    [supplement, activeSupplements],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${tips.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title="Timing tips"
      action={tips.length > COLLAPSED_TIP_COUNT ? toggleAction : undefined}
    >
      {(isExpanded ? tips : tips.slice(0, COLLAPSED_TIP_COUNT)).map(tip => (
        <TipBanner key={tip.rule.id} tip={tip} />
      ))}
      <Caption>
        {tips.length === 0 && 'There are no tips for this one. '}Medicines
        aren’t checked, so ask a pharmacist about any that you take.
      </Caption>
    </Section>
  );
}
