import { getDayPeriod, type DayPeriod } from '../../domain/localTime';
import { sortByName } from '../../helpers/supplement.helper';
import type { Dose } from '../../types/history.type';
import type { Supplement } from '../../types/supplement.type';
import type { IconName } from '../Icon';

/** A dose, or an as-needed supplement that can be logged. */
export type TodayItem = Dose | Supplement;

export interface TodaySection {
  key: string;
  title: string;
  icon: IconName;
  data: TodayItem[];
  pendingDoses: Dose[];
}

const PERIODS: { key: DayPeriod; title: string; icon: IconName }[] = [
  { key: 'morning', title: 'Morning', icon: 'weather-sunset-up' },
  { key: 'afternoon', title: 'Afternoon', icon: 'white-balance-sunny' },
  { key: 'evening', title: 'Evening', icon: 'weather-night' },
];

/** A slot stays in the section of its planned time, whenever it is taken. */
export function buildTodaySections(
  doses: readonly Dose[],
  asNeededSupplements: readonly Supplement[],
): TodaySection[] {
  const sections: TodaySection[] = [
    ...PERIODS.map(period => {
      const data = doses.filter(
        ({ doseSlot }) =>
          doseSlot && getDayPeriod(doseSlot.time) === period.key,
      );
      return {
        ...period,
        data,
        pendingDoses: data.filter(({ status }) => status === 'pending'),
      };
    }),
    {
      key: 'asNeeded',
      title: 'As needed',
      icon: 'gesture-tap',
      data: sortByName(asNeededSupplements),
      pendingDoses: [],
    },
    {
      key: 'extra',
      title: 'Also logged',
      icon: 'playlist-check',
      data: doses.filter(({ doseSlot }) => !doseSlot),
      pendingDoses: [],
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
