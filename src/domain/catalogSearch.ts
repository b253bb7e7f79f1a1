import Fuse from 'fuse.js';
import type {
  CatalogCategory,
  CatalogItem,
  CatalogMatch,
} from '../types/catalog.type';
import { CATALOG_ITEMS, getCatalogItem } from './catalog';

const COMMON_CATALOG_IDS = [
  'vitamin-d3',
  'multivitamin',
  'magnesium-glycinate',
  'fish-oil',
  'vitamin-c',
  'vitamin-b12',
  'creatine',
  'zinc-picolinate',
  'probiotic',
  'iron-bisglycinate',
  'calcium-citrate',
  'melatonin',
];

/** A lower rank sorts first. */
const RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, none: 4 };

/** Shorter query words match only at the start of a word. */
const MIN_SUBSTRING_LENGTH = 3;
/** The share of a word's characters that may be wrong. */
const FUZZY_THRESHOLD = 0.25;
const MAX_FUZZY_LENGTH_DIFFERENCE = 2;
/** Bounds the work of fuse.js. It equals the longest valid supplement name. */
const MAX_FUZZY_QUERY_LENGTH = 80;

/** Units, forms and other words of a label that identify no product. */
const LABEL_DETAIL_WORDS = [
  'iu g mg mcg ug ml billion cfu',
  'tablets capsules softgels gummy gummies lozenges drops pills powder liquid',
  'chewable extract root organic supplements and with plus',
].flatMap(line => line.split(' '));

/** The name or one alias of an item. */
interface SearchTerm {
  alias: string | null;
  /** Each word preceded by a space: ` fish oil`. */
  spacedText: string;
  /** The words without separators: `fishoil`. */
  compactText: string;
}

interface IndexEntry {
  item: CatalogItem;
  /** The name, then the aliases. */
  terms: SearchTerm[];
  /** The `spacedText` of all terms, concatenated. */
  spacedText: string;
  /** The `compactText` of all terms, separated by spaces. */
  compactText: string;
}

interface RankedMatch {
  match: CatalogMatch;
  rank: number;
  isRankedByAlias: boolean;
}

/** The distinct words of all names and aliases. */
interface Vocabulary {
  words: Set<string>;
  fuse: Fuse<string>;
}

let searchIndex: IndexEntry[] | undefined;
let vocabulary: Vocabulary | undefined;

/** Lowercase words and numbers, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’`´]/g, '');
  return plainText.match(/[a-z]+|\d+([.,]\d+)*/g) ?? [];
}

/** Like `splitWords`, with one spelling per vitamin: "vit B-12" is `vitamin`, `b12`. */
function splitSearchWords(text: string): string[] {
  return splitWords(text)
    .join(' ')
    .replace(/\bvit(?:amin)?([b-ek]?)\b/g, 'vitamin $1')
    .replace(/\b(b \d\d?|[dk] \d)(?![\d.,]| 000)/g, code =>
      code.replace(' ', ''),
    )
    .split(' ')
    .filter(Boolean);
}

function listItemsCommonFirst(): CatalogItem[] {
  return [
    ...new Set([...COMMON_CATALOG_IDS.map(getCatalogItem), ...CATALOG_ITEMS]),
  ];
}

function createIndexEntry(item: CatalogItem): IndexEntry {
  const terms = [null, ...item.aliases].map((alias): SearchTerm => {
    const words = splitSearchWords(alias ?? item.name);
    return {
      alias,
      spacedText: ` ${words.join(' ')}`,
      compactText: words.join(''),
    };
  });
  return {
    item,
    terms,
    spacedText: terms.map(term => term.spacedText).join(''),
    compactText: terms.map(term => term.compactText).join(' '),
  };
}

function getSearchIndex(): IndexEntry[] {
  searchIndex ??= listItemsCommonFirst().map(createIndexEntry);
  return searchIndex;
}

function containsWord(spacedText: string, word: string): boolean {
  return spacedText.includes(
    word.length < MIN_SUBSTRING_LENGTH ? ` ${word}` : word,
  );
}

function getTermRank(term: SearchTerm, words: readonly string[]): number {
  const compactQuery = words.join('');
  if (term.compactText.startsWith(compactQuery)) {
    return term.compactText === compactQuery ? RANKS.exact : RANKS.prefix;
  }
  if (words.every(word => term.spacedText.includes(` ${word}`))) {
    return RANKS.wordPrefix;
  }
  return words.every(word => containsWord(term.spacedText, word))
    ? RANKS.substring
    : RANKS.none;
}

/**
 * Ranks `entry` by its best term. Words spread over several terms, as in
 * "K2 MK-7", match with `RANKS.none`.
 */
function matchEntry(
  entry: IndexEntry,
  words: readonly string[],
): RankedMatch | null {
  const termRanks = entry.terms.map(term => getTermRank(term, words));
  const rank = Math.min(...termRanks);
  if (
    rank === RANKS.none &&
    !words.every(word => containsWord(entry.spacedText, word))
  ) {
    return null;
  }
  const [nameRank] = termRanks;
  const bestAlias = entry.terms[termRanks.indexOf(rank)]?.alias ?? null;
  return {
    match: {
      item: entry.item,
      matchedAlias: nameRank === RANKS.none ? bestAlias : null,
    },
    rank,
    isRankedByAlias: bestAlias !== null,
  };
}

/**
 * One pattern per vitamin that `words` name, so that `b1` does not match
 * "B12" and `vitamin d` does not match "Daily vitamin".
 */
