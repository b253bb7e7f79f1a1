import {
  createContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  createSelectorHook,
  Provider,
  type ReactReduxContextValue,
} from 'react-redux';
import { useAppStore } from '../../hooks/app/useAppStore';
import type { AppStore } from '../../store/createAppStore';
import type { RootState } from '../../store/rootReducer';

const UrgentStoreContext = createContext<ReactReduxContextValue | null>(null);

/** Inside a `DeferredStoreProvider`, selects a value that must change in the first frame after a tap. */
export const useUrgentSelector =
  createSelectorHook(UrgentStoreContext).withTypes<RootState>();

/**
 * Notifies each `useAppSelector` in `children` after React has committed the
 * urgent updates. `getState` always returns the current state.
 */
export function DeferredStoreProvider({
  children,
}: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const [listeners] = useState(() => new Set<() => void>());
  const deferredStore = useMemo(
    (): AppStore => ({
      ...store,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    }),
    [store, listeners],
  );
  const deferredState = useDeferredValue(
    useSyncExternalStore(store.subscribe, store.getState),
  );
  useEffect(
    () => listeners.forEach(listener => listener()),
    [listeners, deferredState],
  );
  return (
    <Provider store={store} context={UrgentStoreContext}>
      <Provider store={deferredStore}>{children}</Provider>
    </Provider>
  );
}
