import { getNutrient } from '../../nutrients/nutrients';
import { createAlternation, WORDING } from '../text/wording';
import {
  matchTerms,
  splitLabelWords,
  type NutrientTerm,
} from './nutrientTerms';

/** Leading words that do not change what is measured, including stereochemical prefixes. */
const NEUTRAL_PREFIX = new RegExp(
  `^(?:(?:total|elemental|natural|pure|organic|vegan|buffered|preformed|and|with|of|which|davon|dont|(?:provid|yield|contain|includ|supply)(?:ing|e?s)|${createAlternation(WORDING.equivalentTo)}|standardized to|min|minimum|d|l|dl|r|6s|5) )+`,
);
/** A trailing word that does not change what is measured. */
const NEUTRAL_SUFFIX =
  / (?:total|elemental|usp|dfe|activity|isomers|ethyl esters?|omega 3)$/;
/** Marks a name as that of a mixture or a carrier, which weighs more than the substance in it. */
const MIXTURE_MARKER =
  /[,&+/%:]|\b(?:and|plus|with|blend|complex|matrix|extract|oil|conjugated|no|non|other|than)\b/i;
/** Marks a substance's row as one of its sources: `Natural caffeine`. */
const ORIGIN_WORD = /\b(?:natural|organic)\b/i;
/** The most words of a brand or adjective before a substance: `Lutemax 2020 Lutein`. */
const MAX_QUALIFIER_WORD_COUNT = 3;
/** Calories, fats and sugars, which the app leaves out. */
const OMITTED_NAME = new RegExp(
  `^(?:(?:total|added|other|net|of which|davon|dont|calories from|(?:polyun|monoun)?saturated|sat|trans) )*${createAlternation(WORDING.omittedNames)}$`,
);
/** Ingredients that have a %DV and are not summed. */
const MACRONUTRIENT_NAME =
  /^(?:(?:total|dietary|(?:in)?soluble) )?(?:fib(?:er|re)|protein|salt)$/i;

export function isOmittedName(baseName: string): boolean {
  return OMITTED_NAME.test(splitLabelWords(baseName).join(' '));
}

export function isMacronutrientName(baseName: string): boolean {
  return MACRONUTRIENT_NAME.test(baseName) || isOmittedName(baseName);
}

/** True for EPA, caffeine and the other summed substances without a Daily Value. */
export function isSubstance(nutrientId: string): boolean {
  return getNutrient(nutrientId).category === 'other';
}

/**
 * The nutrient whose amount a row named `baseName` states. Null for any other
 * name, including a compound such as `Magnesium citrate`.
 */
export function identifyNutrient(baseName: string): NutrientTerm | null {
  const coreName = splitLabelWords(baseName)
    .join(' ')
    .replace(NEUTRAL_PREFIX, '')
    .replace(NEUTRAL_SUFFIX, '');
  const terms = matchTerms(coreName.split(' '));
  const qualifierWordCount = terms.findIndex(Boolean);
  const firstTerm = terms[qualifierWordCount];
  if (!firstTerm) {
    return null;
  }
  const { nutrientId } = firstTerm;
  const hasOnlySynonyms = terms
    .slice(qualifierWordCount)
    .every(term => term?.nutrientId === nutrientId && term.kind !== 'compound');
  if (!hasOnlySynonyms) {
    return null;
  }
  if (qualifierWordCount === 0) {
    return isSubstance(nutrientId) && ORIGIN_WORD.test(baseName)
      ? { nutrientId, kind: 'form' }
      : firstTerm;
  }
  return isSubstance(nutrientId) &&
    qualifierWordCount <= MAX_QUALIFIER_WORD_COUNT &&
    !MIXTURE_MARKER.test(baseName)
    ? { nutrientId, kind: 'form' }
    : null;
}

export function isKnownName(baseName: string): boolean {
  return isMacronutrientName(baseName) || identifyNutrient(baseName) !== null;
}

export function listMentionedNutrientIds(text: string): string[] {
  return matchTerms(splitLabelWords(text)).flatMap(term =>
    term ? [term.nutrientId] : [],
  );
}
