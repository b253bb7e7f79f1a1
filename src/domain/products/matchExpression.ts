import { compact, uniq } from 'es-toolkit/array';
import { LABEL_DETAIL_WORDS, stemWord } from '../common/searchWords';

/** Words that people add to a brand or a pack, and that its record may lack. */
const OPTIONAL_STEMS = [
  ...LABEL_DETAIL_WORDS,
  ...'brand company count ct foods formulas health herbs inc laboratories labs naturals nutrition pharmacy research signature vitamins'.split(
    ' ',
  ),
].map(stemWord);

const ABBREVIATION = /^[a-z]{3,5}$/;

export interface QueryTerm {
  word: string;
  isPrefix: boolean;
  /** Indexed words that may stand in for `word`. */
  corrections: string[];
}

/** `b1` is no start of `b12`, and the letter of `vitamin d` is no start of `daily`. */
function canBePrefix(word: string, previousWord?: string): boolean {
  return (
    !/^[bdk]\d/.test(word) && !(word.length === 1 && previousWord === 'vitamin')
  );
}

/** With `prefixes` set to `all`, a word before the last is a prefix only if it can be an abbreviation. */
export function createQueryTerms(
  words: readonly string[],
  prefixes: 'none' | 'last' | 'all',
): QueryTerm[] {
  return words.map((word, index) => {
    const isIncluded =
      index === words.length - 1
        ? prefixes !== 'none'
        : prefixes === 'all' && ABBREVIATION.test(word);
    return {
      word,
      isPrefix: isIncluded && canBePrefix(word, words[index - 1]),
      corrections: [],
    };
  });
}

export function isOptionalTerm({ word, isPrefix }: QueryTerm): boolean {
  return OPTIONAL_STEMS.some(
    stem => stem === stemWord(word) || (isPrefix && stem.startsWith(word)),
  );
}

export function isNumberTerm({ word }: QueryTerm): boolean {
  return /^\d/.test(word);
}

/** `mega` and `food` also match `megafood`. */
function joinTerms(left?: QueryTerm, right?: QueryTerm): string | null {
  if (!left || !right || /\d/.test(left.word + right.word)) {
    return null;
  }
  return `"${stemWord(left.word + right.word)}"${right.isPrefix ? '*' : ''}`;
}

/** An FTS5 query that requires every term. Words hold only letters, digits and points, so quotes need no escaping. */
export function formatMatchExpression(terms: readonly QueryTerm[]): string {
  return terms
    .map((term, index) => {
      const alternatives = compact([
        `"${stemWord(term.word)}"`,
        term.isPrefix && `"${term.word}"*`,
        ...term.corrections.map(correction => `"${correction}"`),
        joinTerms(terms[index - 1], term),
        joinTerms(term, terms[index + 1]),
      ]);
      return `(${uniq(alternatives).join(' OR ')})`;
    })
    .join(' AND ');
}
