import { createAction } from '@reduxjs/toolkit';
import type { DayState } from '../domain/doses/dayChanges';
import type { PersistedState } from '../types/persistedState.type';
import type { Supplement } from '../types/supplement.type';

// Actions that more than one slice handles.

export const stateHydrated = createAction<PersistedState>('stateHydrated');

export const dayChanged = createAction<DayState>('dayChanged');

export const supplementSaved = createAction<{
  supplement: Supplement;
  lowStockDays: number;
}>('supplementSaved');
