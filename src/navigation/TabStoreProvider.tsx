import { useNavigationState } from '@react-navigation/native';
import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../hooks/app/useAppStore';
import { createPausableStore } from '../store/createPausableStore';

/** A hidden tab stays mounted, with its scroll position, but runs no selector and does not render. */
export function TabStoreProvider({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const appStore = useAppStore();
  const [store] = useState(() => createPausableStore(appStore));
  // Not `useIsFocused`: a tab is visible below a sheet and during a back gesture.
  const isHidden = useNavigationState(
    ({ routes, index }) => routes[index]?.key !== routeKey,
  );
  useLayoutEffect(() => store.setPaused(isHidden), [store, isHidden]);
  return <Provider store={store}>{children}</Provider>;
}
