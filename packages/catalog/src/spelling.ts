import { distance } from 'fastest-levenshtein';
import { getCatalogIndex } from './catalog-index';
import { normalizeModelText, splitTokens } from './tokens';

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;
const MAX_COMPOUND_LENGTH = 24;

/** Abbreviations, and Turkish phonetic spellings that edit distance does not reach. */
const SYNONYMS = new Map(
  Object.entries({
    ip: 'iphone',
    iph: 'iphone',
    ayfon: 'iphone',
    iwatch: 'apple watch',
    sam: 'samsung',
    galaksi: 'galaxy',
    saomi: 'xiaomi',
    siyomi: 'xiaomi',
    pm: 'pro max',
    maks: 'max',
    arti: 'plus',
    layt: 'lite',
    light: 'lite',
    not: 'note',
    seri: 'series',
    por: 'pro',
    tablet: 'tab',
  }),
);

/** Colours, conditions and sales terms, which describe a device and not its model. */
export const DESCRIPTIVE_WORDS = new Set(
  `siyah beyaz gri gumus altin mavi lacivert yesil mor pembe kirmizi turuncu sari krem titanyum
  grafit uzay gece yarisi naturel renk black white gray grey silver gold rose blue green purple pink
  red orange yellow titanium graphite midnight starlight space natural sifir ikinci el temiz
  yenilenmis kutulu kutusuz faturali garantili hatasiz ciziksiz kayitli kayitsiz yurtdisi yurtici
  tr yd pil batarya hafiza ram cep telefon telefonu akilli cihaz model used refurbished
  smartphone dual duos sim ds cift hatli wifi wi fi gps cellular`.split(/\s+/),
);

/** Splits "promax" into "pro max". Returns null if `word` is not a sequence of known words. */
function splitCompound(word: string, vocabulary: Set<string>): string | null {
  if (vocabulary.has(word)) {
    return word;
  }
  for (let length = word.length - 1; length >= 1; length--) {
    const head = word.slice(0, length);
    const tail = word.slice(length);
    if (!vocabulary.has(head)) {
      continue;
    }
    // Almost any word is a sequence of one- and two-letter words, so one part must be longer.
    if (head.length < 3) {
      return tail.length >= 3 && vocabulary.has(tail) ? `${head} ${tail}` : null;
    }
    const splitTail = splitCompound(tail, vocabulary);
    if (splitTail) {
      return `${head} ${splitTail}`;
    }
  }
  return null;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Levenshtein distance, except that a transposition counts as one edit. */
function countEdits(word: string, knownWord: string): number {
  const editCount = distance(word, knownWord);
  return editCount === 2 && sortLetters(word) === sortLetters(knownWord) ? 1 : editCount;
}

function findSimilarWord(word: string, vocabulary: Set<string>, editCount: 1 | 2): string | null {
  const minLength = editCount === 1 ? MIN_CORRECTED_LENGTH : MIN_TWO_EDIT_LENGTH;
  for (const knownWord of vocabulary) {
    if (knownWord.length >= minLength && countEdits(word, knownWord) === editCount) {
      return knownWord;
    }
  }
  return null;
}

function correctWord(word: string, isBeforeNumber: boolean): string {
  const { vocabulary } = getCatalogIndex();
  const synonym = SYNONYMS.get(word);
  if (synonym) {
    return synonym;
  }
  const isKnown = vocabulary.has(word) || DESCRIPTIVE_WORDS.has(word);
  if (isKnown || word.length < 3 || word.length > MAX_COMPOUND_LENGTH) {
    return word;
  }
  const compound = splitCompound(word, vocabulary);
  const similarWord = findSimilarWord(word, vocabulary, 1);
  // The last letter is a series letter in "galaxys23", but a typing error in "galaxyy s23".
  const isCompoundLikelier = isBeforeNumber || !/ [a-z]$/.test(compound ?? '');
  const correction = isCompoundLikelier ? (compound ?? similarWord) : (similarWord ?? compound);
  return correction ?? findSimilarWord(word, vocabulary, 2) ?? word;
}

/** Tokenizes typed text. Words are corrected; numbers and series letters never are. */
export function tokenizeQuery(text: string): string[] {
  const correctedText = normalizeModelText(text)
    .replace(/\b(i|real|red) (phone|pad|me|mi)\b/g, '$1$2')
    .replace(
      /([a-z]+)(\d?)/g,
      (_match, word: string, digit: string) => correctWord(word, digit !== '') + digit,
    );
  return splitTokens(correctedText);
}
