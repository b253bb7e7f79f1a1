import { buildNutrientAmount } from '../../../test/builders/supplementBuilders';
import { getServingIntake, isValidNutrientAmount } from './nutrientIntake';

it.each([
  {
    amount: '15.8',
    unit: 'mg',
    intakeTowardTarget: '15.8',
    intakeTowardUpperLimit: '31.6',
  },
  {
    amount: '100',
    unit: 'IU',
    intakeTowardTarget: '45',
    intakeTowardUpperLimit: '90',
  },
])(
  'counts $amount $unit of vitamin E without a form as synthetic',
  ({ amount, unit, ...expectedIntake }) => {
    const row = buildNutrientAmount('vitamin-e', amount, unit, { eForm: null });

    expect(getServingIntake(row)).toMatchObject(expectedIntake);
  },
);

it.each([
  { nutrientId: 'vitamin-e', eForm: null, expected: true },
  { nutrientId: 'vitamin-e', eForm: 'natural', expected: true },
  { nutrientId: 'zinc', eForm: 'natural', expected: false },
])(
  'validates $nutrientId with eForm $eForm as $expected',
  ({ nutrientId, eForm, expected }) => {
    const row = buildNutrientAmount(nutrientId, '15', 'mg', { eForm });

    expect(isValidNutrientAmount(row)).toBe(expected);
  },
);
