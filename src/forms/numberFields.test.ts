import { GERMAN_LOCALE } from '../../dev/fakes/locales';
import { stepTypedNumber } from './numberFields';

it.each([
  { text: '1,5', direction: 'increase', unitLabel: undefined, expected: '2,5' },
  { text: '1½', direction: 'decrease', unitLabel: undefined, expected: '0,5' },
  { text: '1', direction: 'decrease', unitLabel: undefined, expected: null },
  { text: '', direction: 'increase', unitLabel: 'tablet', expected: '1' },
  { text: '1', direction: 'decrease', unitLabel: 'tablet', expected: '0,5' },
  { text: '0,5', direction: 'decrease', unitLabel: 'tablet', expected: null },
  { text: '1', direction: 'increase', unitLabel: 'tablet', expected: '1,5' },
  { text: '3', direction: 'increase', unitLabel: 'tablet', expected: '4' },
  { text: '3', direction: 'decrease', unitLabel: 'tablet', expected: '2,5' },
  { text: '0,5', direction: 'increase', unitLabel: 'capsule', expected: '1' },
  { text: '1', direction: 'increase', unitLabel: 'capsule', expected: '2' },
])(
  'gives $expected for the $direction of "$text" with unitLabel $unitLabel',
  ({ text, direction, unitLabel, expected }) => {
    expect(stepTypedNumber(text, direction, GERMAN_LOCALE, unitLabel)).toBe(
      expected,
    );
  },
);
