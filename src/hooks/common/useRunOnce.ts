import { useRef } from 'react';

/**
 * Guards a submission against a double tap, which can arrive before the render
 * that closes the form. Later calls do nothing, unless `action` rejects.
 */
export function useRunOnce<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): (...actionArguments: Arguments) => Promise<void> {
  const hasRun = useRef(false);
  return async (...actionArguments) => {
    if (hasRun.current) {
      return;
    }
    hasRun.current = true;
    try {
      await action(...actionArguments);
    } catch (error) {
      hasRun.current = false;
      throw error;
    }
  };
}
