import type { Dose } from '../../types/history.type';
import type { BadgeProps } from '../Display/Badge';
import type { TipText } from './tipText';

function toTipBadge({ label, tone, icon }: TipText): BadgeProps {
  return { label, tone, icon };
}

/** What distinguishes the log of `dose`, if anything. */
export function findLogBadge({
  status,
  supplement,
  doseSlot,
  revision,
}: Dose): BadgeProps | undefined {
  if (status === 'skipped') {
    return { label: 'Skipped', tone: 'warning', icon: 'debug-step-over' };
  }
  if (supplement.archivedAt !== null) {
    return { label: 'Deleted', tone: 'neutral', icon: 'trash-can-outline' };
  }
  return !doseSlot && revision.schedule
    ? { label: 'Extra dose', tone: 'neutral', icon: 'plus' }
    : undefined;
}

/** The most important of a conflict, low stock and a food hint. */
export function findHintBadge(
  tips: readonly TipText[],
  lowStockText: string | null,
): BadgeProps | undefined {
  const conflictTip = tips.find(({ tone }) => tone === 'warning');
  if (conflictTip) {
    return toTipBadge(conflictTip);
  }
  if (lowStockText !== null) {
    return { label: lowStockText, tone: 'warning', icon: 'package-variant' };
  }
  return tips[0] && toTipBadge(tips[0]);
}
