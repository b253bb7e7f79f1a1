/** Every line terminator, including those of PDF and spreadsheet exports. */
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Soft hyphens, zero-width characters, direction marks and byte order marks. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Typographic hyphens, dashes and the minus sign. */
const DASH = /[\u2010-\u2015\u2212]/g;
/** Subscript digits and full-width ASCII. NFKC on all text would turn footnote `¹` into a digit. */
const COMPATIBILITY_CHARACTER = /[\u2080-\u2089\uff01-\uff5e]/g;
/** Footnote symbols other than `*`, `†` and `‡`, including superscript digits. */
const RARE_FOOTNOTE_MARK = /[°§¶♢◊♦¤^¹²³\u2070-\u2079]/g;
/** Unicode spaces, trademark signs, bullets and double quotes. */
const SPACE_EQUIVALENT = /[^\S\n\t]|[®™©•▪●"“”]/g;
/** Table borders and dot leaders. */
const COLUMN_SEPARATOR = /[|…]|\.{2,}|\.(?: \.){2,}|·(?: ?·)+|_+/g;
/** Two or more spaces or tabs that are not indentation. */
const INNER_WHITESPACE = /(\S)([ \t]{2,})/g;
/** A name whose number could be read as part of the amount: `B 12 500 mcg`. */
const SPACED_NAME_NUMBER =
  /\b(b|mk|omega|q|coq|d(?= 3 \d+ ?(?:mc|µ)g)|k(?= [12] (?!000))) (\d{1,2})(?=,? [\d-])/gi;

/** A comma between a name's number and its amount, as in CSV: `B12,500 mcg`. */
const COMMA_AFTER_NAME_NUMBER = /\b((?:[bdkq]|coq)-?\d{1,2}),(?=\d)/gi;
/** A hyphen between a vitamin and its amount: `D3-1000 IU`. */
const HYPHEN_AFTER_VITAMIN =
  /\b(vitamin [acdek]|[bdk]\d{1,2})-(?=\d[\d,]+ ?(?:iu|mc?g)\b)/gi;
/** The Swiss thousands separator: `2'500`. */
const APOSTROPHE_IN_NUMBER = /(\d)['’](?=\d{3}(?!\d))/g;
/** What joins a whole number to its fraction: `1-1/2`, `1 and 1/2`. */
const FRACTION_SEPARATOR = /(?<!\/)(\d)(?:-| and )(?=[1-3]\/[2-4]\b)/gi;
/** A slash for "per": `1000 IU/drop`. */
const SLASH_BEFORE_BASIS =
  /(g|iu) ?\/ ?(?=capsule|tablet|softgel|gummy|drop|scoop|ml\b)/gi;
/** The small capitals of stereochemical prefixes. */
const SMALL_CAPITAL = /[ᴅʟ]/g;

/** Reduces typographic variants to one spelling. Keeps indentation and letter case. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(DASH, '-')
    .replace(SMALL_CAPITAL, letter => (letter === 'ᴅ' ? 'd' : 'l'))
    .replace(COMPATIBILITY_CHARACTER, character => character.normalize('NFKC'))
    .replace(RARE_FOOTNOTE_MARK, '*')
    .replace(SPACE_EQUIVALENT, ' ')
    .replace(COLUMN_SEPARATOR, '\t')
    .replace(
      INNER_WHITESPACE,
      (_match, character: string, whitespace: string) =>
        character + (whitespace.includes('\t') ? '\t' : ' '),
    )
    .replace(HYPHEN_AFTER_VITAMIN, '$1 ')
    .replace(APOSTROPHE_IN_NUMBER, '$1')
    .replace(FRACTION_SEPARATOR, '$1 ')
    .replace(SLASH_BEFORE_BASIS, '$1 per ')
    .replace(SPACED_NAME_NUMBER, '$1-$2')
    .replace(COMMA_AFTER_NAME_NUMBER, '$1\t')
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n');
}

/** Any run of spaces, tabs and line breaks. */
const WHITESPACE = /\s+/g;

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE, ' ').trim();
}
