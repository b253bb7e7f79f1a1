import { addDays, countDaysBetween } from '../../src/domain/common/localDate';
import { createId } from '../../src/helpers/id.helper';
import { readClock } from '../../src/store/thunks/clockThunks';
import type { Dose } from '../../src/types/history.type';
import type { LocalDate } from '../../src/types/primitive.type';
import type { Clock } from '../../src/types/services.type';
import type { Pack } from '../../src/types/stock.type';
import type { UserData } from '../../src/types/userData.type';
import {
  createCatalogSupplement,
  type SupplementFixtureOptions,
} from './createCatalogSupplement';
import { simulateUsage } from './simulateUsage';

const HISTORY_DAY_COUNT = 120;
const ZINC_DAY_COUNT = 4;
/** In days before today. */
const MISSED_DAY_OFFSETS = [30, 64, 65, 97];
const PARTIAL_DAY_OFFSETS = [13, 22, 36, 58, 71, 77, 90, 104];
const RECOUNT_DAY_OFFSET = 20;

export const SAMPLE_SUPPLEMENT_OPTIONS: SupplementFixtureOptions[] = [
  { catalogId: 'vitamin-d3', times: ['08:00'], withFood: true },
  { catalogId: 'multivitamin', times: ['08:00'], withFood: true },
  {
    catalogId: 'creatine',
    times: ['10:00'],
    pattern: { type: 'weekdays', weekdays: [1, 3, 5] },
  },
  {
    catalogId: 'iron-bisglycinate',
    times: ['12:30'],
    notes: 'Ferritin test due in the spring.',
  },
  { catalogId: 'calcium-citrate', times: ['13:00'] },
  {
    catalogId: 'zinc-picolinate',
    times: ['19:00'],
    withFood: true,
    laterPattern: { startsAfterDays: 14, type: 'interval', intervalDays: 2 },
  },
  { catalogId: 'magnesium-glycinate', times: ['21:30'] },
  {
    catalogId: 'ashwagandha',
    times: ['21:30'],
    pattern: { type: 'cycle', cycleOnDays: 21, cycleOffDays: 7 },
  },
  { catalogId: 'melatonin', times: [] },
];

/** By catalog id. */
const SAMPLE_PACKS: Record<string, Pack> = {
  'vitamin-d3': { units: '120', price: '9.5' },
  multivitamin: { units: '90', price: '27' },
  creatine: { units: '60', price: '29.99' },
  'iron-bisglycinate': { units: '90', price: '13.5' },
  'magnesium-glycinate': { units: '180', price: '24' },
  ashwagandha: { units: '60', price: '18' },
};

function getSampleStatus(
  { plannedDate, time }: Dose,
  today: LocalDate,
): Dose['status'] {
  const dayOffset = countDaysBetween(plannedDate, today);
  if (
    MISSED_DAY_OFFSETS.includes(dayOffset) ||
    (dayOffset === 0 && time >= '12:00')
  ) {
    return 'pending';
  }
  return PARTIAL_DAY_OFFSETS.includes(dayOffset) && time === '13:00'
    ? 'skipped'
    : 'taken';
}

/** Four months of use, with a medicine, two timing conflicts, zinc over its UL and magnesium running low. */
export function createSampleScenario(clock: Clock): UserData {
  const today = readClock(clock).now.date;
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const recountDate = addDays(today, -RECOUNT_DAY_OFFSET);
  const recounts: Record<string, string> = {
    'magnesium-glycinate': '50',
    melatonin: '48',
  };
  const userData = simulateUsage(
    SAMPLE_SUPPLEMENT_OPTIONS.map(options =>
      createCatalogSupplement(
        options,
        options.catalogId === 'zinc-picolinate'
          ? addDays(today, -ZINC_DAY_COUNT)
          : startDate,
      ),
    ),
    clock,
    {
      getStatus: dose => getSampleStatus(dose, today),
      getPack: ({ catalogId }) => SAMPLE_PACKS[catalogId ?? ''],
      getRecount: ({ catalogId }, date) =>
        date === recountDate ? recounts[catalogId ?? ''] : undefined,
    },
  );
  const medicines = [
    {
      id: createId(),
      name: 'levothyroxine',
      alias: 'Synthroid',
      times: ['06:30'],
    },
  ];
  return { ...userData, profile: { ...userData.profile, medicines } };
}
