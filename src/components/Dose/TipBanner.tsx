import type { ReactElement } from 'react';
import type { Tone } from '../../constants/colors';
import { isGapRule } from '../../domain/safety/interactionRules';
import { formatList } from '../../helpers/text.helper';
import type { InteractionRule, TimingTip } from '../../types/timing.type';
import type { IconName } from '../Display/Icon';
import { SourceNote } from '../Display/SourceNote';
import { Banner } from '../Feedback/Banner';

const ICONS: Record<InteractionRule['kind'], IconName> = {
  separate: 'arrow-expand-horizontal',
  withFood: 'silverware-fork-knife',
  together: 'link-variant',
};

export function getTipStyle(rule: InteractionRule): {
  tone: Tone;
  icon: IconName;
} {
  return { icon: ICONS[rule.kind], tone: isGapRule(rule) ? 'warning' : 'info' };
}

export function getTipTitle(rule: InteractionRule): string {
  return isGapRule(rule)
    ? `${rule.title} by ${rule.minGapHours} h`
    : rule.title;
}

export function TipBanner({
  tip: { rule, otherNames },
}: {
  tip: TimingTip;
}): ReactElement {
  const otherProducts =
    otherNames.length > 0 ? ` You also take ${formatList(otherNames)}.` : '';
  return (
    <Banner
      {...getTipStyle(rule)}
      title={getTipTitle(rule)}
      message={rule.text + otherProducts}
    >
      <SourceNote source={rule.source} />
    </Banner>
  );
}
