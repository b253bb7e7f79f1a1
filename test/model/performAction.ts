import {
  addDays,
  getMonth,
  getRangeStartingOn,
} from '../../src/domain/common/localDate';
import { listPredecessorOptions } from '../../src/domain/schedule/successors';
import { getLatestRevision } from '../../src/domain/supplements/revisions';
import type { RootState } from '../../src/store/rootReducer';
import {
  selectAllSupplements,
  selectIsClockBehind,
  selectIsDataReady,
  selectListedSupplements,
} from '../../src/store/selectors/baseSelectors';
import { selectTimingPlan } from '../../src/store/selectors/timingSelectors';
import { profileChanged } from '../../src/store/slices/profileSlice';
import {
  deleteDoseLog,
  editDoseLog,
  logExtraDose,
  logScheduledDoses,
} from '../../src/store/thunks/doseThunks';
import { exportBackup } from '../../src/store/thunks/exportThunks';
import { loadHistoryMonths } from '../../src/store/thunks/historyThunks';
import { handleNotificationEvent } from '../../src/store/thunks/notificationEventThunks';
import {
  pauseSupplements,
  resumeDuringRange,
  undoPause,
} from '../../src/store/thunks/pauseThunks';
import {
  deleteAllData,
  loadData,
  restoreUserData,
} from '../../src/store/thunks/persistenceThunks';
import { createProfile } from '../../src/store/thunks/profileThunks';
import { recountStock, refillStock } from '../../src/store/thunks/stockThunks';
import {
  acceptTimingPlan,
  addSupplement,
  confirmClockDate,
  setSupplementStatus,
  updateSupplement,
} from '../../src/store/thunks/supplementThunks';
import type { Supplement } from '../../src/types/supplement.type';
import {
  buildDoseSlot,
  buildLaterPhase,
  buildSingleNutrientSupplement,
  listSlotIds,
} from '../builders/supplementBuilders';
import { buildDraft } from '../createTestStore';
import { INITIAL_USER_DATA, listDoseLogs, type ModelApp } from './modelApp';
import type { DraftOptions, UserAction } from './userActions';

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** As in the editor, an existing slot keeps its id when its time changes. */
function createDraft(
  options: DraftOptions,
  today: string,
  supplements: Supplement[],
  edited?: Supplement,
) {
  const { name, pattern, units, servingUnitLabel, endOffset } = options;
  const savedSchedule = edited && getLatestRevision(edited).schedule;
  const previousSlots = options.replacesSlots
    ? undefined
    : savedSchedule?.doseSlots;
  const laterPhases = options.laterPhases.map((phase, phaseIndex) =>
    buildLaterPhase(phase.startsAfterDays, {
      ...phase.pattern,
      doseSlots: phase.times.map((time, index) =>
        buildDoseSlot({
          ...savedSchedule?.laterPhases?.[phaseIndex]?.doseSlots[index],
          time,
          units,
        }),
      ),
    }),
  );
  const [option] = listPredecessorOptions(supplements, edited?.id, today);
  const supplement = buildSingleNutrientSupplement(
    'zinc',
    options.zincMilligrams,
    {
      name,
      servingUnitLabel,
      schedule: pattern && {
        ...pattern,
        startDate:
          options.startOffset === null
            ? (savedSchedule?.startDate ?? today)
            : addDays(today, options.startOffset),
        endDate: endOffset === null ? null : addDays(today, endOffset),
        ...(laterPhases.length > 0 && { laterPhases }),
        ...(options.hasPredecessor &&
          option && {
            predecessorId: option.predecessor.id,
            startDate: option.startDate,
            endDate: addDays(option.startDate, 2),
          }),
        doseSlots: options.times.map((time, index) =>
          buildDoseSlot({ ...previousSlots?.[index], time, units }),
        ),
      },
    },
  );
  return { ...buildDraft(supplement), stockUnits: options.stockUnits };
}

