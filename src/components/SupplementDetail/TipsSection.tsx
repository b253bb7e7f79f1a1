import { useMemo, useState, type ReactElement } from 'react';
import { listSupplementTips } from '../../domain/safety/timing/productTips';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectPlan } from '../../store/selectors/planSelectors';
import type { Supplement } from '../../types/supplement.type';
import { Caption } from '../Display/AppText';
import { Section } from '../Display/Section';
import { TipBanner } from '../Dose/TipBanner';
import { describeRuleTip } from '../Dose/tipText';

const COLLAPSED_TIP_COUNT = 2;

export function TipsSection({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement {
  const plan = useAppSelector(selectPlan);
  const tips = useMemo(
    () => listSupplementTips(supplement, plan),
    [supplement, plan],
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
        <TipBanner key={tip.rule.id} {...describeRuleTip(tip)} />
      ))}
      <Caption>
        {tips.length === 0 && 'There are no timing tips for this one. '}No
        warning doesn’t mean safe: a pharmacist can check what Vitasprig
        doesn’t.
      </Caption>
    </Section>
  );
}
