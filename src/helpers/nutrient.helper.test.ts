import { US_LOCALE } from '../../dev/fakes/locales';
import { buildProfile } from '../../test/builders/userDataBuilders';
import { getNutrient } from '../domain/nutrients/nutrients';
import { listNutrientReferences } from '../domain/nutrients/referenceValues';
import {
  formatLimit,
  formatNameInSentence,
  formatTarget,
} from './nutrient.helper';

describe('for a woman of 30', () => {
  const references = listNutrientReferences(buildProfile(), '2027-01-11');
  const getReference = id =>
    references.find(({ nutrient }) => nutrient.id === id);

  it.each([
    ['folate', 'RDA 400 mcg DFE'],
    ['biotin', 'AI 30 mcg'],
    ['boron', 'No target set'],
  ])('formatTarget shows %s as "%s"', (nutrientId, expected) => {
    expect(formatTarget(getReference(nutrientId), US_LOCALE)).toBe(expected);
  });

  it.each([
    ['folate', 'Upper limit 1,000 mcg'],
    ['caffeine', 'EFSA guidance 400 mg'],
    ['biotin', 'No limit set'],
  ])('formatLimit shows %s as "%s"', (nutrientId, expected) => {
    expect(formatLimit(getReference(nutrientId), US_LOCALE)).toBe(expected);
  });
});

describe('formatNameInSentence', () => {
  it.each([
    ['vitamin-d', 'vitamin D'],
    ['epa', 'EPA'],
    ['l-theanine', 'L-theanine'],
  ])('shows %s as "%s"', (nutrientId, expected) => {
    expect(formatNameInSentence(getNutrient(nutrientId))).toBe(expected);
  });
});
