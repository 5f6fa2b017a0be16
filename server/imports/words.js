/** The words of a text, without letter case, accents or punctuation. */
export const wordsOf = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];

export const spellingOf = text => wordsOf(text).join(' ');
