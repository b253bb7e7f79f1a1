import { NUTRIENTS } from '../../nutrients/nutrients';

/**
 * `name` stands for the whole nutrient and `form` for one of its forms.
 * `compound` only shows that an ingredient contains the nutrient.
 */
type TermKind = 'name' | 'form' | 'compound';

export interface NutrientTerm {
  nutrientId: string;
  kind: TermKind;
}

/** Names beyond those of `NUTRIENTS`, including misspellings and text recognition errors. */
const ADDITIONAL_NAMES = {
  'vitamin-b12': ['Vitamin Bl2', 'Vitamin BI2'],
  thiamin: ['Vitamin Bl', 'Vitamin BI'],
  folate: ['Folacin'],
  biotin: ['Vitamin H'],
  'pantothenic-acid': ['Pantothenate'],
  chromium: ['GTF chromium', 'Chromium GTF'],
  iodine: ['lodine'],
  iron: ['lron'],
  phosphorus: ['Phosphorous'],
  fluoride: ['Flouride'],
};

/** Takes precedence over the aliases of `NUTRIENTS`, which include forms. */
const FORMS = {
  'vitamin-a': [
    'Retinol',
    'Beta-carotene',
    'Retinyl palmitate',
    'Retinyl acetate',
    'Vitamin A palmitate',
    'Vitamin A acetate',
  ],
  'vitamin-c': ['Ascorbic acid'],
  'vitamin-d': [
    'Vitamin D2',
    'Vitamin D3',
    'Cholecalciferol',
    'Ergocalciferol',
  ],
  'vitamin-e': [
    'Alpha-tocopherol',
    'Alpha-tocopheryl acetate',
    'Alpha-tocopheryl succinate',
  ],
  'vitamin-k': [
    'Vitamin K1',
    'Vitamin K2',
    'Phylloquinone',
    'Phytonadione',
    'Menaquinone',
    'Menaquinone-4',
    'Menaquinone-7',
    'MK-4',
    'MK-7',
  ],
  niacin: ['Niacinamide', 'Nicotinamide', 'Nicotinic acid'],
  folate: [
    'Folic acid',
    'Folinic acid',
    'Methylfolate',
    'Methyltetrahydrofolate',
    'MTHF',
  ],
  'vitamin-b12': [
    'Methylcobalamin',
    'Cyanocobalamin',
    'Adenosylcobalamin',
    'Hydroxocobalamin',
  ],
  caffeine: ['Caffeine anhydrous'],
  creatine: ['Creatine monohydrate', 'Creatine anhydrous', 'Creapure'],
  'coenzyme-q10': ['Ubiquinone', 'Ubiquinol'],
  'l-theanine': ['Suntheanine'],
  'beta-alanine': ['CarnoSyn'],
};

const COMPOUNDS = {
  'vitamin-c': ['Ascorbate', 'Ester-C'],
  'vitamin-b6': ['Pyridoxal', 'P-5-P'],
  calcium: ['Dicalcium', 'Tricalcium'],
  copper: ['Cupric'],
  iodine: ['Iodide'],
  iron: ['Ferrous', 'Ferric'],
  selenium: ['Selenomethionine', 'Selenite', 'Selenate'],
  vanadium: ['Vanadyl'],
  caffeine: ['Dicaffeine'],
};

/** The most words that a term is printed in: `Co Enzyme Q 10`. */
const MAX_TERM_WORD_COUNT = 4;
/** A run of letters and digits in lower-case text. */
const WORD = /[a-z\d\u00c0-\uffff]+/g;
/** The `vitamin` of a key that is also printed without it: `B12`, `D3`. */
const OPTIONAL_VITAMIN_PREFIX = /^vitamin(?=[a-z]\d)/;

export function splitLabelWords(text: string): string[] {
  const words = text
    .toLowerCase()
    .replaceAll('α', 'alpha')
    .replaceAll('β', 'beta')
    .match(WORD);
  return words ?? [];
}

/** Keys have no separators, so that `B-12`, `B 12` and `B12` are one term. */
function listTermEntries(
  kind: TermKind,
  termsByNutrientId: Record<string, string[]>,
): [string, NutrientTerm][] {
  return Object.entries(termsByNutrientId).flatMap(([nutrientId, terms]) =>
    terms
      .map(term => splitLabelWords(term).join(''))
      .flatMap(key => [
        key,
        key.replace('vitamin', 'vit'),
        key.replace(OPTIONAL_VITAMIN_PREFIX, ''),
      ])
      .map((key): [string, NutrientTerm] => [key, { nutrientId, kind }]),
  );
}

const termsByKey = new Map([
  ...listTermEntries(
    'name',
    Object.fromEntries(
      NUTRIENTS.map(({ id, name, aliases }) => [id, [name, ...aliases]]),
    ),
  ),
  ...listTermEntries('name', ADDITIONAL_NAMES),
  ...listTermEntries('form', FORMS),
  ...listTermEntries('compound', COMPOUNDS),
]);

/** The longest terms in `words` from left to right, with null for each other word. */
export function matchTerms(words: readonly string[]): (NutrientTerm | null)[] {
  const terms: (NutrientTerm | null)[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    let wordCount =
      Math.min(MAX_TERM_WORD_COUNT, words.length - startIndex) + 1;
    let term: NutrientTerm | undefined;
    while (!term && wordCount > 1) {
      wordCount -= 1;
      term = termsByKey.get(
        words.slice(startIndex, startIndex + wordCount).join(''),
      );
    }
    terms.push(term ?? null);
    startIndex += wordCount;
  }
  return terms;
}
