import { createRow, type LabelOptions } from './labelBuilders';

/** Includes a blend with a long name, a liquid and powders. */
export const HERB_AND_SPORT_LABELS: LabelOptions[] = [
  {
    brand: 'Alder & Pine',
    name: 'Ashwagandha',
    barcode: '499000000217',
    servings: [[1, 'Capsule(s)']],
    netContents: [60],
    rows: [createRow('Ashwagandha root extract', [600, 'mg'])],
  },
  {
    brand: 'Alder & Pine',
    name: 'Turmeric Curcumin',
    barcode: '499000000224',
    servings: [[1, 'Capsule(s)']],
    netContents: [90],
    rows: [
      createRow('Turmeric extract', [500, 'mg']),
      createRow('Black Pepper extract', [5, 'mg']),
    ],
  },
  {
    brand: 'Alder & Pine',
    name: 'Calm Mood Blend with Lemon Balm, Passionflower and Other Traditional Evening Herbs, Caffeine Free',
    barcode: '499000000231',
    servings: [[2, 'Capsule(s)']],
    netContents: [60],
    rows: [
      createRow('Evening Blend', [900, 'mg'], {
        category: 'blend',
        forms: ['Lemon Balm', 'Passionflower'],
        nestedRows: [createRow("St. John's Wort")],
      }),
    ],
  },
  {
    brand: 'Alder & Pine',
    name: 'Elderberry Drops',
    barcode: '499000000248',
    servings: [[1, 'mL']],
    netContents: [2, 'Fluid Ounce(s)'],
    rows: [createRow('Elderberry extract', [330, 'mg'])],
  },
  {
    brand: 'Alder & Pine',
    name: 'Ginkgo Biloba',
    barcode: '499000000255',
    servings: [[1, 'Tablet(s)']],
    netContents: [60],
    rows: [createRow('Ginkgo leaf extract', [120, 'mg'])],
  },
  {
    brand: 'Kestrel Peak',
    name: 'Creatine Monohydrate',
    barcode: '499000000262',
    servings: [[5, 'Gram(s)', { notes: '1 scoop' }]],
    netContents: [300],
    rows: [createRow('Creatine Monohydrate', [5, 'Gram(s)'])],
  },
  {
    brand: 'Kestrel Peak',
    name: 'Whey Protein Vanilla',
    barcode: '499000000279',
    servings: [[30, 'Gram(s)', { notes: '1 scoop' }]],
    netContents: [2, 'lbs'],
    rows: [
      createRow('Protein', [24, 'Gram(s)', 48]),
      createRow('Calcium', [130, 'mg', 10]),
    ],
  },
  {
    brand: 'Kestrel Peak',
    name: 'Caffeine 200 mg',
    barcode: '499000000286',
    servings: [[1, 'Tablet(s)']],
    netContents: [100],
    rows: [createRow('Caffeine', [200, 'mg'])],
  },
];
