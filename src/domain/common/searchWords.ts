/** Units, forms and other words of a label that identify no product. */
export const LABEL_DETAIL_WORDS = [
  'iu g mg mcg ug ml billion cfu',
  'tablets capsules softgels gummy gummies lozenges drops pills powder liquid',
  'chewable extract root organic supplements and with plus',
].flatMap(line => line.split(' '));

/** Lowercase words and numbers, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’`´]/g, '');
  return plainText.match(/[a-z]+|\d+([.,]\d+)*/g) ?? [];
}

/** Like `splitWords`, with one spelling per vitamin: "vit B-12" is `vitamin`, `b12`. */
export function splitSearchWords(text: string): string[] {
  return splitWords(text)
    .join(' ')
    .replace(/\bvitamin[ae] (?=[a-ek]\b(?! alpha))/g, 'vitamin ')
    .replace(/\bvit(?:amin)?([b-ek]?)\b/g, 'vitamin $1')
    .replace(/\b(b \d\d?|[dk] [1-3])(?![\d.,]| 000)/g, code =>
      code.replace(' ', ''),
    )
    .split(' ')
    .filter(Boolean);
}

/** Removes a plural or possessive ending. Other words of four letters are names, such as `Tums`. */
export function stemWord(word: string): string {
  return word.replace(/(.{4}|^(?:cap|eye|gel|hip|kid|men|oil|tab))s$/, '$1');
}

/** Removes numbers, `LABEL_DETAIL_WORDS` (the last may be half typed) and plural endings. */
export function removeLabelDetails(words: readonly string[]): string[] {
  return words
    .filter((word, index) => {
      const canBePartial =
        index === words.length - 1 && words[index - 1] !== 'vitamin';
      const isDetailWord = LABEL_DETAIL_WORDS.some(detailWord =>
        canBePartial ? detailWord.startsWith(word) : detailWord === word,
      );
      return !isDetailWord && !/^\d/.test(word);
    })
    .map(stemWord);
}
