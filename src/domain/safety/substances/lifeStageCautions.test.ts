import cautionRows from '../../../data/lifeStageCautions.json';
import { listLifeStageCautions } from './lifeStageCautions';
import { getSubstanceName, listSubstanceIds } from './substances';

function listTexts(name, lifeStage = 'pregnant') {
  const substanceIds = listSubstanceIds(name, {
    nutrients: [],
    otherIngredients: [],
  });
  return listLifeStageCautions(substanceIds, lifeStage).map(({ text }) => text);
}

describe('listLifeStageCautions', () => {
  it('returns the text and source of a substance', () => {
    expect(listLifeStageCautions(['ashwagandha'], 'pregnant')).toEqual([
      {
        substanceId: 'ashwagandha',
        text: 'The NIH advises against ashwagandha during pregnancy.',
        isAdvisedAgainst: true,
        source:
          'NIH National Center for Complementary and Integrative Health, Ashwagandha fact sheet',
      },
    ]);
  });

  it('returns the text of the given life stage', () => {
    expect(listTexts('Feverfew', 'lactating')).toEqual([
      'The NIH says too little is known to tell whether feverfew is safe while breastfeeding.',
    ]);
  });

  it('returns nothing for a life stage without a sourced caution', () => {
    expect(listTexts('Ginger', 'pregnant')).toEqual([]);
  });

  it('does not apply the caution of Asian ginseng to American ginseng', () => {
    expect(listTexts('American ginseng')).toEqual([]);
  });

  it('omits the caffeine caution for decaffeinated green tea extract', () => {
    expect(listTexts('Decaffeinated green tea extract')).toEqual([
      expect.stringContaining('European Union'),
    ]);
  });
});

describe('lifeStageCautions.json', () => {
  const textRows = cautionRows.flatMap(({ substanceId, pregnant, lactating }) =>
    [pregnant, lactating].filter(Boolean).map(text => ({ substanceId, text })),
  );

  it('names the substance in every text', () => {
    expect(
      textRows.filter(
        ({ substanceId, text }) =>
          !text.includes(getSubstanceName(substanceId)),
      ),
    ).toEqual([]);
  });

  it('gives no instruction to stop or start a supplement', () => {
    expect(
      textRows.filter(({ text }) =>
        /\b(stop|start|avoid|do not|don’t|should|must)\b/i.test(text),
      ),
    ).toEqual([]);
  });
});
