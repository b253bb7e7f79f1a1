import { formatStockForecast } from '../../helpers/stock.helper';
import type { Dose } from '../../types/history.type';
import type { StockForecast } from '../../types/stock.type';
import type { TimingTip } from '../../types/timing.type';
import type { BadgeProps } from '../Display/Badge';
import { getTipStyle, getTipTitle } from './TipBanner';

const MAX_BADGE_COUNT = 2;

interface BadgeSources {
  tips?: readonly TimingTip[];
  forecast?: StockForecast | null;
}

function toTipBadge({ rule }: TimingTip): BadgeProps {
  return { label: getTipTitle(rule), ...getTipStyle(rule) };
}

/** The two most important of: the log's state, conflicts, low stock and food. */
export function listDoseBadges(
  dose: Dose,
  { tips = [], forecast }: BadgeSources = {},
): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (dose.status === 'skipped') {
    badges.push({ label: 'Skipped', tone: 'warning', icon: 'debug-step-over' });
  }
  if (dose.supplement.archivedAt !== null) {
    badges.push({
      label: 'Deleted',
      tone: 'neutral',
      icon: 'trash-can-outline',
    });
  }
  badges.push(
    ...tips.filter(({ rule }) => rule.kind === 'separate').map(toTipBadge),
  );
  if (!dose.doseSlot && dose.revision.schedule) {
    badges.push({ label: 'Extra dose', tone: 'neutral', icon: 'plus' });
  }
  if (forecast?.isLow) {
    badges.push({
      label: formatStockForecast(forecast, dose.plannedDate),
      tone: 'warning',
      icon: 'package-variant',
    });
  }
  if (dose.status === 'pending' && dose.doseSlot?.withFood) {
    badges.push({
      label: 'With food',
      tone: 'info',
      icon: 'silverware-fork-knife',
    });
  }
  badges.push(
    ...tips.filter(({ rule }) => rule.kind === 'withFood').map(toTipBadge),
  );
  return badges.slice(0, MAX_BADGE_COUNT);
}
