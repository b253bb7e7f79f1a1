import type { Measure } from '../../domain/label/text/measures';
import type { DoseForm, ServingUnitLabel } from '../../types/supplement.type';

/** `product.id` is also the rowid of `product_search`, and the product's static rank. */
export const PRODUCT_SCHEMA = [
  `CREATE TABLE product (
    id INTEGER PRIMARY KEY,
    brand TEXT NOT NULL,
    name TEXT NOT NULL,
    form TEXT NOT NULL,
    label_year INTEGER NOT NULL,
    is_on_market INTEGER NOT NULL,
    serving_size TEXT,
    serving_unit TEXT,
    nutrient_count INTEGER NOT NULL,
    other_ingredient_count INTEGER NOT NULL,
    strength_amount TEXT,
    strength_unit TEXT,
    pack_sizes_json TEXT NOT NULL,
    columns_json TEXT NOT NULL
  )`,
  `CREATE TABLE ingredient (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    unit TEXT NOT NULL,
    depth INTEGER NOT NULL
  )`,
  `CREATE TABLE barcode (
    gtin INTEGER NOT NULL,
    product_id INTEGER NOT NULL,
    label_year INTEGER NOT NULL,
    pack_size TEXT,
    PRIMARY KEY (gtin, product_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX barcode_by_product ON barcode (product_id)',
  `CREATE TABLE word (
    text TEXT PRIMARY KEY,
    product_count INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE VIRTUAL TABLE product_search USING fts5 (
    words,
    content = '',
    detail = none,
    columnsize = 0,
    prefix = '1 2 3 4 5',
    tokenize = "ascii tokenchars '.'"
  )`,
];

/** A label row in `columns_json`. It ends after the id when no amount or percentage is stated. */
export type StoredRow = [
  ingredientId: number,
  amount?: number | null,
  ...percents: number[],
];

export type StoredColumn = [
  servings: [count: Measure['count'], unitLabel: Measure['unitLabel']][],
  ...rows: StoredRow[],
];

export interface ProductRecord {
  id: number;
  brand: string;
  name: string;
  form: DoseForm;
  label_year: number;
  serving_size: string | null;
  serving_unit: ServingUnitLabel | null;
  nutrient_count: number;
  other_ingredient_count: number;
  strength_amount: string | null;
  strength_unit: string | null;
  pack_sizes_json: string;
}

export interface IngredientRecord {
  id: number;
  name: string;
  unit: string;
  depth: number;
}
