import { uniq, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { TimingPlan } from '../../domain/safety/timing/timingPlanner';
import { formatTime } from '../../helpers/date.helper';
import { formatMedicineName } from '../../helpers/safety/medicine.helper';
import {
  formatCount,
  insertNonBreakingSpaces,
} from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { SafetyFinding } from '../../types/finding.type';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { Column } from '../Layout/Flex';

/** "1 change clears 2 clashes", or "1 clash in your timing" when no move helps. */
function describePlanEffect({
  moves,
  resolvedFindings,
  unresolvedFindings,
}: TimingPlan): string {
  if (resolvedFindings.length === 0) {
    return `${formatCount(unresolvedFindings.length, 'clash', 'clashes')} in your timing`;
  }
  const changes = formatCount(moves.length, 'change clears', 'changes clear');
  return `${changes} ${formatCount(resolvedFindings.length, 'clash', 'clashes')}`;
}

function listReasons(finding: SafetyFinding): string[] {
  if (finding.kind === 'medicine') {
    return [`${formatMedicineName(finding.medicine)} stays at its usual time.`];
  }
  return finding.kind === 'timing' ? finding.rules.map(({ text }) => text) : [];
}

export function PlanSummary({ plan }: { plan: TimingPlan }): ReactElement {
  const locale = useLocale();
  // The same move in several phases is one change.
  const moves = uniqBy(
    plan.moves,
    ({ slot, toTime }) => `${slot.product.supplement.id} ${toTime}`,
  );
  const reasons = uniq(
    [...plan.resolvedFindings, ...plan.unresolvedFindings].flatMap(listReasons),
  );
  return (
    <SummaryCard>
      <Column gap="xs">
        <Caption color="onSummarySecondary">
          {describePlanEffect({ ...plan, moves })}
        </Caption>
        {moves.map(({ slot, toTime }) => (
          <AppText
            key={slot.doseSlot.id}
            variant={moves.length > 1 ? 'bodyStrong' : 'section'}
            color="onSummary"
          >
            Move {slot.product.supplement.name} to{' '}
            {insertNonBreakingSpaces(formatTime(toTime, locale))}
          </AppText>
        ))}
        {moves.length === 0 && (
          <AppText variant="section" color="onSummary">
            No single move helps
          </AppText>
        )}
        {reasons.map(reason => (
          <Caption key={reason} color="onSummarySecondary">
            {reason}
          </Caption>
        ))}
      </Column>
    </SummaryCard>
  );
}
