import type { Nutrient } from '../../types/nutrient.type';
import { NUTRIENTS } from './nutrients';

function toCompactText(text: string): string {
  return text
    .toLowerCase()
    .replace(/\bvit\b/, 'vitamin')
    .replace(/[\s.-]/g, '');
}

/** The nutrients whose name or alias contains `query`, ignoring case, spaces and hyphens. */
export function searchNutrients(query: string): Nutrient[] {
  const compactQuery = toCompactText(query);
  return NUTRIENTS.filter(({ name, aliases }) =>
    [name, ...aliases].some(term => toCompactText(term).includes(compactQuery)),
  );
}
