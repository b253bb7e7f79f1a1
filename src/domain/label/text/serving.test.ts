import { parseLabelText } from '../labelParser';

describe('the serving', () => {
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
    ['Two capsules provide:', '2', 'capsule'],
    ['Serving size ⅓ scoop', '0.333333333333', 'scoop'],
    ['pro Tagesdosis (2 Kapseln)', '2', 'capsule'],
    ['Portionsgröße: 1 Messlöffel', '1', 'scoop'],
    ['Pour 3 gélules', '3', 'capsule'],
    ['Cada comprimido contiene', '1', 'tablet'],
  ])('reads "%s"', (text, servingSize, servingUnitLabel) => {
    expect(parseLabelText(text)).toMatchObject({
      servingSize,
      servingUnitLabel,
    });
  });

  it.each([
    'Servings Per Container: About 45',
    'Serving per bottle\n45',
    '45 servings per container',
  ])('reads the serving count of "%s"', text => {
    expect(parseLabelText(text).servingsPerContainer).toBe('45');
  });

  it.each([
    'Serving size 1-2 gummies',
    'Serving size 1 gummy (ages 2-3); 2 gummies (ages 4+)',
  ])('asks which size of "%s" the amounts describe', text => {
    expect(parseLabelText(text)).toMatchObject({
      servingSize: null,
      questions: [
        {
          kind: 'servingBasis',
          answers: [
            { servingSize: '1', servingUnitLabel: 'gummy' },
            { servingSize: '2', servingUnitLabel: 'gummy' },
          ],
        },
      ],
    });
  });

  it('reports a size of 0', () => {
    expect(parseLabelText('Serving size 0 tablets')).toMatchObject({
      servingSize: null,
      unparsedLines: ['Serving size 0 tablets'],
    });
  });

  it('keeps the count of an unknown unit and reports the line', () => {
    expect(parseLabelText('Serving size 3 pearls (2 g)')).toMatchObject({
      servingSize: '3',
      servingUnitLabel: null,
      unparsedLines: ['Serving size 3 pearls (2 g)'],
    });
  });

  it.each([
    'Serving size 1 capsule Zinc 15 mg',
    'Each vegetable capsule contains: Zinc 15 mg',
  ])('reads the row on the same line in "%s"', text => {
    expect(parseLabelText(text)).toMatchObject({
      servingSize: '1',
      nutrients: [{ nutrientId: 'zinc', amount: '15' }],
      otherIngredients: [],
    });
  });
});

describe('amounts on another basis than the serving', () => {
  it.each([
    ['Serving size 3 capsules\nMagnesium 100 mg per capsule', '3', '300'],
    ['Serving size 3 capsules\nMagnesium 100 mg (per capsule)', '3', '300'],
    [
      'Serving size 2 capsules\nAmount per capsule\nMagnesium 100 mg 24%',
      '2',
      '200',
    ],
    ['Serving size 1 tablet\nPer 3 tablets\nMagnesium 300 mg', '1', '100'],
    ['Serving size 5 g\nPer 100 g\nMagnesium 4,000 mg', '5', '200'],
    ['Serving size 1 scoop (5 g)\nPer 100 g\nMagnesium 4,000 mg', '1', '200'],
    ['Per 100 g\nMagnesium 4,000 mg\nServing size: 5 g', '5', '200'],
  ])('converts "%s" to the serving', (text, servingSize, amount) => {
    expect(parseLabelText(text)).toMatchObject({
      servingSize,
      nutrients: [{ amount }],
      questions: [],
    });
  });

  it('converts other ingredients too', () => {
    expect(
      parseLabelText('Serving size 2 capsules\nPer capsule\nGinger 250 mg')
        .otherIngredients,
    ).toMatchObject([{ amount: '500' }]);
  });

  it('takes the basis as the serving when their units differ', () => {
    expect(
      parseLabelText('Serving size 1 scoop\nPer 100 g\nMagnesium 400 mg'),
    ).toMatchObject({
      servingSize: '100',
      servingUnitLabel: 'g',
      nutrients: [{ amount: '400' }],
    });
  });

  it('asks about a row whose basis has another unit than the serving', () => {
    expect(
      parseLabelText(
        'Serving size 1 scoop\nVitamin D 50 mcg (2,000 IU) per 100 g',
      ),
    ).toMatchObject({
      nutrients: [],
      questions: [{ nutrientId: 'vitamin-d' }],
    });
  });

  it('ignores a basis in the prose below the table', () => {
    expect(
      parseLabelText(
        'Serving size 2 capsules\nZinc 10 mg\nOnly 5 cents per capsule',
      ).nutrients,
    ).toMatchObject([{ amount: '10' }]);
  });
});

describe('a package that holds several servings', () => {
  it.each([
    'Servings Per Packet: 2',
    'Servings Per Packet:',
    'Protein (10 g per packet) 5 g',
  ])('does not take "%s" for the basis of the amounts', line => {
    const label = parseLabelText(`Serving Size 1/2 Packet\n${line}\nZinc 6 mg`);

    expect(label.nutrients).toMatchObject([
      { nutrientId: 'zinc', amount: '6' },
    ]);
  });
});
