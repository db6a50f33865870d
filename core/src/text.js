/** Drops NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
export const storableText = (text) => text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');

/** Counts as a person would: an emoji is one character, not two. */
export const characterCount = (text) => [...text].length;

export const cutText = (text, max) =>
  text.length <= max ? text : [...text.slice(0, max * 2)].slice(0, max).join('');

// Letters whose accent or case Unicode does not split off.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** The form in which a search and its targets are compared: no case, no accents and single spaces. */
export const searchKey = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter]);

/** "1 bill", "2,300 bills". */
export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** Joins the parts that are known: "Marco · Table 7". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
