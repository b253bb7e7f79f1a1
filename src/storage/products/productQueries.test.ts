import { FakeProductDatabase } from '../../../dev/fakes/FakeProductDatabase';
import { findProductsByBarcode, loadProductLabel } from './productQueries';

const database = new FakeProductDatabase();

describe('findProductsByBarcode', () => {
  it('returns the product with the pack size of that barcode', async () => {
    expect(await findProductsByBarcode(database, '00499000000026')).toEqual([
      {
        id: expect.any(Number),
        brand: 'Fernhill',
        name: 'Vitamin D3 2000 IU',
        form: 'softgel',
        labelYear: 2023,
        servingSize: '1',
        servingUnitLabel: 'softgel',
        nutrientCount: 1,
        otherIngredientCount: 0,
        strength: { amount: '50', unit: 'mcg' },
        packSizes: ['250'],
      },
    ]);
  });

  it('returns several labels newest first', async () => {
    expect(
      await findProductsByBarcode(database, '00499000000095'),
    ).toMatchObject([
      { labelYear: 2024, strength: { amount: '30' } },
      { labelYear: 2015, strength: { amount: '50' } },
    ]);
  });

  it('returns nothing for an unknown barcode', async () => {
    expect(await findProductsByBarcode(database, '00499000000996')).toEqual([]);
  });
});

describe('loadProductLabel', () => {
  it('rejects an unknown productId', async () => {
    await expect(loadProductLabel(database, 999)).rejects.toThrow(
      'Unknown productId 999',
    );
  });
});