export function getTargets(state: RootState, action: UserAction) {
  const index = 'index' in action ? action.index : 0;
  const slotIds = selectAllSupplements(state).flatMap(listSlotIds);
  return {
    date: addDays(
      state.clock.date,
      'dayOffset' in action ? action.dayOffset : 0,
    ),
    slotIds,
    slotId: pickItem(slotIds, index),
    supplement: pickItem(selectListedSupplements(state), index),
    doseLog: pickItem(listDoseLogs(state.history).reverse(), index),
  };
}

/** Dispatches what a screen would. On the recovery and welcome screens, that is their main action. */
export async function performAction(app: ModelApp, action: UserAction) {
  const {
    store: { dispatch, getState },
    services,
  } = app;
  if (!selectIsDataReady(getState())) {
    return dispatch(loadData());
  }
  if (getState().profile === null) {
    return dispatch(
      createProfile({
        birthDate: '1990-05-01',
        sex: 'male',
        lifeStage: 'none',
      }),
    );
  }
  const { date, slotIds, slotId, supplement, doseLog } = getTargets(
    getState(),
    action,
  );
  if (doseLog && (action.type === 'editLog' || action.type === 'deleteLog')) {
    app.changedLogIds.add(doseLog.id);
  }

  switch (action.type) {
    case 'logDose':
      return slotId && dispatch(logScheduledDoses(date, [slotId], action));
    case 'takeAll':
      return dispatch(logScheduledDoses(date, slotIds));
    case 'logExtraDose':
      return (
        supplement &&
        dispatch(
          logExtraDose(supplement.id, {
            units: action.units,
            takenAt: { ...getState().clock, date },
          }),
        )
      );
    case 'editLog':
      return doseLog && dispatch(editDoseLog(doseLog, action));
    case 'deleteLog':
      return doseLog && dispatch(deleteDoseLog(doseLog));
    case 'refill':
      return supplement && dispatch(refillStock(supplement.id, action.units));
    case 'recount':
      return (
        supplement && dispatch(recountStock(supplement.id, action.stockUnits))
      );
    case 'addSupplement':
      return dispatch(
        addSupplement(
          createDraft(
            action.draftOptions,
            date,
            selectAllSupplements(getState()),
          ),
        ),
      );
    case 'editSupplement': {
      const draft = createDraft(
        action.draftOptions,
        date,
        selectAllSupplements(getState()),
        supplement,
      );
      return (
        supplement && dispatch(updateSupplement(supplement.id, draft, action))
      );
    }
    case 'setStatus':
      return (
        supplement &&
        dispatch(setSupplementStatus(supplement.id, action.status))
      );
    case 'pauseDates': {
      const range = getRangeStartingOn(date, action.dayCount);
      const change =
        supplement &&
        (await dispatch(pauseSupplements([supplement.id], range)));
      return change && action.isUndone && dispatch(undoPause(change));
    }
    case 'resumeDates':
      return (
        supplement &&
        dispatch(
          resumeDuringRange(
            [supplement.id],
            getRangeStartingOn(date, action.dayCount),
          ),
        )
      );
    case 'acceptTimingPlan':
      return dispatch(acceptTimingPlan(selectTimingPlan(getState())));
    case 'confirmClock':
      return selectIsClockBehind(getState()) && dispatch(confirmClockDate());
    case 'wait':
      services.clock.advanceMinutes(action.minuteCount);
      return services.appLifecycle.emitForegroundChange(true);
    case 'setTheme':
      return dispatch(profileChanged({ theme: action.theme }));
    case 'openMonth':
      return dispatch(loadHistoryMonths([getMonth(date)]));
    case 'answerReminder':
      return dispatch(
        handleNotificationEvent({
          action: action.action,
          subject: { kind: 'dose', plannedDate: date, doseSlotIds: slotIds },
        }),
      );
    case 'changeClock':
      services.clock.setTimeZone(action.timeZone);
      services.clock.advanceMinutes(action.hourCount * 60);
      return services.appLifecycle.emitForegroundChange(true);
    case 'exportBackup':
      return dispatch(exportBackup(null));
    case 'restoreBackup':
      return dispatch(restoreUserData(INITIAL_USER_DATA));
    case 'deleteAll':
      return dispatch(deleteAllData());
  }
}
