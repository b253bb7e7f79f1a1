import { keyBy } from 'es-toolkit/array';
import {
  checkProductColumns,
  type ProductColumn,
} from '../../domain/products/productLabel';
import type { ParsedLabel } from '../../types/label.type';
import type {
  BarcodeLookup,
  Gtin,
  ProductDatabase,
  ProductSummary,
  SqlValue,
} from '../../types/product.type';
import type {
  IngredientRecord,
  ProductRecord,
  StoredColumn,
} from './productSchema';

const SUMMARY_COLUMNS = `id, brand, name, form, product.label_year, serving_size,
  serving_unit, nutrient_count, other_ingredient_count, strength_amount,
  strength_unit, pack_sizes_json`;

/** The file ships with the code that reads it, so its rows are not validated. */
function selectRecords<Row>(
  database: ProductDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  return database.selectRows(sql, parameters) as Promise<Row[]>;
}

function toProductSummary(record: ProductRecord): ProductSummary {
  const { strength_amount: amount, strength_unit: unit } = record;
  return {
    id: record.id,
    brand: record.brand,
    name: record.name,
    form: record.form,
    labelYear: record.label_year,
    servingSize: record.serving_size,
    servingUnitLabel: record.serving_unit,
    nutrientCount: record.nutrient_count,
    otherIngredientCount: record.other_ingredient_count,
    strength: amount && unit ? { amount, unit } : null,
    packSizes: (JSON.parse(record.pack_sizes_json) as number[]).map(String),
  };
}

/** The first `limit` matches of the FTS5 query `expression`, by static rank. */
export async function findProductsByExpression(
  database: ProductDatabase,
  expression: string,
  limit: number,
): Promise<ProductSummary[]> {
  const records = await selectRecords<ProductRecord>(
    database,
    `SELECT ${SUMMARY_COLUMNS} FROM product WHERE id IN (
      SELECT rowid FROM product_search WHERE product_search MATCH ?
      ORDER BY rowid LIMIT ?
    ) ORDER BY id`,
    [expression, limit],
  );
  return records.map(toProductSummary);
}

/** The labels recorded for `barcode`, newest first, each with that barcode's year and pack size. */
export async function findProductsByBarcode(
  database: ProductDatabase,
  barcode: Gtin,
): Promise<ProductSummary[]> {
  const records = await selectRecords<
    ProductRecord & { barcode_year: number; pack_size: string | null }
  >(
    database,
    `SELECT ${SUMMARY_COLUMNS}, barcode.label_year AS barcode_year, pack_size
    FROM barcode JOIN product ON id = product_id
    WHERE gtin = CAST(? AS INTEGER) ORDER BY barcode_year DESC, id`,
    [barcode],
  );
  return records.map(record => ({
    ...toProductSummary(record),
    labelYear: record.barcode_year,
    packSizes: record.pack_size ? [record.pack_size] : [],
  }));
}

export async function listProductBarcodes(
  database: ProductDatabase,
  productId: number,
): Promise<Gtin[]> {
  const records = await selectRecords<{ digits: Gtin }>(
    database,
    "SELECT printf('%014d', gtin) AS digits FROM barcode WHERE product_id = ?",
    [productId],
  );
  return records.map(({ digits }) => digits);
}

export async function lookUpBarcode(
  database: ProductDatabase,
  barcode: Gtin,
): Promise<BarcodeLookup> {
  const products = await findProductsByBarcode(database, barcode);
  const barcodeLists = await Promise.all(
    products.map(({ id }) => listProductBarcodes(database, id)),
  );
  return { products, relatedBarcodes: barcodeLists.flat() };
}

/** Indexed words with the initial and about the length of `word`, and in more products. Most frequent first. */
export async function listSpellingCandidates(
  database: ProductDatabase,
  word: string,
  maxLengthDifference: number,
): Promise<string[]> {
  const records = await selectRecords<{ text: string }>(
    database,
    `SELECT text FROM word
    WHERE text BETWEEN substr(?1, 1, 1) AND substr(?1, 1, 1) || '~'
      AND abs(length(text) - length(?1)) <= ?2
      AND product_count > coalesce((SELECT product_count FROM word WHERE text = ?1), 0)
    ORDER BY product_count DESC LIMIT 250`,
    [word, maxLengthDifference],
  );
  return records.map(({ text }) => text);
}

async function loadProductColumns(
  database: ProductDatabase,
  productId: number,
): Promise<ProductColumn[]> {
  const [product] = await selectRecords<{ columns_json: string }>(
    database,
    'SELECT columns_json FROM product WHERE id = ?',
    [productId],
  );
  if (!product) {
    throw new Error(`Unknown productId ${productId}`);
  }
  const columns = JSON.parse(product.columns_json) as StoredColumn[];
  const ingredientIds = columns.flatMap(([, ...rows]) =>
    rows.map(([id]) => id),
  );
  const ingredientsById = keyBy(
    await selectRecords<IngredientRecord>(
      database,
      `SELECT * FROM ingredient WHERE id IN (${ingredientIds.map(() => '?').join()})`,
      ingredientIds,
    ),
    ({ id }) => id,
  );
  return columns.map(([servings, ...rows]) => ({
    servings: servings.map(([count, unitLabel]) => ({ count, unitLabel })),
    rows: rows.map(([ingredientId, amount, ...percents]) => {
      const ingredient = ingredientsById[ingredientId];
      if (!ingredient) {
        throw new Error(`Unknown ingredientId ${ingredientId}`);
      }
      return {
        ...ingredient,
        amount: amount?.toString() ?? null,
        percents: percents.map(String),
      };
    }),
  }));
}

export async function loadProductLabel(
  database: ProductDatabase,
  productId: number,
): Promise<ParsedLabel> {
  return checkProductColumns(await loadProductColumns(database, productId));
}
