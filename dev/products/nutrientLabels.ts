import { createRow, type LabelOptions } from './labelBuilders';

/** Includes a wrong unit, a serving range and two columns, which each raise a question. */
export const NUTRIENT_LABELS: LabelOptions[] = [
  {
    brand: "Dr. Okapi's",
    name: 'Magnesium Glycinate',
    barcode: '499000000125',
    servings: [[2, 'Capsule(s)']],
    netContents: [120],
    rows: [createRow('Magnesium', [200, 'mg', 48])],
  },
  {
    brand: "Dr. Okapi's",
    name: 'Co Q-10 100 mg',
    barcode: '499000000132',
    servings: [[1, 'Softgel(s)']],
    netContents: [60],
    rows: [createRow('Coenzyme Q10', [100, 'mg'])],
  },
  {
    brand: "Dr. Okapi's",
    name: 'Melatonin 3 mg',
    barcode: '499000000149',
    servings: [[1, 'Tablet(s)']],
    netContents: [120],
    rows: [createRow('Melatonin', [3, 'mg'])],
  },
  {
    brand: "Dr. Okapi's",
    name: 'Thyroid Minerals',
    barcode: '499000000156',
    servings: [[1, 'Capsule(s)']],
    netContents: [60],
    rows: [
      createRow('Iodine', [150, 'mg', 100]),
      createRow('Selenium', [55, 'mcg', 100]),
    ],
  },
  {
    brand: "Dr. Okapi's",
    name: 'L-Theanine',
    barcode: '499000000163',
    servings: [[1, 'Capsule(s)', { maxQuantity: 2 }]],
    netContents: [60],
    rows: [createRow('L-Theanine', [200, 'mg'], { servingQuantities: [2] })],
  },
  {
    brand: 'MossBrook',
    name: 'Gentle Iron',
    barcode: '499000000170',
    servings: [[1, 'Capsule(s)']],
    netContents: [90],
    rows: [createRow('Iron', [25, 'mg', 139])],
  },
  {
    brand: 'MossBrook',
    name: 'Kids Multi Gummies',
    barcode: '499000000187',
    servings: [
      [1, 'Gummy(ies)'],
      [2, 'Gummy(ies)'],
    ],
    netContents: [70],
    rows: [
      {
        name: 'Vitamin C',
        amounts: [
          [15, 'mg', 100],
          [30, 'mg', 33],
        ],
      },
      {
        name: 'Zinc',
        amounts: [
          [1.5, 'mg', 50],
          [3, 'mg', 27],
        ],
      },
    ],
  },
  {
    brand: 'MossBrook',
    name: 'Biotin 5000 mcg',
    barcode: '499000000194',
    servings: [[1, 'Capsule(s)']],
    netContents: [60],
    rows: [createRow('Biotin', [5000, 'mcg', 16667])],
  },
  {
    brand: 'MossBrook',
    name: 'Daily Probiotic',
    barcode: '499000000200',
    servings: [[1, 'Capsule(s)']],
    netContents: [30],
    rows: [createRow('Lactobacillus rhamnosus', [5e9, 'CFU'])],
  },
  {
    brand: 'MossBrook',
    name: 'Vitamin K2',
    servings: [[1, 'Softgel(s)']],
    netContents: [60],
    rows: [createRow('Vitamin K2', [100, 'mcg', 83])],
  },
];
