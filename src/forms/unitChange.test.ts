import { US_LOCALE } from '../../dev/fakes/locales';
import { buildNutrientAmount, buildSupplement } from '../../test/builders';
import { getCustomValues, getSupplementValues } from './editorValues';
import { getQuantitiesInUnit } from './unitChange';

const context = {
  today: '2027-01-11',
  locale: US_LOCALE,
  defaultTint: 'green',
} as const;
const creatine = buildSupplement({
  servingUnitLabel: 'scoop',
  servingSize: '1',
  doseUnits: '2',
  stockUnits: '60',
  nutrients: [buildNutrientAmount('creatine', '5', 'g')],
});
const savedValues = getSupplementValues(creatine, creatine, context);

it('blanks every quantity on a change from scoops to grams', () => {
  expect(getQuantitiesInUnit(savedValues, 'g', savedValues)).toEqual({
    servingSize: '',
    stockUnits: '',
    doseUnits: [''],
  });
});

it('blanks only the saved count on a change from scoops to packets', () => {
  expect(getQuantitiesInUnit(savedValues, 'packet', savedValues)).toEqual({
    servingSize: '1',
    stockUnits: '',
    doseUnits: ['2'],
  });
});

it('restores the saved quantities on a return from grams to scoops', () => {
  const content = {
    ...savedValues.content,
    servingUnitLabel: 'g',
    servingSize: '5',
  };
  const gramValues = { ...savedValues, stockUnits: '300', content };

  expect(getQuantitiesInUnit(gramValues, 'scoop', savedValues)).toEqual({
    servingSize: '1',
    stockUnits: '60',
    doseUnits: ['2'],
  });
});

it('keeps the defaults of a new supplement without label amounts', () => {
  expect(
    getQuantitiesInUnit(getCustomValues('Drops', context), 'mL', null),
  ).toEqual({ servingSize: '1', stockUnits: '', doseUnits: ['1'] });
});
