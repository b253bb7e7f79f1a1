import { createAction } from '@reduxjs/toolkit';
import type { Ledger } from '../types/history.type';
import type { PersistedState } from '../types/persistedState.type';
import type {
  ClockReading,
  LocalDate,
  LocalMonth,
} from '../types/primitive.type';
import type { Supplement } from '../types/supplement.type';

// Actions that more than one slice handles.

export const stateHydrated = createAction<PersistedState>('stateHydrated');

export const ledgerChanged = createAction<Ledger & { reading: ClockReading }>(
  'ledgerChanged',
);

export const supplementsChanged = createAction<{
  supplements: Supplement[];
  /** The first date whose due slots may differ. Every intact stored month from it on must be loaded. */
  startDate: LocalDate;
  reading: ClockReading;
}>('supplementsChanged');

export const damagedMonthReplaced = createAction<LocalMonth>(
  'damagedMonthReplaced',
);
