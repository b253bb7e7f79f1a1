import explanationRows from '../../data/limitExplanations.json';
import { getLimitExplanation } from './limitExplanations';
import { getNutrient } from './nutrients';

describe('getLimitExplanation', () => {
  it('returns the text and its source', () => {
    expect(getLimitExplanation('zinc')).toEqual({
      text: expect.stringContaining('lower the copper your body absorbs'),
      source: 'NIH Office of Dietary Supplements, Zinc fact sheet',
    });
  });

  it('returns null for a nutrient without a UL', () => {
    expect(getLimitExplanation('vitamin-b12')).toBeNull();
  });

  it('returns null for a UL without a sourced explanation', () => {
    expect(getLimitExplanation('nickel')).toBeNull();
  });
});

describe('limitExplanations.json', () => {
  it('has at most one row per nutrient', () => {
    const nutrientIds = explanationRows.map(row => row.nutrientId);

    expect(nutrientIds).toEqual([...new Set(nutrientIds)]);
  });

  it.each(explanationRows)('cites the fact sheet of $nutrientId', row => {
    const { name } = getNutrient(row.nutrientId);

    expect(row.source).toBe(
      `NIH Office of Dietary Supplements, ${name} fact sheet`,
    );
  });

  it('has one or two sentences per text', () => {
    const invalidRows = explanationRows.filter(
      ({ text }) => !/^([^.]+\.){1,2}$/.test(text),
    );

    expect(invalidRows).toEqual([]);
  });
});
