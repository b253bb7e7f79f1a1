import { useMemo, useState, type ReactElement } from 'react';
import { listSupplementTips } from '../../domain/safety/timing/productTips';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectPlan } from '../../store/selectors/planSelectors';
import type { Supplement } from '../../types/supplement.type';
import { Section } from '../Display/Section';
import { TipBanner } from '../Dose/TipBanner';
import { describeRuleTip } from '../Dose/tipText';

const COLLAPSED_TIP_COUNT = 2;

export function TipsSection({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement | null {
  const plan = useAppSelector(selectPlan);
  const tips = useMemo(
    () => listSupplementTips(supplement, plan),
    [supplement, plan],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  if (tips.length === 0) {
    return null;
  }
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
        <TipBanner key={tip.rule.id} {...describeRuleTip(tip)} />
      ))}
    </Section>
  );
}
