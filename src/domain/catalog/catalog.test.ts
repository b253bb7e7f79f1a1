import { z } from 'zod';
import { CATALOG_CATEGORIES } from '../../types/catalog.type';
import { decimalSchema } from '../../types/primitive.type';
import {
  DOSE_FORMS,
  nutrientAmountSchema,
  otherIngredientSchema,
  SERVING_UNIT_LABELS,
  TINTS,
} from '../../types/supplement.type';
import { getNutrient, isNutrientId, NUTRIENTS } from '../nutrients/nutrients';
import { CATALOG_ITEMS, getCatalogItem } from './catalog';

const nutrientRows = CATALOG_ITEMS.flatMap(item =>
  item.nutrients.map(row => ({ catalogId: item.id, ...row })),
);
const ingredientRows = CATALOG_ITEMS.flatMap(item =>
  item.otherIngredients.map(row => ({ catalogId: item.id, ...row })),
);

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('CATALOG_ITEMS', () => {
  it('has at least 260 items', () => {
    expect(CATALOG_ITEMS.length).toBeGreaterThanOrEqual(260);
  });

  it('has the shape of CatalogItem', () => {
    const itemSchema = z.strictObject({
      id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
      name: z.string().min(1).max(80),
      audienceWords: z.array(z.string()).optional(),
      aliases: z.array(z.string().min(1)),
      category: z.enum(CATALOG_CATEGORIES),
      defaultForm: z.enum(DOSE_FORMS),
      servingUnitLabel: z.enum(SERVING_UNIT_LABELS),
      servingSize: decimalSchema.regex(/[1-9]/),
      tint: z.enum(TINTS),
      measuredLabelCount: z.int().min(20).optional(),
      commonAmounts: z.array(z.array(decimalSchema)).max(4).optional(),
      nutrients: z.array(z.strictObject(nutrientAmountSchema.shape)),
      otherIngredients: z.array(z.strictObject(otherIngredientSchema.shape)),
    });

    expect(z.array(itemSchema).safeParse(CATALOG_ITEMS).error).toBeUndefined();
  });

  it.each(['id', 'name'])('has a unique %s per item', key => {
    const values = CATALOG_ITEMS.map(item => item[key].toLowerCase());

    expect(listDuplicates(values)).toEqual([]);
  });

  it('counts each form in a unit that the form allows', () => {
    const unitsByForm = {
      tablet: ['tablet', 'lozenge'],
      capsule: ['capsule'],
      softgel: ['softgel'],
      gummy: ['gummy'],
      powder: ['scoop', 'g', 'packet', 'teaspoon', 'tablespoon'],
      liquid: ['mL', 'drop', 'spray', 'teaspoon', 'tablespoon'],
    };

    const invalidItems = CATALOG_ITEMS.filter(
      item => !unitsByForm[item.defaultForm].includes(item.servingUnitLabel),
    );

    expect(invalidItems).toEqual([]);
  });

  it('gives adjacent items different tints', () => {
    const invalidItems = CATALOG_ITEMS.filter(
      (item, index) => item.tint === CATALOG_ITEMS[index + 1]?.tint,
    );

    expect(invalidItems).toEqual([]);
  });

  it('has at least one label row per item', () => {
    const emptyItems = CATALOG_ITEMS.filter(
      item => item.nutrients.length + item.otherIngredients.length === 0,
    );

    expect(emptyItems).toEqual([]);
  });

  it('keeps every amount above 0 and at most 1,000,000', () => {
    const invalidRows = [...nutrientRows, ...ingredientRows].filter(
      ({ amount }) => !(Number(amount) > 0 && Number(amount) <= 1_000_000),
    );

    expect(invalidRows).toEqual([]);
  });

  it('has its own amounts among its commonAmounts', () => {
    const invalidItems = CATALOG_ITEMS.filter(
      ({ nutrients, otherIngredients, commonAmounts }) => {
        const key = [...nutrients, ...otherIngredients]
          .map(row => row.amount)
          .join();
        return commonAmounts?.every(amounts => amounts.join() !== key);
      },
    );

    expect(invalidItems).toEqual([]);
  });

  it('refers only to known nutrients', () => {
    expect(nutrientRows.filter(row => !isNutrientId(row.nutrientId))).toEqual(
      [],
    );
  });

  it('has at most one row per nutrient in an item', () => {
    const keys = nutrientRows.map(row => `${row.catalogId}/${row.nutrientId}`);

    expect(listDuplicates(keys)).toEqual([]);
  });

  it('lists no summed nutrient among the other ingredients', () => {
    const nutrientNames = NUTRIENTS.flatMap(({ name, aliases }) => [
      name,
      ...aliases,
    ]).map(name => name.toLowerCase());

    const invalidRows = ingredientRows.filter(({ name }) =>
      nutrientNames.includes(name.toLowerCase()),
    );

    expect(invalidRows).toEqual([]);
  });

  it('uses IU only for nutrients with an iuFactor', () => {
    const invalidRows = nutrientRows.filter(
      row => row.unit === 'IU' && getNutrient(row.nutrientId).iuFactor === null,
    );

    expect(invalidRows).toEqual([]);
  });

  it('uses mcgDFE only for folate', () => {
    const invalidRows = nutrientRows.filter(
      row => row.unit === 'mcgDFE' && row.nutrientId !== 'folate',
    );

    expect(invalidRows).toEqual([]);
  });

  it('sets eForm for vitamin E and no other nutrient', () => {
    const invalidRows = nutrientRows.filter(
      row => (row.eForm !== null) !== (row.nutrientId === 'vitamin-e'),
    );

    expect(invalidRows).toEqual([]);
  });

  it('sets betaCarotenePercent only for vitamin A, up to 100', () => {
    const invalidRows = nutrientRows.filter(
      row =>
        row.betaCarotenePercent !== undefined &&
        (row.nutrientId !== 'vitamin-a' ||
          Number(row.betaCarotenePercent) > 100),
    );

    expect(invalidRows).toEqual([]);
  });

  it.each([
    ['multivitamin', 25],
    ['womens-multivitamin', 20],
    ['mens-multivitamin', 20],
    ['multivitamin-50-plus', 20],
    ['multivitamin-gummies', 10],
    ['childrens-multivitamin', 10],
    ['prenatal', 15],
    ['b-complex', 8],
    ['electrolytes', 4],
  ])(
    'fills the %s template with at least %i nutrients',
    (catalogId, minCount) => {
      expect(getCatalogItem(catalogId).nutrients.length).toBeGreaterThanOrEqual(
        minCount,
      );
    },
  );
});

describe('getCatalogItem', () => {
  it('returns the item with that id', () => {
    expect(getCatalogItem('magnesium-glycinate')).toMatchObject({
      name: 'Magnesium glycinate',
      servingSize: '1',
      nutrients: [{ nutrientId: 'magnesium', amount: '100', unit: 'mg' }],
    });
  });

  it('throws on an unknown id', () => {
    expect(() => getCatalogItem('vitamin-z')).toThrow(
      'Unknown catalogId "vitamin-z"',
    );
  });
});
