import type { LabelServing } from './label.type';
import type { Decimal } from './primitive.type';
import type { DoseForm } from './supplement.type';

/** A barcode's number with a valid check digit, padded with zeros to 14 digits. */
export type Gtin = string;

export interface Strength {
  amount: Decimal;
  unit: string;
}

/** A branded product as a list shows it. `servingSize` is null when it needs a question. */
export interface ProductSummary extends LabelServing {
  /** Changes with each build of the database, so it is never stored. */
  id: number;
  brand: string;
  name: string;
  form: DoseForm;
  /** The year in which NIH recorded the label. */
  labelYear: number;
  nutrientCount: number;
  otherIngredientCount: number;
  /** Null unless the label has exactly one amount, and no question. */
  strength: Strength | null;
  /** Units of `servingUnitLabel` in each known pack, ascending. */
  packSizes: Decimal[];
}

export interface BarcodeLookup {
  /** Newest label first. */
  products: ProductSummary[];
  /** The barcodes of every pack size of `products`. */
  relatedBarcodes: Gtin[];
}

export interface ProductMatches {
  products: ProductSummary[];
  /** True when words of the query were corrected or ignored. */
  isApproximate: boolean;
}

export type SqlValue = string | number | null;

/** Read-only access to the bundled SQLite file. */
export interface ProductDatabase {
  /** The first call opens the file. After a failure, the next call tries again. */
  selectRows(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}
