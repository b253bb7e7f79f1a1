import { useDeferredValue } from 'react';

/** False in the render that mounts the component, and true from the deferred render after it. */
export function useIsAfterFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
