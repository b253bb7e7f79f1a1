import { getPlannedTime } from '../src/domain/doses/doses';
import { getLatestRevision } from '../src/domain/supplements/revisions';
import {
  selectCurrentStreak,
  selectDayStatus,
} from '../src/store/selectors/adherenceSelectors';
import {
  requireSupplement,
  selectToday,
} from '../src/store/selectors/baseSelectors';
import { selectDoses } from '../src/store/selectors/doseSelectors';
import {
  logScheduledDoses,
  type DoseEntry,
} from '../src/store/thunks/doseThunks';
import { pauseSupplements } from '../src/store/thunks/pauseThunks';
import {
  setSupplementStatus,
  updateSupplement,
} from '../src/store/thunks/supplementThunks';
import type { Schedule } from '../src/types/schedule.type';
import type {
  RevisionContent,
  Supplement,
  SupplementStatus,
} from '../src/types/supplement.type';
import {
  buildDraft,
  createTestStore,
  getStockUnits,
  type DeviceOptions,
} from './createTestStore';

/** A launched store, with the actions of a user who identifies a dose by its planned time. */
export async function createTestUser(options?: DeviceOptions) {
  const { store, services } = await createTestStore(options);
  const { dispatch, getState } = store;
  const getToday = () => selectToday(getState());
  const editContent = ({ id }: Supplement, changes: Partial<RevisionContent>) =>
    dispatch(
      updateSupplement(
        id,
        buildDraft(requireSupplement(getState(), id), changes),
      ),
    );
  const getSchedule = ({ id }: Supplement) =>
    getLatestRevision(requireSupplement(getState(), id)).schedule!;
  return {
    store,
    services,
    dispatch,
    getState,
    editContent,
    getSchedule,
    async setClock(date: string, time: string) {
      services.clock.setLocalDateTime({ date, time });
      await services.appLifecycle.emitForegroundChange(true);
    },
    /** Logs the first unlogged slot at `time`, and resolves to its log. */
    async logDose(time: string, entry?: DoseEntry, date = getToday()) {
      const dose = selectDoses(getState(), date).find(
        dose => dose.status === 'pending' && dose.time === time,
      )!;
      const [change] = await dispatch(
        logScheduledDoses(date, [dose.id], entry),
      );
      return change!.after!;
    },
    editSchedule: (supplement: Supplement, changes: Partial<Schedule>) =>
      editContent(supplement, {
        schedule: { ...getSchedule(supplement), ...changes } as Schedule,
      }),
    setStatus: ({ id }: Supplement, status: SupplementStatus) =>
      dispatch(setSupplementStatus(id, status)),
    pauseDates: (
      { id }: Supplement,
      startDate: string,
      endDate: string | null,
    ) => dispatch(pauseSupplements([id], { startDate, endDate })),
    /** Such as "08:00 taken". */
    describeDoses: (date = getToday()) =>
      selectDoses(getState(), date).map(
        dose => `${getPlannedTime(dose)} ${dose.status}`,
      ),
    getDayStatus: (date = getToday()) => selectDayStatus(getState(), date),
    getStreak: () => selectCurrentStreak(getState()),
    getStockUnits: (supplement: Supplement) => getStockUnits(store, supplement),
  };
}
