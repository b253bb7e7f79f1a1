import nutrientRows from '../../data/nutrients.json';
import type { Nutrient } from '../../types/nutrient.type';

/** In display order: vitamins, minerals, then other substances. */
export const NUTRIENTS = nutrientRows as Nutrient[];

const nutrientsById = new Map(
  NUTRIENTS.map(nutrient => [nutrient.id, nutrient]),
);

export function isNutrientId(id: string): boolean {
  return nutrientsById.has(id);
}

export function getNutrient(nutrientId: string): Nutrient {
  const nutrient = nutrientsById.get(nutrientId);
  if (!nutrient) {
    throw new Error(`Unknown nutrientId "${nutrientId}"`);
  }
  return nutrient;
}
