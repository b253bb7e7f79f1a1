import sqlite from 'node-sqlite3-wasm';
import {
  createRow,
  serializeDsldLabel,
} from '../../dev/products/labelBuilders';
import { buildDatabase } from './buildDatabase';

const BARCODE = '499000000019';
const OTHER_BARCODE = '499000000026';

function serializeLabels(...labels) {
  return labels
    .map(options => ({
      brand: 'Brand',
      name: 'Zinc',
      servings: [[1, 'Tablet(s)']],
      rows: [createRow('Zinc', [11, 'mg', 100])],
      ...options,
    }))
    .map(serializeDsldLabel);
}

async function buildProducts(labelTexts) {
  const database = new sqlite.Database();
  const summary = await buildDatabase(labelTexts, (sql, parameters) =>
    database.run(sql, parameters),
  );
  return { summary, products: database.all('SELECT * FROM product') };
}

describe('buildDatabase', () => {
  it('merges the pack sizes of one product', async () => {
    const { products } = await buildProducts(
      serializeLabels(
        { barcode: BARCODE, netContents: [250] },
        { barcode: OTHER_BARCODE, netContents: [90], brand: 'BRAND® ' },
      ),
    );

    expect(products).toMatchObject([{ pack_sizes_json: '[90,250]' }]);
  });

  it('keeps only the newest off-market label of a barcode', async () => {
    const { products } = await buildProducts(
      serializeLabels(
        {
          name: 'Old',
          barcode: BARCODE,
          isOffMarket: true,
          entryDate: '2012-01-01',
        },
        {
          name: 'New',
          barcode: BARCODE,
          isOffMarket: true,
          entryDate: '2018-01-01',
        },
      ),
    );

    expect(products).toMatchObject([{ name: 'New' }]);
  });

  it('omits an off-market label whose barcode is on the market, or missing', async () => {
    const { products } = await buildProducts(
      serializeLabels(
        { name: 'Sold', barcode: BARCODE, entryDate: '2012-01-01' },
        { name: 'Withdrawn', barcode: BARCODE, isOffMarket: true },
        { name: 'Uncoded', isOffMarket: true },
      ),
    );

    expect(products).toMatchObject([{ name: 'Sold' }]);
  });

  it('keeps a label with an invalid barcode', async () => {
    const { summary } = await buildProducts(
      serializeLabels({ barcode: 'X00ABC12DE' }),
    );

    expect(summary).toMatchObject({
      productCount: 1,
      barcodeCount: 0,
      invalidBarcodeCount: 1,
    });
  });

  it('counts each omitted label under its reason', async () => {
    const { summary } = await buildProducts([
      ...serializeLabels(
        ...Array(20).fill({}),
        { rows: [] },
        { name: '' },
        { isOffMarket: true },
      ),
      '{"id": 1',
    ]);

    expect(summary).toMatchObject({
      labelCount: 24,
      productCount: 1,
      omittedLabelCounts: { invalid: 1, empty: 2, offMarket: 1, merged: 19 },
    });
  });

  it('rejects an export whose schema has changed', async () => {
    await expect(
      buildProducts([...serializeLabels({}), '{"id": 2}']),
    ).rejects.toThrow('1 of 2 label files do not match the DSLD schema.');
  });
});
