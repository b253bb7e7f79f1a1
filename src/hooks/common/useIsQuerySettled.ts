import { useDebounce } from 'use-debounce';

const SETTLE_DELAY_MS = 200;

/** True after a pause in typing, when spelling correction delays no keystroke. */
export function useIsQuerySettled(query: string): boolean {
  const [debouncedQuery] = useDebounce(query, SETTLE_DELAY_MS);
  return debouncedQuery === query;
}
