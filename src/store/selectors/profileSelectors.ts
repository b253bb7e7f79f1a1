import { pick } from 'es-toolkit/object/pick';
import { shallowEqual } from 'react-redux';
import { needsPregnancyConfirmation } from '../../domain/nutrients/lifeStages';
import { createSafetyContext } from '../../domain/safety/findings/safetyFindings';
import {
  createReferenceLookup,
  type ReferenceSettings,
} from '../../domain/safety/medicines/personalReferences';
import type { Acknowledgment } from '../../types/acknowledgment.type';
import type { SafetyContext } from '../../types/finding.type';
import type { Medicine } from '../../types/medicine.type';
import type {
  NutrientReference,
  ReferenceLookup,
} from '../../types/nutrient.type';
import type { RootState } from '../rootReducer';
import { createAppSelector, selectProfile, selectToday } from './baseSelectors';

const NO_MEDICINES: Medicine[] = [];
const NO_ACKNOWLEDGMENTS: Acknowledgment[] = [];
const EMPTY_CONTEXT: SafetyContext = {
  lifeStage: 'none',
  lifeStageStartDate: null,
  medicines: NO_MEDICINES,
  references: [],
};

export const selectMedicines = (state: RootState): Medicine[] =>
  state.profile?.medicines ?? NO_MEDICINES;

export const selectAcknowledgments = (state: RootState): Acknowledgment[] =>
  state.profile?.acknowledgments ?? NO_ACKNOWLEDGMENTS;

/** Keeps its identity when another field of the profile changes. */
const selectReferenceSettings = createAppSelector(
  [selectProfile],
  (profile): ReferenceSettings | null =>
    profile &&
    pick(profile, [
      'birthDate',
      'sex',
      'lifeStage',
      'lifeStageStartDate',
      'earlierLifeStages',
      'europeanLimitsOn',
      'medicines',
    ]),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectSafetyContext = createAppSelector(
  [selectReferenceSettings, selectToday],
  (settings, today) =>
    settings ? createSafetyContext(settings, today) : EMPTY_CONTEXT,
);

/** Today's targets and limits. */
export const selectNutrientReferences = (
  state: RootState,
): readonly NutrientReference[] => selectSafetyContext(state).references;

export const selectReferenceLookup = createAppSelector(
  [selectReferenceSettings],
  (settings): ReferenceLookup =>
    settings ? createReferenceLookup(settings) : () => [],
);

export const selectNeedsPregnancyConfirmation = (state: RootState): boolean =>
  state.profile !== null &&
  needsPregnancyConfirmation(state.profile, selectToday(state));
