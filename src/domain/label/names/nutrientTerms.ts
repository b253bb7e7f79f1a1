import { groupBy } from 'es-toolkit/array';
import labelNutrientTerms from '../../../data/labelNutrientTerms.json';
import { NUTRIENTS } from '../../nutrients/nutrients';
import { removeAccents } from '../text/wording';

/**
 * `name` stands for the whole nutrient and `form` for one of its forms.
 * `compound` only shows that an ingredient contains the nutrient.
 */
type TermKind = 'name' | 'form' | 'compound';

export interface NutrientTerm {
  nutrientId: string;
  kind: TermKind;
}

/** The most words that a term is printed in: `Co Enzyme Q 10`. */
const MAX_TERM_WORD_COUNT = 4;
/** A run of letters and digits in lower-case text. */
const WORD = /[a-z\d\u00c0-\uffff]+/g;
/** `vitamin` in French and Spanish. */
const TRANSLATED_VITAMIN = /\bvitamin[ae](?= [a-z]{1,2}\d*\b)/g;
/** The `vitamin` of a key that is also printed without it: `B12`, `D3`. */
const OPTIONAL_VITAMIN_PREFIX = /^vitamin(?=[a-z]\d)/;

export function splitLabelWords(text: string): string[] {
  const words = removeAccents(text)
    .toLowerCase()
    .replace(TRANSLATED_VITAMIN, 'vitamin')
    .replaceAll('α', 'alpha')
    .replaceAll('β', 'beta')
    .match(WORD);
  return words ?? [];
}

/** Keys have no separators, so that `B-12`, `B 12` and `B12` are one term. */
export function toKey(...texts: string[]): string {
  return splitLabelWords(texts.join(' ')).join('');
}

function listTermEntries(
  kind: TermKind,
  termsByNutrientId: Record<string, Record<string, string[]>>,
): [string, NutrientTerm][] {
  return Object.entries(termsByNutrientId).flatMap(
    ([nutrientId, termsByLanguage]) =>
      Object.values(termsByLanguage)
        .flat()
        .map(term => toKey(term))
        .flatMap(key => [
          key,
          key.replace('vitamin', 'vit'),
          key.replace(OPTIONAL_VITAMIN_PREFIX, ''),
        ])
        .map((key): [string, NutrientTerm] => [key, { nutrientId, kind }]),
  );
}

/** A form takes precedence over the aliases of `NUTRIENTS`, which include forms. */
const termsByKey = new Map([
  ...listTermEntries(
    'name',
    Object.fromEntries(
      NUTRIENTS.map(({ id, name, aliases }) => [
        id,
        { en: [name, ...aliases] },
      ]),
    ),
  ),
  ...listTermEntries('name', labelNutrientTerms.name),
  ...listTermEntries('form', labelNutrientTerms.form),
  ...listTermEntries('compound', labelNutrientTerms.compound),
]);

const termEntriesByNutrientId = groupBy(
  [...termsByKey],
  ([, term]) => term.nutrientId,
);

/** The keys of the nutrient's names, forms and compounds. */
export function listTermKeys(nutrientId: string): string[] {
  return (termEntriesByNutrientId[nutrientId] ?? []).map(([key]) => key);
}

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
