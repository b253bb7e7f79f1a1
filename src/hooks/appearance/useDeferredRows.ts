import { useDeferredValue } from 'react';

/** The first `initialRowCount` of `rows` in the render that mounts the component, and all of them afterwards. */
export function useDeferredRows<Row>(
  rows: readonly Row[],
  initialRowCount: number,
): Row[] {
  return rows.slice(0, useDeferredValue(Infinity, initialRowCount));
}
