import type { ColorName } from '../../constants/colors';
import type { NutrientStatus } from '../../types/nutrient.type';
import type { BadgeProps } from '../Display/Badge';

export const STATUS_STYLES: Record<
  NutrientStatus,
  { barColor: ColorName; badge: BadgeProps | null }
> = {
  over: {
    barColor: 'barOver',
    badge: {
      label: 'Over limit',
      tone: 'danger',
      icon: 'alert-octagon-outline',
    },
  },
  met: {
    barColor: 'brand',
    badge: { label: 'Met', tone: 'action', icon: 'check' },
  },
  under: {
    barColor: 'barUnder',
    badge: { label: 'Under', tone: 'underTarget', icon: 'arrow-down' },
  },
  steady: {
    barColor: 'barNeutral',
    badge: {
      label: 'Affects your medicine',
      tone: 'info',
      icon: 'prescription',
    },
  },
  noTarget: { barColor: 'barNeutral', badge: null },
};
