import { GERMAN_LOCALE } from '../../dev/fakes/locales';
import { stepTypedNumber } from './numberFields';

it.each([
  { text: '1,5', step: '1', expected: '2,5' },
  { text: '1½', step: '-1', expected: '0,5' },
  { text: '1', step: '-1', expected: null },
  { text: '', step: '1', expected: '1' },
])('steps "$text" by $step to $expected', ({ text, step, expected }) => {
  expect(stepTypedNumber(text, step, GERMAN_LOCALE)).toBe(expected);
});
