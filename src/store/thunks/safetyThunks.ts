import { without } from 'es-toolkit/array';
import { shallowEqual } from 'react-redux';
import {
  acknowledgeFinding,
  closeObsoleteAcknowledgments,
} from '../../domain/safety/findings/acknowledgments';
import { listAddedFindings } from '../../domain/safety/findings/findingChanges';
import { upsertMedicine } from '../../domain/safety/medicines/medicineList';
import type {
  Acknowledgment,
  AcknowledgmentReason,
} from '../../types/acknowledgment.type';
import type { SafetyFinding } from '../../types/finding.type';
import type { Medicine } from '../../types/medicine.type';
import type { LimitExcess } from '../../types/nutrient.type';
import type { Profile } from '../../types/profile.type';
import type { AppThunk } from '../rootReducer';
import {
  requireProfile,
  selectIsClockBehind,
  selectToday,
} from '../selectors/baseSelectors';
import {
  selectAcknowledgments,
  selectMedicines,
} from '../selectors/profileSelectors';
import {
  selectPlanFindings,
  selectSafetyFindings,
} from '../selectors/safetySelectors';
import { profileChanged } from '../slices/profileSlice';

/** The earlier values of the fields that a thunk changed. `profileChanged` with them undoes it. */
type UndoChanges = Partial<Profile>;

export const acknowledgeFindings =
  (
    findings: readonly SafetyFinding[],
    reason: AcknowledgmentReason,
  ): AppThunk<UndoChanges> =>
  (dispatch, getState) => {
    const today = selectToday(getState());
    const previous = selectAcknowledgments(getState());
    const acknowledgments = findings.reduce(
      (list, finding) => acknowledgeFinding(list, finding, reason, today),
      previous,
    );
    dispatch(profileChanged({ acknowledgments }));
    return { acknowledgments: previous };
  };

export const withdrawAcknowledgment =
  (acknowledgment: Acknowledgment): AppThunk<void> =>
  (dispatch, getState) => {
    dispatch(
      profileChanged({
        acknowledgments: without(
          selectAcknowledgments(getState()),
          acknowledgment,
        ),
      }),
    );
  };

/** Runs after each change of the plan. With the clock behind, the plan seems empty, so nothing is closed. */
export const reconcileAcknowledgments =
  (): AppThunk<void> => (dispatch, getState) => {
    const state = getState();
    const previous = selectAcknowledgments(state);
    if (
      previous.every(({ isClosed }) => isClosed) ||
      selectIsClockBehind(state)
    ) {
      return;
    }
    const acknowledgments = closeObsoleteAcknowledgments(
      previous,
      selectSafetyFindings(state),
      selectToday(state),
    );
    if (!shallowEqual(acknowledgments, previous)) {
      dispatch(profileChanged({ acknowledgments }));
    }
  };

export const saveMedicine =
  (medicine: Medicine): AppThunk<void> =>
  (dispatch, getState) => {
    dispatch(
      profileChanged({
        medicines: upsertMedicine(selectMedicines(getState()), medicine),
      }),
    );
  };

export const removeMedicine =
  (medicineId: string): AppThunk<UndoChanges> =>
  (dispatch, getState) => {
    const { medicines, acknowledgments } = requireProfile(getState());
    dispatch(
      profileChanged({
        medicines: medicines.filter(({ id }) => id !== medicineId),
      }),
    );
    return { medicines, acknowledgments };
  };

/** Returns the excesses that the change adds. */
export const setEuropeanLimits =
  (europeanLimitsOn: boolean): AppThunk<LimitExcess[]> =>
  (dispatch, getState) => {
    const previousFindings = selectPlanFindings(getState());
    dispatch(profileChanged({ europeanLimitsOn }));
    return listAddedFindings(
      previousFindings,
      selectPlanFindings(getState()),
    ).flatMap(finding => (finding.kind === 'excess' ? finding.excess : []));
  };
