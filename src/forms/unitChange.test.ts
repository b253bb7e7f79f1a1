import { US_LOCALE } from '../../dev/fakes/locales';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../../test/builders/supplementBuilders';
import { buildLoadingCreatine } from '../../test/planningBuilders';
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
  pack: { units: '100', price: null },
  nutrients: [buildNutrientAmount('creatine', '5', 'g')],
});
const savedValues = getSupplementValues(creatine, creatine, context);

it('blanks every unedited saved quantity on a change from scoops to grams', () => {
  expect(getQuantitiesInUnit(savedValues, 'g', savedValues)).toEqual({
    servingSize: '',
    stockUnits: '',
    packUnits: '',
    doseUnits: [''],
  });
});

it('blanks only the saved count on a change from scoops to packets', () => {
  expect(getQuantitiesInUnit(savedValues, 'packet', savedValues)).toEqual({
    servingSize: '1',
    stockUnits: '',
    packUnits: '',
    doseUnits: ['2'],
  });
});

it('blanks the saved dose on a change from scoops through packets to grams', () => {
  const values = {
    ...savedValues,
    content: { ...savedValues.content, servingUnitLabel: 'packet' },
  };

  expect(getQuantitiesInUnit(values, 'g', savedValues).doseUnits).toEqual(['']);
});

const buildGramValues = (servingSize, stockUnits) => ({
  ...savedValues,
  stockUnits,
  content: { ...savedValues.content, servingUnitLabel: 'g', servingSize },
});

it('keeps a typed count on a change from scoops to grams', () => {
  const values = { ...savedValues, stockUnits: '300' };

  expect(getQuantitiesInUnit(values, 'g', savedValues).stockUnits).toBe('300');
});

it('restores blank quantities on a return from grams to scoops', () => {
  expect(
    getQuantitiesInUnit(buildGramValues('', ''), 'scoop', savedValues),
  ).toEqual({
    servingSize: '1',
    stockUnits: '60',
    packUnits: '100',
    doseUnits: ['2'],
  });
});

it.each(['scoop', 'teaspoon'])(
  'keeps typed quantities on a change from g to %s',
  unit => {
    expect(
      getQuantitiesInUnit(buildGramValues('5', '300'), unit, savedValues),
    ).toEqual({
      servingSize: '5',
      stockUnits: '300',
      packUnits: '100',
      doseUnits: ['2'],
    });
  },
);

it('keeps the quantities of a new supplement', () => {
  expect(
    getQuantitiesInUnit(
      getCustomValues({ name: 'Drops' }, context),
      'mL',
      null,
    ),
  ).toEqual({
    servingSize: '1',
    stockUnits: '',
    packUnits: '',
    doseUnits: ['1'],
  });
});

it('blanks the saved doses of every phase on a change from scoops to grams', () => {
  const phased = buildLoadingCreatine();
  const values = getSupplementValues(phased, phased, context);

  expect(getQuantitiesInUnit(values, 'g', values).doseUnits).toEqual([
    '',
    '',
    '',
    '',
    '',
  ]);
});
