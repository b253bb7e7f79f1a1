import fc from 'fast-check';
import { restoreUserData } from '../../src/store/thunks/persistenceThunks';
import { readUserData } from '../../src/store/thunks/snapshotThunks';
import { createTestStore, exportAndReadBackup } from '../createTestStore';
import { editSessionsArbitrary, runEditSessions } from './editSessions';
import { MODEL_PARAMETERS } from './modelApp';

jest.useFakeTimers();

it('restores on a new phone exactly the data that was backed up', () =>
  fc.assert(
    fc.asyncProperty(editSessionsArbitrary, async sessions => {
      const sourceApp = await runEditSessions(sessions);
      const userData = await sourceApp.store.dispatch(readUserData());
      const { store } = await createTestStore({ isFirstLaunch: true });

      await store.dispatch(
        restoreUserData(await exportAndReadBackup(sourceApp)),
      );

      expect(await store.dispatch(readUserData())).toEqual(userData);
      expect(store.getState().adherenceIndex).toEqual(
        sourceApp.store.getState().adherenceIndex,
      );
    }),
    MODEL_PARAMETERS,
  ));
