import { getDayPeriod, type DayPeriod } from '../../domain/common/localTime';
import { sortByName } from '../../helpers/supplement.helper';
import type { Dose } from '../../types/history.type';
import type { Supplement } from '../../types/supplement.type';
import type { IconName } from '../Display/Icon';

/** A dose, or an as-needed supplement that can be logged. */
export type TodayItem = Dose | Supplement;

export interface TodaySection {
  key: string;
  title: string;
  icon: IconName;
  data: TodayItem[];
}

const PERIODS: { key: DayPeriod; title: string; icon: IconName }[] = [
  { key: 'morning', title: 'Morning', icon: 'weather-sunset-up' },
  { key: 'afternoon', title: 'Afternoon', icon: 'white-balance-sunny' },
  { key: 'evening', title: 'Evening', icon: 'weather-night' },
];

export const YESTERDAY_SECTION_KEY = 'yesterday';

interface TodayContent {
  doses: readonly Dose[];
  lateEveningDoses: Dose[];
  asNeededSupplements: readonly Supplement[];
}

export function isDose(item: TodayItem): item is Dose {
  return 'plannedDate' in item;
}

/** A slot stays in the section of its planned time, whenever it is taken. */
export function buildTodaySections({
  doses,
  lateEveningDoses,
  asNeededSupplements,
}: TodayContent): TodaySection[] {
  const sections: TodaySection[] = [
    {
      key: YESTERDAY_SECTION_KEY,
      title: 'Last night',
      icon: 'sleep',
      data: lateEveningDoses,
    },
    ...PERIODS.map(period => ({
      ...period,
      data: doses.filter(
        ({ doseSlot }) =>
          doseSlot && getDayPeriod(doseSlot.time) === period.key,
      ),
    })),
    {
      key: 'asNeeded',
      title: 'As needed',
      icon: 'gesture-tap',
      data: sortByName(asNeededSupplements),
    },
    {
      key: 'extra',
      title: 'Also logged',
      icon: 'playlist-check',
      data: doses.filter(({ doseSlot }) => !doseSlot),
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
