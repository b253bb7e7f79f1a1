import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isTriggerExpired } from '../../domain/doses/reminderPlan';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { Timestamp } from '../../types/primitive.type';
import type { NotificationProblem, Snooze } from '../../types/reminder.type';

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
    /** Replaces an earlier snooze of the same reminder, and drops expired ones. */
    reminderSnoozed(
      state,
      { payload }: PayloadAction<{ snooze: Snooze; timestamp: Timestamp }>,
    ) {
      const otherSnoozes = state.snoozes.filter(
        snooze =>
          !isTriggerExpired(snooze.triggerAt, payload.timestamp) &&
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
    reminderProblemDismissed(
      state,
      { payload }: PayloadAction<NotificationProblem>,
    ) {
      state.dismissedProblem = payload;
    },
    reminderProblemResolved(state) {
      state.dismissedProblem = null;
    },
  },
});

export const {
  reminderSnoozed,
  lowStockAlerted,
  lowStockAlertReset,
  reminderProblemDismissed,
  reminderProblemResolved,
} = remindersSlice.actions;
