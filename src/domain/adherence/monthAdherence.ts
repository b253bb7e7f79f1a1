import type { AdherenceSource } from '../../types/adherence.type';
import type { DayMask, MonthIndex } from '../../types/history.type';
import type { LocalDate, LocalMonth } from '../../types/primitive.type';
import type { DoseSlot } from '../../types/schedule.type';
import type { Supplement } from '../../types/supplement.type';
import { getOrCreate, memoizeByIdentity } from '../common/collections';
import { addMonths, getMonth, toDayNumber } from '../common/localDate';
import { listScheduleSpans, type ScheduleSpan } from '../schedule/dueDays';
import { getPeriodDayCount } from '../schedule/schedule';
import { createDayMask, DAY_BITS, getDayBit } from './dayMask';

/** The days of one month for one slot of one revision. */
interface SlotAdherence {
  supplementId: string;
  /** The days on which the slot is listed. */
  scheduledDays: DayMask;
  /** `scheduledDays` without the optional days on which it was not taken. */
  dueDays: DayMask;
  takenDays: DayMask;
}

interface MonthAdherence {
  slots: SlotAdherence[];
  /** The days on which any slot is listed. */
  scheduledDays: DayMask;
  /** The days on which any due slot was taken. */
  takenDays: DayMask;
  /** The days on which any due slot was not taken. */
  incompleteDays: DayMask;
}

interface CacheEntry {
  monthIndex: MonthIndex | undefined;
  adherence: MonthAdherence;
}

const caches = new WeakMap<
  readonly Supplement[],
  Map<LocalMonth, CacheEntry>
>();

/** The dates on which `supplement` was added or resumed after the time of `doseSlot`. */
export function listOptionalDates(
  supplement: Supplement,
  doseSlot: DoseSlot,
): LocalDate[] {
  return supplement.activations
    .filter(({ time }) => doseSlot.time < time)
    .map(({ date }) => date);
}

function getOptionalDays(
  supplement: Supplement,
  doseSlot: DoseSlot,
  month: LocalMonth,
): DayMask {
  return listOptionalDates(supplement, doseSlot)
    .filter(date => getMonth(date) === month)
    .reduce((mask, date) => mask | getDayBit(date), 0);
}

/** The due days among the 31 that begin `dayOffset` days into `span`. Many months share one. */
const getDuePattern = memoizeByIdentity(
  (span: ScheduleSpan, dayOffset: number): DayMask =>
    DAY_BITS.reduce(
      (pattern, dayBit, index) =>
        span.isDue(span.firstDayNumber + dayOffset + index)
          ? pattern | dayBit
          : pattern,
      0,
    ),
);

/** The month runs from `startDayNumber` for `dayCount` days. */
function getScheduledDays(
  span: ScheduleSpan,
  startDayNumber: number,
  dayCount: number,
): DayMask {
  const firstIndex = Math.max(span.firstDayNumber - startDayNumber, 0);
  const lastIndex = Math.min(span.lastDayNumber - startDayNumber, dayCount - 1);
  if (firstIndex > lastIndex) {
    return 0;
  }
  const daysIntoSpan = startDayNumber + firstIndex - span.firstDayNumber;
  const pattern = getDuePattern(
    span,
    daysIntoSpan % getPeriodDayCount(span.schedule),
  );
  return (pattern << firstIndex) & createDayMask(1, lastIndex + 1);
}

function listSlotAdherence(
  supplements: readonly Supplement[],
  month: LocalMonth,
  monthIndex: MonthIndex = {},
): SlotAdherence[] {
  const startDayNumber = toDayNumber(`${month}-01`);
  const dayCount = toDayNumber(`${addMonths(month, 1)}-01`) - startDayNumber;
  const slots: SlotAdherence[] = [];
  for (const supplement of supplements) {
    for (const span of listScheduleSpans(supplement)) {
      const scheduledDays = getScheduledDays(span, startDayNumber, dayCount);
      if (scheduledDays === 0) {
        continue;
      }
      for (const doseSlot of span.schedule.doseSlots) {
        const takenDays = scheduledDays & (monthIndex[doseSlot.id] ?? 0);
        const optionalDays =
          takenDays === scheduledDays
            ? 0
            : getOptionalDays(supplement, doseSlot, month);
        const dueDays = (scheduledDays & ~optionalDays) | takenDays;
        slots.push({
          supplementId: supplement.id,
          scheduledDays,
          dueDays,
          takenDays,
        });
      }
    }
  }
  return slots;
}

function combineSlots(slots: SlotAdherence[]): MonthAdherence {
  const adherence = {
    slots,
    scheduledDays: 0,
    takenDays: 0,
    incompleteDays: 0,
  };
  for (const { scheduledDays, dueDays, takenDays } of slots) {
    adherence.scheduledDays |= scheduledDays;
    adherence.takenDays |= takenDays;
    adherence.incompleteDays |= dueDays & ~takenDays;
  }
  return adherence;
}

/** Memoized per month, so that logging a dose recomputes only its own month. */
export function getMonthAdherence(
  { supplements, index }: AdherenceSource,
  month: LocalMonth,
): MonthAdherence {
  const cache = getOrCreate(caches, supplements, () => new Map());
  const monthIndex = index[month];
  const entry = cache.get(month);
  if (entry && entry.monthIndex === monthIndex) {
    return entry.adherence;
  }
  const adherence = combineSlots(
    listSlotAdherence(supplements, month, monthIndex),
  );
  cache.set(month, { monthIndex, adherence });
  return adherence;
}
