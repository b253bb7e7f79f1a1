import { isWithinEditDistance } from '../../common/spelling';
import { findNameBySource } from '../names/misreadNames';
import { isKnownName } from '../names/nutrientNames';
import { findCertainName, isVitaminWord } from '../names/similarNames';
import { collapseWhitespace, normalizeText } from '../text/normalizeText';
import { hasQuantity } from '../text/quantities';
import { removeAccents } from '../text/wording';

/** Misreadings that have one meaning on a label, applied in order. */
const REPLACEMENTS: [RegExp, string][] = [
  // Rules and borders.
  [/[~=«»‘`]|(?:^|\s)[-'.,:;!\\]+(?=\s|$)|^[-'’:;!]+/g, ' '],
  // Units, and the bracket that closes a second amount.
  [/(\d)(?:\.| [)}])(?=m[ce]?g\b)/g, '$1 '],
  [/([\dOS]) ?(?:m|rn)(?:ce|ec|[ceoadt¢])[gq9aocpy](?![a-z])/g, '$1 mcg'],
  [/([\dOS]) ?mc[a-z]?9?(?![a-z\d])/g, '$1 mcg'],
  [/([\dOS]) ?(?:m[q9aocepi]?|[rit]ng|mg[qge])(?![a-zß-ÿL\d])/g, '$1 mg'],
  [/(\d) ?[1Il!/[][Il]?U(?![a-z])/g, '$1 IU'],
  [/(\d) ?U(?![a-z])/g, '$1 IU'],
  [/(\([\d,]+) [1I][0OUV]\)/g, '$1 IU)'],
  [/(mcg ?)[DO0]F[EF]?\b/g, '$1DFE'],
  [/(mcg ?)R[A4]?[EF]\b/g, '$1RAE'],
  [/^(\d[^()]{2,16}\(\d[^()%]{1,12})$/, '$1)'],
  // A space beside a thousands separator, and a leader read as letters.
  [/(\d)(?: ,|, (?=\d{3}%))(\d{3})/g, '$1,$2'],
  [/(mc?g|IU) [a-z]{1,3} (?=<?\d[\d,.]*%)/g, '$1 '],
  // A title with wide letter spacing.
  [/^S ?u ?p ?p ?[lI] ?e ?m ?e ?n ?t/, 'Supplement'],
  // The serving size caption.
  [/^(?:\w{0,5}ing |Ser\w{0,4} )?Si?ze?\b(?=:? ?[\dIl]|:?$)/i, 'Serving Size'],
  [/(?<=Size:? )[Il]\b/, '1'],
  // A dagger.
  [/(g|U|%|\)) ?(?:[+t†f]{1,2}|if|[TI1])$/g, '$1 †'],
  // The bracket before a source.
  [/(?:^| )(?:[lfijt{[]as:?|@[sS]) |\([@248][sS] /g, ' (as '],
  [/^([A-Z][^(]*)[lfijtg]as (?=[^(]*\))/, '$1 (as '],
  [/\(a[sS](?=[A-Z])/g, '(as '],
  // The narrow first letter of iron.
  [/^\s*[\\/{[(1jt]?ron\b/, 'Iron'],
  // A vitamin's name: cut off, or with a misread letter or number.
  [/^(?:i?t)?a?m?in(?= [A-EK]\d{0,2}\b)/, 'Vitamin'],
  [/(amin [CK])[ck]\b/g, '$1'],
  [/(amin)n?k?([A-EK]\d{0,2})\b/g, '$1 $2'],
  [/(amin) £/g, '$1 E'],
  [/\bB[iIl]2\b/g, 'B12'],
  [/(amin) 8-?(12|[12356])\b(?! ?m)/g, '$1 B$2'],
  [/(amin [DK])[^\d\s(-](?=\s|$)/g, '$1'],
  // `H` is biotin's rare name or a misread letter, which the percentage decides.
  [/(amin) H\b/, '$1'],
];

/** A number before a unit or a percent sign, with letters that resemble digits or a space for its point. */
const MISREAD_NUMBER =
  /(?<![\w.,-])(?:0 \d{1,2}|[\dOoDSsIilBTZz][\dOoSsIilB.,]{0,6})(?= ?(?:mc?g|IU)\b|%)/g;
/** One 5 that was read both as a digit and as a letter. */
const DOUBLED_FIVE = /5S|S5/gi;
/** A cell whose decimal point touches a rule: `1-7 mg`. */
const HYPHEN_AS_POINT = /(?<=^\d)-(?=\d ?mc?g$)/;
const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  S: '5',
  s: '5',
  I: '1',
  i: '1',
  l: '1',
  Z: '2',
  z: '2',
  T: '7',
  B: '8',
  ' ': '.',
};
/** A cell's number (group 1), and a few characters where its unit or its percent sign was. */
const ILLEGIBLE_UNIT =
  /^(\d[\d.,]*)(?: ?[a-z]{1,3}| 1[01]?| 9)(?= [\d,]+%$|$)/i;
/** `|U`, whose bar `normalizeText` would take for a table's border. */
const BAR_IN_UNIT = /\|U\b/g;
/** A unit, in which recognition takes specks and rules for accents. */
const SHORT_WORD_AFTER_NUMBER = /\d ?[^\d\s]{1,3}(?!\S)/g;
/** The words before a name's bracket or amount. */
const LEADING_WORDS = /^[^\d([,]*[^\d([,.\s]/;
/** A rule or a border that was read as a short word. */
const STRAY_LETTERS = /(?:^| )(?!as\b|no\b|of\b)[a-z]{1,2}(?= |$)/g;
/** A short name (group 1) and its source (group 2). */
const NAME_WITH_SOURCE = /^([^(]{2,24}?) ?((?:\(|\bas |\bfrom ).*)/;
const BRAND_WORD = /^\S{4,} (?=Vitamin )/;
const CAPTION_WORDS = ['Supplement', 'Serving', 'Servings'];

function correctCaptionWord(word: string): string {
  const isCaption = (caption: string): boolean =>
    isWithinEditDistance(word, caption, caption.length > 8 ? 2 : 1);
  return CAPTION_WORDS.includes(word)
    ? word
    : (CAPTION_WORDS.find(isCaption) ?? word);
}

function correctLeadingName(text: string): string {
  const name = LEADING_WORDS.exec(text)?.[0] ?? '';
  if (name.length < 3 || name.length > 20 || isKnownName(name)) {
    return text;
  }
  const [firstWord = '', secondWord = ''] = text.split(' ');
  if (/^[A-EK8]/.test(secondWord) && isVitaminWord(firstWord)) {
    return `Vitamin${text.slice(firstWord.length)}`;
  }
  const cleanName = collapseWhitespace(name.replace(STRAY_LETTERS, ' '));
  const correctedName = isKnownName(cleanName)
    ? cleanName
    : findCertainName(name);
  return (correctedName ?? name) + text.slice(name.length);
}

function correctNameBySource(text: string): string {
  const [, name, source] = NAME_WITH_SOURCE.exec(text) ?? [];
  if (!name || !source || isKnownName(name)) {
    return text;
  }
  const correctedName = findNameBySource(name.replace(BRAND_WORD, ''), source);
  return correctedName ? `${correctedName} ${source}` : text;
}

/** Repairs the units, brackets and names of recognized text. Leaves its digits unchanged. */
export function correctText(text: string): string {
  const correctedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeText(
      text
        .replace(BAR_IN_UNIT, 'IU')
        .replace(SHORT_WORD_AFTER_NUMBER, removeAccents),
    ),
  );
  return correctNameBySource(
    correctLeadingName(
      collapseWhitespace(correctedText).replace(/^S\w+/, correctCaptionWord),
    ),
  );
}

/** Replaces the letters in a number (`S00 mg`), and removes an illegible unit. Such a number needs confirmation. */
export function correctDigits(text: string): string {
  const correctedText = text
    .replace(HYPHEN_AS_POINT, '.')
    .replace(MISREAD_NUMBER, number =>
      Array.from(
        number.replace(DOUBLED_FIVE, '5'),
        character => DIGITS_BY_LETTER[character] ?? character,
      ).join(''),
    );
  return correctedText.replace(ILLEGIBLE_UNIT, (cell, number: string) =>
    hasQuantity(cell) ? cell : number,
  );
}
