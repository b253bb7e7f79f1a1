import { configureStore, type Middleware, type Store } from '@reduxjs/toolkit';
import { createSerialQueue } from '../helpers/async.helper';
import { ErrorLog } from '../helpers/errorLog.helper';
import { Repository } from '../storage/repository';
import type { DeviceServices } from '../types/services.type';
import {
  rootReducer,
  type AppDispatch,
  type RootState,
  type ThunkDependencies,
} from './rootReducer';
import { syncMiddleware } from './syncMiddleware';
import { readClock } from './thunks/clockThunks';
import { handleForegroundChange } from './thunks/lifecycleThunks';
import { handleNotificationEvent } from './thunks/notificationEventThunks';
import { loadData } from './thunks/persistenceThunks';
import { applyUnlockState } from './thunks/purchaseThunks';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

/** Records the error of every rejected thunk, whether or not its caller handles it. */
function createErrorRecorder(errorLog: ErrorLog): Middleware {
  return () => next => action => {
    const result = next(action);
    if (result instanceof Promise) {
      result.catch(errorLog.recordError);
    }
    return result;
  };
}

/**
 * Creates the store, connects it to the device's events and starts loading.
 * It needs no mounted component, so a headless notification action can use it.
 */
export function createAppStore(services: DeviceServices): AppStore {
  const errorLog = new ErrorLog(services.clock);
  const dependencies: ThunkDependencies = {
    ...services,
    errorLog,
    repository: new Repository(services.keyValueStorage, errorLog),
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
      })
        .prepend(createErrorRecorder(errorLog))
        .concat(syncMiddleware),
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
