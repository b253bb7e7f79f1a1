import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import labelWording from '../../../data/labelWording.json';

/** The spellings of one term, by language code. */
type Spellings = Record<string, string[]>;

export const WORDING = labelWording;

/** Pattern sources of word boundaries. `\b` treats an accented letter as a separator. */
const WORD_START = '(?<![a-zß-ÿ])';
export const WORD_END = '(?![a-zß-ÿ])';
const COMBINING_MARK = /[\u0300-\u036f]/g;

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARK, '');
}

function listSpellings(spellings: Spellings): string[] {
  return Object.values(spellings)
    .flat()
    .flatMap(spelling => [spelling, removeAccents(spelling)]);
}

/** Pattern source of the longest matching spelling, with or without its accents. */
export function createAlternation(...terms: Spellings[]): string {
  const spellings = [...new Set(terms.flatMap(listSpellings))].sort(
    (left, right) => right.length - left.length,
  );
  return `(?:${spellings.map(escapeRegExp).join('|').replaceAll(' ', '\\s')})`;
}

/** Like `createAlternation`, for whole words only. */
export function createWordPattern(...terms: Spellings[]): string {
  return WORD_START + createAlternation(...terms) + WORD_END;
}

/** Maps each lower-case spelling to the key of its term. */
export function indexSpellings<Key extends string>(
  terms: Record<Key, Spellings>,
): Map<string, Key> {
  return new Map(
    (Object.keys(terms) as Key[]).flatMap(key =>
      listSpellings(terms[key]).map((spelling): [string, Key] => [
        spelling,
        key,
      ]),
    ),
  );
}

/** Pattern source of `as` and `from`. */
export const SOURCE_WORD = createWordPattern(WORDING.sources);
