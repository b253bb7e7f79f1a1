import { configureStore, type Store } from '@reduxjs/toolkit';
import { createSerialQueue } from '../helpers/async.helper';
import { Repository } from '../storage/repository';
import type { DeviceServices } from '../types/services.type';
import { createListeners } from './listeners';
import {
  rootReducer,
  type AppDispatch,
  type RootState,
  type ThunkDependencies,
} from './rootReducer';
import { readClock } from './thunks/clockThunks';
import { handleForegroundChange } from './thunks/lifecycleThunks';
import { handleNotificationEvent } from './thunks/notificationEventThunks';
import { loadData } from './thunks/persistenceThunks';
import { applyUnlockState } from './thunks/purchaseThunks';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

/**
 * Creates the store, connects it to the device's events and starts loading.
 * It needs no mounted component, so a headless notification action can use it.
 */
export function createAppStore(services: DeviceServices): AppStore {
  const dependencies: ThunkDependencies = {
    ...services,
    repository: new Repository(services.keyValueStorage),
    enqueueDataTask: createSerialQueue(),
    enqueueNotificationTask: createSerialQueue(),
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { clock: readClock(services.clock).now },
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse all loaded history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createListeners()),
  });
  const { dispatch } = store;

  void dispatch(loadData());
  services.notifications.setEventHandler(event =>
    dispatch(handleNotificationEvent(event)),
  );
  services.purchase.addUnlockListener(unlockState =>
    dispatch(applyUnlockState(unlockState)),
  );
  services.appLifecycle.addForegroundListener(isForeground =>
    dispatch(handleForegroundChange(isForeground)),
  );
  return store;
}
