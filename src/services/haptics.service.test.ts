import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics.service';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['success', 'notificationSuccess'],
  ['selection', 'selection'],
] as const)('plays %s feedback as %s', (kind, expectedType) => {
  haptics.triggerFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
