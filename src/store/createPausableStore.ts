import type { AppStore } from './createAppStore';
import type { RootState } from './rootReducer';

export interface PausableStore extends AppStore {
  setPaused: (isPaused: boolean) => void;
}

/** A view of `store`. While it is paused, its state is constant and its subscribers are not called. */
export function createPausableStore(store: AppStore): PausableStore {
  const listeners = new Set<() => void>();
  let pausedState: RootState | null = null;
  return {
    ...store,
    getState: () => pausedState ?? store.getState(),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => {
        if (pausedState === null) {
          listener();
        }
      });
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(isPaused) {
      pausedState = isPaused ? store.getState() : null;
      if (!isPaused) {
        listeners.forEach(listener => listener());
      }
    },
  };
}
