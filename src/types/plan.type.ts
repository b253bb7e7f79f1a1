import type { LocalDate } from './primitive.type';
import type { DoseSlot, Schedule } from './schedule.type';
import type { Portion } from './timing.type';

/** The planned days on which a product has the same slots. `units` is the sum of one such day. */
export interface Regimen extends Portion {
  /** The phase that makes those days due, without an end date. */
  schedule: Schedule;
  doseSlots: DoseSlot[];
  /** Days from `Plan.today`, in ascending order. Never empty. */
  dayIndexes: number[];
}

/** A supplement in use or planned. `units` is its largest day, or one serving when as needed. */
export interface PlannedProduct extends Portion {
  substanceIds: string[];
  /** Empty for an as-needed product. */
  regimens: Regimen[];
}

/** What the schedules make due, whatever is logged. */
export interface Plan {
  /** The date of day index 0. */
  today: LocalDate;
  products: PlannedProduct[];
}
