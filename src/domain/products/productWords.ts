import { uniq, windowed } from 'es-toolkit/array';
import { splitSearchWords, stemWord } from '../common/searchWords';

/** Units and conjunctions, which are neither indexed nor searched. */
const STOP_WORDS = 'iu g mg mcg ug ml and with plus the of for by'.split(' ');
const GROUPING_SEPARATOR = /(\d)(?:,| (?=000))(?=\d{3}(?!\d))/g;
const INITIALISM = /\b[a-z](?:\.[a-z]\b)+/gi;
const VITAMIN_CODE = /^([bdk])\d+$/;
/** A word this short is also indexed joined to its neighbor: `Co Q` as `coq`. */
const MAX_FRAGMENT_LENGTH = 2;
/** Each group's words are indexed together. */
const SYNONYM_GROUPS = [
  ['dr', 'doctor'],
  ['st', 'saint'],
  ['gummy', 'gummie'],
  ['kid', 'children'],
  ['multi', 'multivitamin'],
  ['coq', 'coenzymeq'],
];

/** The searchable words of a query or a name. `5,000` is `5000`, and `O.N.E.` is `one`. */
export function splitProductWords(text: string): string[] {
  const joinedText = text
    .replace(GROUPING_SEPARATOR, '$1')
    .replace(INITIALISM, letters => letters.replaceAll('.', ''));
  return splitSearchWords(joinedText)
    .filter(word => !STOP_WORDS.includes(word))
    .map(word => word.replaceAll(',', '.'));
}

export function splitStems(text: string): string[] {
  return splitProductWords(text).map(stemWord);
}

function listWordPairs(words: readonly string[]): string[][] {
  return windowed(words, 2).filter(pair => !/\d/.test(pair.join('')));
}

/** `d3` is also found by `vitamin d`. */
function listVariants(stem: string): string[] {
  const vitaminLetter = VITAMIN_CODE.exec(stem)?.[1];
  return vitaminLetter
    ? [stem, 'vitamin', vitaminLetter]
    : (SYNONYM_GROUPS.find(group => group.includes(stem)) ?? [stem]);
}

/** The words under which a product is found. `details` holds its form and strength. */
export function listIndexWords(
  brand: string,
  name: string,
  details: string,
): string[] {
  const brandWords = splitProductWords(brand);
  const nameWords = splitProductWords(name);
  const joinedWords = [
    brandWords.slice(0, 3),
    ...listWordPairs(brandWords),
    ...listWordPairs(nameWords).filter(pair =>
      pair.some(word => word.length <= MAX_FRAGMENT_LENGTH),
    ),
  ].map(words => words.join(''));
  return uniq(
    [...brandWords, ...nameWords, ...joinedWords, ...splitProductWords(details)]
      .map(stemWord)
      .flatMap(listVariants),
  );
}
