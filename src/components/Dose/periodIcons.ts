import type { DayPeriod } from '../../domain/common/localTime';
import type { IconName } from '../Display/Icon';

export const PERIOD_ICONS: Record<DayPeriod, IconName> = {
  morning: 'weather-sunset-up',
  afternoon: 'white-balance-sunny',
  evening: 'weather-night',
};
