/** The fields of a label file in NIH's export, as JSON. */
type Json = Record<string, unknown>;

type Serving = [quantity: number, unit: string, fields?: Json];
type Amount = [quantity: number, unit: string, percent?: number];

export interface RowOptions {
  name: string;
  /** One for each column. */
  amounts: Amount[];
  /** The serving quantity recorded with each of `amounts`. Defaults to the stated servings. */
  servingQuantities?: (number | null)[];
  operator?: string;
  category?: string;
  notes?: string;
  forms?: string[];
  nestedRows?: RowOptions[];
}

export interface LabelOptions {
  brand: string;
  name: string;
  barcode?: string;
  entryDate?: string;
  isOffMarket?: boolean;
  physicalState?: string;
  servings: [Serving, ...Serving[]];
  /** The unit defaults to that of the serving. */
  netContents?: [quantity: number, unit?: string];
  rows: RowOptions[];
}

const PHYSICAL_STATES_BY_UNIT: Partial<Record<string, string>> = {
  'Capsule(s)': 'Capsule',
  'Gram(s)': 'Powder',
  'Gummy(ies)': 'Gummy or Jelly',
  'Softgel(s)': 'Softgel Capsule',
  'Tablet(s)': 'Tablet or Pill',
  mL: 'Liquid',
};

export function createRow(
  name: string,
  amount: Amount = [0, 'NP'],
  fields: Partial<RowOptions> = {},
): RowOptions {
  return { name, amounts: [amount], ...fields };
}

function toDsldRow(row: RowOptions, servings: LabelOptions['servings']): Json {
  return {
    name: row.name,
    category: row.category ?? null,
    notes: row.notes ?? null,
    forms: (row.forms ?? []).map(name => ({
      name,
      prefix: null,
      percent: null,
    })),
    nestedRows: (row.nestedRows ?? []).map(nestedRow =>
      toDsldRow(nestedRow, servings),
    ),
    quantity: row.amounts.map(([quantity, unit, percent], index) => {
      const [servingQuantity, servingSizeUnit] = servings[index] ?? servings[0];
      return {
        servingSizeOrder: index + 1,
        servingSizeQuantity: row.servingQuantities
          ? row.servingQuantities[index]
          : servingQuantity,
        servingSizeUnit,
        operator: row.operator ?? '=',
        quantity,
        unit,
        dailyValueTargetGroup: percent
          ? [
              {
                name: 'Adults and children 4 or more years of age',
                operator: '=',
                percent,
              },
            ]
          : [],
      };
    }),
  };
}

/** The text of a label file in the schema of NIH's export. */
export function serializeDsldLabel(options: LabelOptions, index = 0): string {
  const { servings, netContents } = options;
  const [[, servingUnit]] = servings;
  return JSON.stringify({
    id: index + 1,
    brandName: options.brand,
    fullName: options.name,
    upcSku: options.barcode ?? '',
    offMarket: options.isOffMarket ? 1 : 0,
    entryDate: options.entryDate ?? '2023-05-22',
    physicalState: {
      langualCodeDescription:
        options.physicalState ??
        PHYSICAL_STATES_BY_UNIT[servingUnit] ??
        'Unknown',
    },
    netContents: netContents
      ? [{ quantity: netContents[0], unit: netContents[1] ?? servingUnit }]
      : [],
    servingsPerContainer: null,
    servingSizes: servings.map(([quantity, unit, fields], servingIndex) => ({
      order: servingIndex + 1,
      minQuantity: quantity,
      maxQuantity: quantity,
      unit,
      ...fields,
    })),
    ingredientRows: options.rows.map(row => toDsldRow(row, servings)),
  });
}
