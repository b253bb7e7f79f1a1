import { windowed } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { CatalogMatch } from '../../types/catalog.type';
import {
  removeLabelDetails,
  splitSearchWords,
  stemWord,
} from '../common/searchWords';
import { getSearchIndex } from './searchIndex';
import { findMatches } from './searchRanking';
import { correctSpelling } from './searchSpelling';

const MAX_QUERY_WORD_COUNT = 12;
const MAX_PHRASE_WORD_COUNT = 4;
/** A shorter word of a brand often resembles an item by chance. */
const MIN_CORRECTED_WORD_LENGTH = 6;
/** These start the names of items, and also those of brands and unrelated products. */
const UNSPECIFIC_WORD =
  /^(.|american|asian|black|bone|daily|essential|green|liquid|mens?|natural|plant|red|sea|st|vitamins?|white|womens?|\d.*)$/;

/** The runs of consecutive `words`, longest first. */
function listPhrases(words: readonly string[]): string[][] {
  return range(MAX_PHRASE_WORD_COUNT, 0, -1).flatMap(length =>
    windowed(words, length),
  );
}

/** True when `phrase` is a name or alias, or its first words. */
function startsTerm(phrase: readonly string[]): boolean {
  const spacedPhrase = ` ${phrase.join(' ')}`;
  return getSearchIndex().some(
    entry =>
      entry.spacedText.includes(spacedPhrase) &&
      entry.terms.some(term =>
        `${term.spacedText} `.startsWith(`${spacedPhrase} `),
      ),
  );
}

function isSpecificPhrase(phrase: readonly string[]): boolean {
  return (
    removeLabelDetails(phrase).length > 0 &&
    (phrase.length > 1 || !UNSPECIFIC_WORD.test(phrase.join('')))
  );
}

function findPhraseMatches(words: readonly string[]): CatalogMatch[] {
  const phrase = listPhrases(words)
    .filter(isSpecificPhrase)
    .flatMap(candidate => [
      candidate,
      candidate.map(stemWord),
      ['vitamin', ...candidate],
    ])
    .find(startsTerm);
  return findMatches(phrase ?? []);
}

function splitQuery(query: string): string[] {
  return splitSearchWords(query).slice(0, MAX_QUERY_WORD_COUNT);
}

/** The items that the longest known phrase of `query` names. Other words, such as a brand, are ignored. */
export function searchCatalogIgnoringBrand(query: string): CatalogMatch[] {
  return findPhraseMatches(splitQuery(query));
}

/** `searchCatalogIgnoringBrand` after correcting each misspelled word. Too slow for every keystroke. */
export function searchCatalogFuzzyIgnoringBrand(query: string): CatalogMatch[] {
  return findPhraseMatches(
    splitQuery(query).map(word =>
      word.length < MIN_CORRECTED_WORD_LENGTH ? word : correctSpelling(word),
    ),
  );
}
