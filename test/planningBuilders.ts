import type { PlanSource } from '../src/domain/planning/plannedDoses';
import type { DoseLog } from '../src/types/history.type';
import type { Pause } from '../src/types/supplement.type';
import {
  buildLaterPhase,
  buildSupplement,
  DEFAULT_DATE,
  type SupplementOptions,
  type SupplementWithStock,
} from './builders/supplementBuilders';
import { buildUserData } from './builders/userDataBuilders';

/** One scoop four times a day for five days, then one at 08:00. */
export function buildLoadingCreatine(options: SupplementOptions = {}) {
  return buildSupplement({
    name: 'Creatine',
    form: 'powder',
    servingUnitLabel: 'scoop',
    times: ['08:00', '12:00', '16:00', '20:00'],
    ...options,
    schedule: { laterPhases: [buildLaterPhase(5)], ...options.schedule },
  });
}

export function buildPause(startDate: string, endDate: string | null): Pause {
  return { startDate, endDate, changedOn: DEFAULT_DATE };
}

/** On `DEFAULT_DATE`. */
export function buildPlanSource(
  supplements: SupplementWithStock[],
  todayLogs: DoseLog[] = [],
): PlanSource {
  const { stocks } = buildUserData({ supplements });
  return { supplements, stocks, today: DEFAULT_DATE, todayLogs };
}
