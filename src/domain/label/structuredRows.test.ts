import { checkStructuredRows } from './structuredRows';

function createRow(name, amount, unit, fields = {}) {
  return { name, amount, unit, percents: [], depth: 0, ...fields };
}

describe('checkStructuredRows', () => {
  it.each([
    [
      'Creatine Monohydrate',
      '5',
      'Gram(s)',
      { nutrientId: 'creatine', amount: '5', unit: 'g' },
    ],
    [
      'Folate',
      '1.7',
      'mg DFE',
      { nutrientId: 'folate', amount: '1700', unit: 'mcgDFE' },
    ],
    [
      'Thiamine',
      '1.125',
      'mg',
      { nutrientId: 'thiamin', amount: '1.125', unit: 'mg' },
    ],
    [
      'Vitamin A (40% as beta-carotene)',
      '900',
      'mcg RAE',
      { unit: 'mcg', betaCarotenePercent: '40' },
    ],
  ])('maps %s %s %s', (name, amount, unit, expected) => {
    expect(
      checkStructuredRows([createRow(name, amount, unit)]).nutrients,
    ).toMatchObject([expected]);
  });

  it('does not add a nested row to its parent', () => {
    const rows = [
      createRow('Folate', '680', 'mcg DFE'),
      createRow('Folic Acid', '400', 'mcg', { depth: 1 }),
    ];

    expect(checkStructuredRows(rows).nutrients).toMatchObject([
      { amount: '680' },
    ]);
  });

  it('asks about an amount that contradicts its percentage', () => {
    expect(
      checkStructuredRows([
        createRow('Iodine', '150', 'mg', { percents: ['100'] }),
      ]),
    ).toMatchObject({
      nutrients: [],
      questions: [{ reason: 'percentMismatch' }],
    });
  });
});
