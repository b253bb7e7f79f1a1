import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { TimingPlan } from '../../domain/safety/timingPlanner';
import { formatTime } from '../../helpers/date.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { Column } from '../Layout/Flex';
import { describePlanEffect } from './planText';

export function PlanSummary({ plan }: { plan: TimingPlan }): ReactElement {
  const locale = useLocale();
  const rules = uniq(
    [...plan.resolvedConflicts, ...plan.unresolvedConflicts].map(
      ({ rule }) => rule,
    ),
  );
  return (
    <SummaryCard>
      <Column gap="xs">
        <Caption color="onSummarySecondary">{describePlanEffect(plan)}</Caption>
        {plan.moves.map(({ slot, toTime }) => (
          <AppText
            key={slot.doseSlot.id}
            variant={plan.moves.length > 1 ? 'bodyStrong' : 'section'}
            color="onSummary"
          >
            Move {slot.supplement.name} to{' '}
            {insertNonBreakingSpaces(formatTime(toTime, locale))}
          </AppText>
        ))}
        {plan.moves.length === 0 && (
          <AppText variant="section" color="onSummary">
            No single move helps
          </AppText>
        )}
        {rules.map(rule => (
          <Caption key={rule.id} color="onSummarySecondary">
            {rule.text}
          </Caption>
        ))}
      </Column>
    </SummaryCard>
  );
}
