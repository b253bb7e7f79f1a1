import { useIsAfterFirstFrame } from './useIsAfterFirstFrame';

/** The first `initialRowCount` of `rows` in the render that mounts the component, and all of them afterwards. */
export function useDeferredRows<Row>(
  rows: readonly Row[],
  initialRowCount: number,
): readonly Row[] {
  return useIsAfterFirstFrame() ? rows : rows.slice(0, initialRowCount);
}
