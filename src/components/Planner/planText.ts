import type { TimingPlan } from '../../domain/safety/timingPlanner';
import { formatCount } from '../../helpers/text.helper';

/** "1 change clears 2 clashes", or "1 clash in your timing" when no move helps. */
export function describePlanEffect({
  moves,
  resolvedConflicts,
  unresolvedConflicts,
}: TimingPlan): string {
  if (moves.length === 0) {
    return `${formatCount(unresolvedConflicts.length, 'clash', 'clashes')} in your timing`;
  }
  const changes = formatCount(moves.length, 'change clears', 'changes clear');
  return `${changes} ${formatCount(resolvedConflicts.length, 'clash', 'clashes')}`;
}
