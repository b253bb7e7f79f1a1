import type { Nutrient } from '../../types/nutrient.type';
import { splitSearchWords } from '../common/searchWords';
import { NUTRIENTS } from './nutrients';

const OMEGA_3_NAMES = ['Omega-3', 'Fish oil'];
/** By nutrient id, the names that cover several nutrients and so are no alias. */
const GROUP_NAMES: Record<string, string[]> = {
  epa: OMEGA_3_NAMES,
  dha: OMEGA_3_NAMES,
};

function isMatch(name: string, queryWords: readonly string[]): boolean {
  const nameWords = splitSearchWords(name);
  return (
    nameWords.join('').includes(queryWords.join('')) ||
    nameWords.every(word => queryWords.includes(word))
  );
}

/** The nutrients with a name that contains `query` ("magn"), or that `query` contains ("zinc citrate"). */
export function searchNutrients(query: string): Nutrient[] {
  const queryWords = splitSearchWords(query);
  return NUTRIENTS.filter(({ id, name, aliases }) =>
    [name, ...aliases, ...(GROUP_NAMES[id] ?? [])].some(searchName =>
      isMatch(searchName, queryWords),
    ),
  );
}
