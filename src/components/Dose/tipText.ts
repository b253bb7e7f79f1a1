import { uniq } from 'es-toolkit/array';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
} from '../../domain/common/localTime';
import { isTimingInteraction } from '../../domain/safety/medicines/interactions';
import type { DoseTip } from '../../domain/safety/timing/doseTips';
import { isGapRule } from '../../domain/safety/timing/timingRules';
import { formatTime } from '../../helpers/date.helper';
import { describeGap } from '../../helpers/safety/interaction.helper';
import { formatSource } from '../../helpers/safety/medicine.helper';
import { formatList } from '../../helpers/text.helper';
import type { LocaleSettings } from '../../types/services.type';
import type { InteractionRule, TimingTip } from '../../types/timing.type';
import type { BadgeProps } from '../Display/Badge';
import type { IconName } from '../Display/Icon';

const RULE_ICONS: Record<InteractionRule['kind'], IconName> = {
  separate: 'arrow-expand-horizontal',
  withFood: 'silverware-fork-knife',
  together: 'link-variant',
};

export interface TipText extends Required<BadgeProps> {
  message: string;
  source: string;
}

export function describeRuleTip({ rule, otherNames }: TimingTip): TipText {
  const hasGap = isGapRule(rule);
  return {
    label: hasGap ? `${rule.title} by ${rule.minGapHours} h` : rule.title,
    tone: hasGap ? 'warning' : 'info',
    icon: RULE_ICONS[rule.kind],
    message:
      rule.text +
      (otherNames.length > 0
        ? ` You also take ${formatList(otherNames)}.`
        : ''),
    source: rule.source,
  };
}

export function describeDoseTip(tip: DoseTip, locale: LocaleSettings): TipText {
  switch (tip.kind) {
    case 'conflict':
    case 'food':
      return describeRuleTip(tip);
    case 'wait':
      return {
        label: `Best after ${formatTime(fromMinuteOfDay(tip.minuteOffset % MINUTES_PER_DAY), locale)}`,
        tone: 'warning',
        icon: 'timer-sand',
        message: `You’ve taken ${formatList(tip.otherNames)}. ${tip.rule.text}`,
        source: tip.rule.source,
      };
    case 'medicine': {
      const { medicine, interactions } = tip.finding;
      return {
        label: `Close to ${medicine.name}`,
        tone: 'warning',
        icon: 'prescription',
        message: describeGap(tip.finding, locale),
        source: uniq(
          interactions.filter(isTimingInteraction).map(formatSource),
        ).join('; '),
      };
    }
  }
}
