import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle.service';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports the state %s as foreground: %s', (appState, expected) => {
  const listener = jest.fn();
  appLifecycle.addForegroundListener(listener);
  const [, emitChange] = addEventListener.mock.lastCall!;

  emitChange(appState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('removes the subscription when unsubscribed', () => {
  const unsubscribe = appLifecycle.addForegroundListener(jest.fn());
  const subscription = addEventListener.mock.results[0]!.value;

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
