import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { Timestamp } from '../../types/primitive.type';
import type { Snooze } from '../../types/reminder.type';
import { stateHydrated } from '../actions';

function isSameReminder(left: Snooze, right: Snooze): boolean {
  return (
    left.plannedDate === right.plannedDate &&
    left.doseSlotIds.some(id => right.doseSlotIds.includes(id))
  );
}

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: EMPTY_STATE.reminders,
  reducers: {
    /** Replaces an earlier snooze of the same reminder, and drops those that have fired. */
    reminderSnoozed(
      state,
      { payload }: PayloadAction<{ snooze: Snooze; timestamp: Timestamp }>,
    ) {
      const otherSnoozes = state.snoozes.filter(
        snooze =>
          snooze.triggerAt > payload.timestamp &&
          !isSameReminder(snooze, payload.snooze),
      );
      state.snoozes = [...otherSnoozes, payload.snooze];
    },
    lowStockAlerted(state, { payload: supplementId }: PayloadAction<string>) {
      state.alertedSupplementIds.push(supplementId);
    },
    lowStockAlertReset(
      state,
      { payload: supplementId }: PayloadAction<string>,
    ) {
      state.alertedSupplementIds = state.alertedSupplementIds.filter(
        id => id !== supplementId,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(stateHydrated, (_state, { payload }) => payload.reminders),
});

export const { reminderSnoozed, lowStockAlerted, lowStockAlertReset } =
  remindersSlice.actions;