function listVitaminPatterns(words: readonly string[]): RegExp[] {
  return words.flatMap((word, index) => {
    if (/^[bdk]\d+$/.test(word)) {
      return new RegExp(` ${word}\\b`);
    }
    return word.length === 1 && words[index - 1] === 'vitamin'
      ? new RegExp(` vitamin ${word}\\d*\\b`)
      : [];
  });
}

function findMatches(words: readonly string[]): CatalogMatch[] {
  const [firstWord] = words;
  if (firstWord === undefined) {
    return [];
  }
  const vitaminPatterns = listVitaminPatterns(words);
  const rankedMatches = getSearchIndex()
    .filter(
      entry =>
        entry.compactText.includes(firstWord) &&
        vitaminPatterns.every(pattern => pattern.test(entry.spacedText)),
    )
    .flatMap(entry => matchEntry(entry, words) ?? []);
  const singleTermMatches = rankedMatches.filter(
    ({ rank }) => rank !== RANKS.none,
  );
  return (singleTermMatches.length > 0 ? singleTermMatches : rankedMatches)
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        Number(left.isRankedByAlias) - Number(right.isRankedByAlias),
    )
    .map(({ match }) => match);
}

/** Removes numbers, `LABEL_DETAIL_WORDS` (the last may be half typed) and plural endings. */
function removeLabelDetails(words: readonly string[]): string[] {
  return words
    .filter((word, index) => {
      const canBePartial =
        index === words.length - 1 && words[index - 1] !== 'vitamin';
      const isDetailWord = LABEL_DETAIL_WORDS.some(detailWord =>
        canBePartial ? detailWord.startsWith(word) : detailWord === word,
      );
      return !isDetailWord && !/^\d/.test(word);
    })
    .map(word => word.replace(/(...)s$/, '$1'));
}

function searchWords(
  words: readonly string[],
  category: CatalogCategory | null,
): CatalogMatch[] {
  const literalMatches = findMatches(words);
  const matches =
    literalMatches.length > 0
      ? literalMatches
      : findMatches(removeLabelDetails(words));
  return matches.filter(
    ({ item }) => category === null || item.category === category,
  );
}

function createVocabulary(): Vocabulary {
  const words = new Set(
    getSearchIndex().flatMap(entry => entry.spacedText.trim().split(' ')),
  );
  const fuse = new Fuse([...words], {
    threshold: FUZZY_THRESHOLD,
    includeScore: true,
  });
  return { words, fuse };
}

function getVocabulary(): Vocabulary {
  vocabulary ??= createVocabulary();
  return vocabulary;
}

function isKnownPrefix(word: string): boolean {
  return (
    LABEL_DETAIL_WORDS.some(detailWord => detailWord.startsWith(word)) ||
    getSearchIndex().some(entry => entry.spacedText.includes(` ${word}`))
  );
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2),
  );
}

/** The closest catalog word, or `word` itself when it is known or none is close. */
function correctSpelling(word: string): string {
  if (/\d/.test(word) || isKnownPrefix(word)) {
    return word;
  }
  const { words, fuse } = getVocabulary();
  // fuse.js counts a transposition as two errors, too many for "iorn".
  const transposition = listTranspositions(word).find(candidate =>
    words.has(candidate),
  );
  if (transposition) {
    return transposition;
  }
  // fuse.js matches substrings, so "zink" is as close to "zingiber" as to "zinc".
  const getLengthDifference = (candidate: string): number =>
    Math.abs(candidate.length - word.length);
  const [closest] = fuse
    .search(word)
    .filter(
      ({ item }) => getLengthDifference(item) <= MAX_FUZZY_LENGTH_DIFFERENCE,
    )
    .sort(
      (left, right) =>
        (left.score ?? 0) - (right.score ?? 0) ||
        getLengthDifference(left.item) - getLengthDifference(right.item),
    );
  return closest?.item ?? word;
}

/** The common items when `category` is null, else that whole category, common items first. */
export function listCommonItems(
  category: CatalogCategory | null,
): CatalogItem[] {
  return category === null
    ? COMMON_CATALOG_IDS.map(getCatalogItem)
    : listItemsCommonFirst().filter(item => item.category === category);
}

/**
 * Orders matches by `RANKS`, then names before aliases, then common items
 * first. Amounts and forms in `query` are ignored when no item has them.
 * A blank query matches nothing.
 */
export function searchCatalog(
  query: string,
  category: CatalogCategory | null,
): CatalogMatch[] {
  return searchWords(splitSearchWords(query), category);
}

/** `searchCatalog` after correcting each misspelled word. Too slow for every keystroke. */
export function searchCatalogFuzzy(
  query: string,
  category: CatalogCategory | null,
): CatalogMatch[] {
  return query.length > MAX_FUZZY_QUERY_LENGTH
    ? []
    : searchWords(splitSearchWords(query).map(correctSpelling), category);
}

/**
 * Literal `searchWords` for highlight-words-core, with the apostrophes and
 * separators that the search ignores. A single character appears only joined
 * to its neighbors, so that "vitamin a" does not highlight every "a".
 */
export function getHighlightWords(query: string): string[] {
  const words = splitSearchWords(query);
  const standaloneWords = words.filter(
    word => word.length > 1 || words.length === 1,
  );
  const possessives = standaloneWords.map(word => word.replace(/\Bs$/, "'s"));
  const wordPairs = words
    .slice(1)
    .flatMap((word, index) =>
      [' ', '-', ''].map(separator => [words[index], word].join(separator)),
    );
  return [...new Set([...standaloneWords, ...possessives, ...wordPairs])];
}
