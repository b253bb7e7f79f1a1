import { extractServing } from './serving';

describe('extractServing', () => {
  it.each([
    ['Serving Size: 2 Veg Capsules', '2', 'capsule'],
    ['SERVING SIZE\nThree Caplets', '3', 'tablet'],
    ['Serving size 2 Softgel Capsule(s)', '2', 'softgel'],
    ['Serving size 1½ level tsp. (6 g)', '1.5', 'teaspoon'],
    ['Serving size 1/2 scoop', '0.5', 'scoop'],
    ['Serving size 7.5 g (1 scoop)', '1', 'scoop'],
    ['Serving size 5 g', '5', 'g'],
    ['Serving size about 1 fl oz (30 ml)', '30', 'mL'],
    ['Amount per 2 Gummies', '2', 'gummy'],
    ['Each Tablet Contains', '1', 'tablet'],
  ])('reads "%s"', (text, servingSize, servingUnitLabel) => {
    expect(extractServing(text).serving).toMatchObject({
      servingSize,
      servingUnitLabel,
    });
  });

  it.each([
    'Servings Per Container: About 45',
    'Serving per bottle\n45',
    '45 servings per container',
  ])('reads the serving count of "%s"', text => {
    expect(extractServing(text).serving.servingsPerContainer).toBe('45');
  });

  it.each([
    'Serving size 1-2 capsules',
    'Serving size 0 tablets',
    'Serving size 1 gummy (ages 2-3); 2 gummies (ages 4+)',
  ])('reports "%s" and gives no size', text => {
    expect(extractServing(text)).toMatchObject({
      serving: { servingSize: null },
      unparsedLines: [text],
    });
  });

  it('gives no size when the amounts are per unit and the serving is larger', () => {
    expect(
      extractServing('Serving size 2 capsules\nAmount per capsule'),
    ).toMatchObject({
      serving: { servingSize: null },
      unparsedLines: ['Serving size 2 capsules', 'Amount per capsule'],
    });
  });

  it('keeps the count of an unknown unit and reports the line', () => {
    expect(extractServing('Serving size 3 pearls (2 g)')).toMatchObject({
      serving: { servingSize: '3', servingUnitLabel: null },
      unparsedLines: ['Serving size 3 pearls (2 g)'],
    });
  });

  it('leaves a row on the same line in remainingText', () => {
    const { remainingText } = extractServing(
      'Serving size 1 scoop Protein 20 g',
    );

    expect(remainingText.trim()).toBe('Protein 20 g');
  });
});
