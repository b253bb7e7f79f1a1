import type { z } from 'zod';

/**
 * Runs a cross-field check even when other fields are invalid, so that all errors
 * show at once. The check must read only fields that are unchanged by a failure.
 */
export const DESPITE_OTHER_ERRORS = { when: (): boolean => true };

/** A refinement that reports `message` at each row whose time an earlier row has. */
export function rejectDuplicateTimes(
  message: string,
): (rows: { time: string }[], context: z.RefinementCtx) => void {
  return (rows, context) =>
    rows.forEach(({ time }, index) => {
      if (rows.findIndex(row => row.time === time) < index) {
        context.addIssue({ code: 'custom', path: [index, 'time'], message });
      }
    });
}
