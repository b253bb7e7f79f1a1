import { uniqBy } from 'es-toolkit/array';
import { isWithinEditDistance } from '../../common/spelling';
import { NUTRIENTS } from '../../nutrients/nutrients';
import { splitLabelWords, toKey } from './nutrientTerms';

/** Vitamins and minerals, without the names that start with `Vitamin` and so differ by one character. */
const NAMES = [
  ...NUTRIENTS.filter(
    ({ name, category }) => category !== 'other' && !name.startsWith('Vitamin'),
  ),
  { id: 'folate', name: 'Folic acid' },
  { id: 'thiamin', name: 'Thiamine' },
].map(({ id, name }) => ({
  nutrientId: id,
  name,
  key: toKey(name),
}));

/** Ingredients whose correct names resemble a nutrient's, as keys. */
const LOOKALIKE_INGREDIENT_KEYS = new Set([
  'biovin',
  'boricacid',
  'cadmium',
  'caesium',
  'calcik',
  'cholicacid',
  'formicacid',
  'fulvicacid',
  'gallium',
  'malicacid',
  'mannanase',
  'oleicacid',
  'proline',
  'talcum',
  'vitexin',
]);

/** The vitamins that a misread letter and number can stand for. Subscripts are misread most. */
const VITAMIN_CODES: [RegExp, string[]][] = [
  [/^[b8][1il]?[2z]$|^[b8][1il].$/, ['vitamin-b12', 'riboflavin']],
  [
    /^[b8].{0,2}$/,
    [
      'vitamin-b6',
      'vitamin-b12',
      'thiamin',
      'riboflavin',
      'niacin',
      'pantothenic-acid',
    ],
  ],
  [/^[d0o].?$/, ['vitamin-d', 'vitamin-c']],
  [/^k.?$/, ['vitamin-k']],
  [
    /^.{0,2}$/,
    ['vitamin-c', 'vitamin-d', 'vitamin-a', 'vitamin-e', 'vitamin-k', 'biotin'],
  ],
];

/** One wrong character in this many leaves a name similar, or leaves it certain. */
const SIMILAR_CHARACTERS_PER_EDIT = 3.4;
const CERTAIN_CHARACTERS_PER_EDIT = 4.5;

export function isLookalikeIngredient(key: string): boolean {
  return LOOKALIKE_INGREDIENT_KEYS.has(key);
}

function listCloseNames(
  baseName: string,
  charactersPerEdit: number,
): typeof NAMES {
  const nameKey = toKey(baseName);
  if (isLookalikeIngredient(nameKey)) {
    return [];
  }
  const closeNames = NAMES.filter(({ key }) =>
    isWithinEditDistance(
      nameKey,
      key,
      Math.min(Math.floor(key.length / charactersPerEdit), 3),
    ),
  );
  return uniqBy(closeNames, ({ nutrientId }) => nutrientId);
}

/** True for `vitamin` with up to two wrong characters. `thiamin` has three. */
export function isVitaminWord(word: string): boolean {
  const key = word.toLowerCase();
  return !isLookalikeIngredient(key) && isWithinEditDistance(key, 'vitamin', 2);
}

/** The nutrients whose name `baseName` may be a misspelling of, most likely first. */
export function listSimilarNutrientIds(baseName: string): string[] {
  const [firstWord = '', ...otherWords] = splitLabelWords(baseName);
  if (isVitaminWord(firstWord)) {
    const code = otherWords.join('');
    return VITAMIN_CODES.find(([pattern]) => pattern.test(code))?.[1] ?? [];
  }
  return listCloseNames(baseName, SIMILAR_CHARACTERS_PER_EDIT).map(
    ({ nutrientId }) => nutrientId,
  );
}

/** The only nutrient name that is within a slight misreading of `baseName`, or null. */
export function findCertainName(baseName: string): string | null {
  const [closest, ...others] = listCloseNames(
    baseName,
    CERTAIN_CHARACTERS_PER_EDIT,
  );
  return closest && others.length === 0 ? closest.name : null;
}
