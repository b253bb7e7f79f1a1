import { identifyNutrient } from '../names/nutrientNames';
import {
  hasQuantity,
  listQuantities,
  removeQuantities,
} from '../text/quantities';
import { parseName, type LabelRow } from './rows';

/** A row, or a part of a row's note, that states an amount of a nutrient. */
export interface NutrientRow extends LabelRow {
  nutrientId: string;
  /** True when it is named for one form, such as `Vitamin K2`, rather than for the nutrient. */
  isForm: boolean;
  /** True when it comes from a note: the EPA of `Fish oil (180 mg EPA) 1 g`. */
  isEmbedded: boolean;
  /**
   * `mentioned` is a name that contains the nutrient's (`Zinc oxide`), `similar` a
   * misspelling of it, and `ambiguous` a name that fits other nutrients as well.
   */
  nameMatch: 'exact' | 'mentioned' | 'similar' | 'ambiguous';
}

/** Separates the items of a note. A comma inside a number does not. */
const ITEM_SEPARATOR = /[;&/+]|,(?!\d)|\b(?:and|providing|yielding)\b/i;

function toNutrientRow(row: LabelRow, isEmbedded: boolean): NutrientRow[] {
  const term = row.quantities.length > 0 && identifyNutrient(row.baseName);
  return term
    ? [
        {
          ...row,
          nutrientId: term.nutrientId,
          isForm: term.kind === 'form',
          isEmbedded,
          nameMatch: 'exact',
        },
      ]
    : [];
}

function listEmbeddedRows(row: LabelRow): NutrientRow[] {
  return row.notes
    .filter(hasQuantity)
    .flatMap(listSeparateItems)
    .flatMap(item =>
      toNutrientRow(
        {
          ...row,
          ...parseName(removeQuantities(item)),
          name: row.name,
          quantities: listQuantities(item),
          percents: [],
        },
        true,
      ),
    );
}

/** The items of `note`, or none when nutrients share an amount: `300 mg EPA and DHA`. */
function listSeparateItems(note: string): string[] {
  const items = note.split(ITEM_SEPARATOR);
  return items.some(
    item => !hasQuantity(item) && identifyNutrient(parseName(item).baseName),
  )
    ? []
    : items;
}

/** The nutrient that `row` names, then the other nutrients that its notes give amounts for. */
export function listNutrientRows(row: LabelRow): NutrientRow[] {
  const ownRows = toNutrientRow(row, false);
  return [
    ...ownRows,
    ...listEmbeddedRows(row).filter(
      ({ nutrientId }) => nutrientId !== ownRows[0]?.nutrientId,
    ),
  ];
}
