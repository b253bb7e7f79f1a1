import { addDays } from '../../src/domain/common/localDate';
import { createId } from '../../src/helpers/id.helper';
import { readClock } from '../../src/store/thunks/clockThunks';
import type { Clock } from '../../src/types/services.type';
import type { UserData } from '../../src/types/userData.type';
import { createCatalogSupplement } from './createCatalogSupplement';
import { simulateUsage } from './simulateUsage';

const HISTORY_DAY_COUNT = 500;
const CATALOG_IDS_BY_TIME = {
  '07:00': ['probiotic', 'vitamin-b12', 'rhodiola'],
  '08:30': ['prenatal', 'fish-oil', 'vitamin-d3', 'coenzyme-q10'],
  '12:30': ['iron-bisglycinate', 'vitamin-c', 'calcium-carbonate'],
  '18:30': ['turmeric', 'ginkgo', 'psyllium-husk'],
  '22:00': ['magnesium-citrate', 'ashwagandha', 'melatonin'],
};
const MEDICINE_NAMES = ['levothyroxine', 'sertraline'];

/** Sixteen daily supplements and two medicines, with every dose up to the present taken. */
export function createSixteenScenario(clock: Clock): UserData {
  const startDate = addDays(readClock(clock).now.date, -HISTORY_DAY_COUNT);
  const supplements = Object.entries(CATALOG_IDS_BY_TIME).flatMap(
    ([time, catalogIds]) =>
      catalogIds.map(catalogId =>
        createCatalogSupplement({ catalogId, times: [time] }, startDate),
      ),
  );
  const userData = simulateUsage(supplements, clock, {
    getStatus: () => 'taken',
  });
  const medicines = MEDICINE_NAMES.map(name => ({
    id: createId(),
    name,
    alias: null,
    times: ['06:00'],
  }));
  return { ...userData, profile: { ...userData.profile, medicines } };
}
