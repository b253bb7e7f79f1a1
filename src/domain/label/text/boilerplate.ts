import { hasQuantity, listQuantities } from './quantities';
import { createWordPattern, WORDING } from './wording';

/** The title of the panel. */
export const PANEL_TITLE = new RegExp(
  `${createWordPattern(WORDING.panelTitles)}:?`,
  'i',
);
/** `Each capsule contains:` at the start of a line. */
const CONTENTS_HEADING = new RegExp(
  `^${createWordPattern(WORDING.each)} [^\\n]{1,40}${createWordPattern(WORDING.contains)} *(?::|$)`,
  'im',
);
const MAX_PRODUCT_NAME_AMOUNT_COUNT = 2;
const COLUMN_HEADING = createWordPattern(WORDING.columnHeadings);
/** `% NRV`, without the `%` of a row's percentage. */
const REFERENCE_HEADING = `(?<!\\d\\x20?)%\\x20?${createWordPattern(WORDING.referenceIntakes)}`;

/** `Percent Daily Values (DV)`, `% Daily Value` or `%DV`, without the `%` of a row's percentage. */
const DAILY_VALUE_TERM =
  '(?:the )?(?:percent |(?<!\\d\\x20?)% ?)?\\b(?:daily values?|dv\\b)(?: \\(%? ?dv\\))?';
/** Words of a column's population: `for adults and children 4 or more years of age`. */
const POPULATION =
  '[*†‡]{0,3} (?:for )?(?=adults|children|infants|pregnant)(?:(?:adults|children|infants|pregnant|lactating|women|and|or|more|older|over|under|up|to|through|years?|months|of|ages?|\\d{1,2}(?![\\d.,]* ?(?:%|m?c?g|iu)))\\b[\\x20&+/,-]{0,3}){1,14}';

/** Headings and footnotes. A space in these patterns also matches a line break. */
const BOILERPLATE_PHRASES = [
  PANEL_TITLE.source,
  REFERENCE_HEADING,
  'amounts? ?(?:per |/ ?)serving',
  '(?<=dfe\\W{0,4})1 mcg dfe = 0\\.[56] mcg (?:of )?folic acid',
  'each serving contains(?!:? \\d)',
  `${DAILY_VALUE_TERM} (?:are |is )?based (?:up)?on a 2[,.]?000[\\s-]calorie diet`,
  `${DAILY_VALUE_TERM} (?:has |have |is |are )?not (?:yet )?(?:been )?(?:established|determined)`,
  `no ${DAILY_VALUE_TERM} (?:has been )?established`,
  `(?<!\\d\\x20?%\\x20?)${DAILY_VALUE_TERM}(?:${POPULATION})?`,
  'th(?:is|ese) statements? ha(?:s|ve) not been evaluated by the (?:fda|food (?:and|&) drug administration)',
  'this product is not intended to diagnose, treat, cure,? or prevent any disease',
];
/** Any of `BOILERPLATE_PHRASES` with its trailing punctuation. */
const BOILERPLATE = new RegExp(
  `(?:${BOILERPLATE_PHRASES.join('|').replaceAll(' ', '\\s')})[.:]?[*†‡]{0,3}[ \\t]?`,
  'gi',
);
/** A line that holds nothing but column headings. A minimum count of 1 would compile the words twice. */
const COLUMN_HEADING_LINE = new RegExp(
  `^(?:[ \\t]?(?:${COLUMN_HEADING}|${createWordPattern(WORDING.referenceIntakes)}|per serving)\\*?){0,4}[ \\t:]{0,2}$`,
  'gim',
);
/** A heading inside a line: `Minerals:`. A plain `Ingredients:` starts prose instead. */
const SECTION_HEADING = new RegExp(
  `(?<!non-)(?!ingredient)${COLUMN_HEADING} ?: ?`,
  'gi',
);

/** Replaces each heading and %DV footnote by an empty line. */
export function removeBoilerplate(text: string): string {
  return text
    .replace(BOILERPLATE, '\n\n')
    .replace(COLUMN_HEADING_LINE, '')
    .replace(SECTION_HEADING, '\n\n');
}

/**
 * The index of the panel's title, or 0 when no amount follows a title. Text
 * before it, such as a product name, has amounts that may not be per serving.
 */
export function findPanelStartIndex(text: string): number {
  const titleIndex = PANEL_TITLE.test(text)
    ? text.search(PANEL_TITLE)
    : findContentsHeadingIndex(text);
  return titleIndex > 0 && hasQuantity(text.slice(titleIndex)) ? titleIndex : 0;
}

/** The heading serves as the title unless a table precedes it. Returns -1 without such a heading. */
function findContentsHeadingIndex(text: string): number {
  const index = text.search(CONTENTS_HEADING);
  return index > 0 &&
    listQuantities(text.slice(0, index)).length <= MAX_PRODUCT_NAME_AMOUNT_COUNT
    ? index
    : -1;
}
