import fc from 'fast-check';
import { flushPendingWork } from '../createTestStore';
import { launchInitialApp, relaunchApp, type ModelApp } from './modelApp';
import { performAction } from './performAction';
import { editActionArbitrary, type UserAction } from './userActions';

/** One list of actions per launch. */
export const editSessionsArbitrary = fc.array(
  fc.array(editActionArbitrary, { maxLength: 15, size: 'max' }),
  { minLength: 1, maxLength: 3 },
);

/** Runs the actions one at a time, without faults. Resolves to the last running app. */
export async function runEditSessions(
  sessions: UserAction[][],
  afterAction?: (app: ModelApp) => Promise<void>,
) {
  let app = await launchInitialApp();
  for (const actions of sessions) {
    app = await relaunchApp(app);
    for (const action of actions) {
      await performAction(app, action);
      await afterAction?.(app);
    }
    await flushPendingWork();
  }
  return app;
}
