import { groupBy, uniq } from 'es-toolkit/array';
import type { StructuredRow } from '../../src/domain/label/structuredRows';
import { listIndexWords } from '../../src/domain/products/productWords';
import {
  PRODUCT_SCHEMA,
  type StoredColumn,
  type StoredRow,
} from '../../src/storage/products/productSchema';
import type { SqlValue } from '../../src/types/product.type';
import { formatSearchDetails } from './searchDetails';
import {
  getLabelYear,
  parseColumns,
  type SummarizedProduct,
} from './summarizeProduct';

export type StatementRunner = (sql: string, parameters?: SqlValue[]) => void;

/** Shorter words and numbers are never offered as a spelling. */
const SPELLING_WORD = /^[a-z]{4,}$/;

class ProductWriter {
  private readonly ingredientIdsByKey = new Map<string, number>();
  private readonly productCountsByWord = new Map<string, number>();

  constructor(private readonly runStatement: StatementRunner) {}

  insertProduct(id: number, product: SummarizedProduct): void {
    const columns = parseColumns(product.labels[0]).map(
      ({ servings, rows }): StoredColumn => [
        servings.map(({ count, unitLabel }) => [count, unitLabel]),
        ...rows.map(row => this.encodeRow(row)),
      ],
    );
    this.insertRecord('product', {
      id,
      brand: product.brand,
      name: product.name,
      form: product.form,
      label_year: product.labelYear,
      is_on_market: Number(product.isOnMarket),
      serving_size: product.servingSize,
      serving_unit: product.servingUnitLabel,
      nutrient_count: product.nutrientCount,
      other_ingredient_count: product.otherIngredientCount,
      strength_amount: product.strength?.amount ?? null,
      strength_unit: product.strength?.unit ?? null,
      pack_sizes_json: JSON.stringify(product.packSizes.map(Number)),
      columns_json: JSON.stringify(columns),
    });
    this.insertBarcodes(id, product);
    this.indexProduct(id, product);
  }

  insertSpellingWords(): void {
    for (const [text, productCount] of this.productCountsByWord) {
      if (SPELLING_WORD.test(text)) {
        this.insertRecord('word', { text, product_count: productCount });
      }
    }
  }

  private insertRecord(table: string, record: Record<string, SqlValue>): void {
    const names = Object.keys(record);
    this.runStatement(
      `INSERT INTO ${table} (${names.join()}) VALUES (${names.map(() => '?').join()})`,
      Object.values(record),
    );
  }

  private internIngredient({ name, unit, depth }: StructuredRow): number {
    const key = [name, unit, depth].join('\n');
    let id = this.ingredientIdsByKey.get(key);
    if (id === undefined) {
      id = this.ingredientIdsByKey.size;
      this.ingredientIdsByKey.set(key, id);
      this.insertRecord('ingredient', { id, name, unit, depth });
    }
    return id;
  }

  private encodeRow(row: StructuredRow): StoredRow {
    const ingredientId = this.internIngredient(row);
    const amount = row.amount === null ? null : Number(row.amount);
    return amount === null && row.percents.length === 0
      ? [ingredientId]
      : [ingredientId, amount, ...row.percents.map(Number)];
  }

  /** A barcode that was recorded with several pack sizes has none. */
  private insertBarcodes(
    productId: number,
    { labels }: SummarizedProduct,
  ): void {
    for (const group of Object.values(
      groupBy(labels, label => label.barcode ?? ''),
    )) {
      const [newestLabel] = group;
      const packSizes = uniq(group.flatMap(label => label.packSize ?? []));
      if (newestLabel?.barcode) {
        this.insertRecord('barcode', {
          gtin: newestLabel.barcode,
          product_id: productId,
          label_year: getLabelYear(newestLabel),
          pack_size: packSizes.length > 1 ? null : (packSizes[0] ?? null),
        });
      }
    }
  }

  private indexProduct(productId: number, product: SummarizedProduct): void {
    const words = listIndexWords(
      product.brand,
      product.name,
      formatSearchDetails(product),
    );
    this.insertRecord('product_search', {
      rowid: productId,
      words: words.join(' '),
    });
    for (const word of words) {
      this.productCountsByWord.set(
        word,
        (this.productCountsByWord.get(word) ?? 0) + 1,
      );
    }
  }
}

/** Fills an empty database. The order of `products` becomes their static rank. */
export function writeProducts(
  products: readonly SummarizedProduct[],
  runStatement: StatementRunner,
): void {
  const writer = new ProductWriter(runStatement);
  runStatement('BEGIN');
  PRODUCT_SCHEMA.forEach(statement => runStatement(statement));
  products.forEach((product, index) =>
    writer.insertProduct(index + 1, product),
  );
  writer.insertSpellingWords();
  runStatement(
    "INSERT INTO product_search (product_search) VALUES ('optimize')",
  );
  runStatement('COMMIT');
}
