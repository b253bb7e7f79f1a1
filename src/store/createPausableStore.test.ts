import { configureStore } from '@reduxjs/toolkit';
import { createPausableStore } from './createPausableStore';

function createPausedCounter() {
  const store = createPausableStore(
    configureStore({
      reducer: (count = 0, { type }) =>
        type === 'increment' ? count + 1 : count,
    }),
  );
  const listener = jest.fn();
  store.subscribe(listener);
  store.setPaused(true);
  store.dispatch({ type: 'increment' });
  store.dispatch({ type: 'increment' });
  return { store, listener };
}

it('hides changes while it is paused', () => {
  const { store, listener } = createPausedCounter();

  expect(store.getState()).toBe(0);
  expect(listener).not.toHaveBeenCalled();
});

it('reports all hidden changes in one call when it resumes', () => {
  const { store, listener } = createPausedCounter();

  store.setPaused(false);

  expect(store.getState()).toBe(2);
  expect(listener).toHaveBeenCalledTimes(1);
});
