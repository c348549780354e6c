import { normalizeSearchText } from '@phone-shop/domain';

const SPECIFICATION_PATTERNS = [
  /\b\d{1,2} ?(gb)? ?[/+] ?(32|64|128|256|512) ?(gb)?\b/g, // 8/256
  /\b\d+ ?(gb|tb|mm|mah)\b/g,
  /\b(64|128|256|512)g?\b/g,
  /% ?\d+|\d+%/g, // battery health
];

/** A network generation, a series letter with its number ("a54"), a number, or a word in any script. */
const TOKEN_PATTERN = /\b[45]g\b|(\b[a-z])?\d+(\.\d+)?|[a-z]+|[\u0400-\u1fff\u3040-\ud7af]+/g;

/** Folds case and spelling, and removes specifications that are not part of a model's name. */
export function normalizeModelText(text: string): string {
  return SPECIFICATION_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ' '),
    normalizeSearchText(text).replace(/[_()]/g, ' '),
  )
    .replace(/\+/g, ' plus ')
    .replace(/(\d),(\d)\b/g, '$1.$2')
    .replace(/\b4\.5g\b|\blte\b/g, '4g')
    .replace(/([45]g)\b/g, ' $1')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/\b(generation|gen|nesil|inch|inc)\b/g, ' ');
}

/** A leading letter stays with its number, which separates "Redmi A5" from "Redmi 5A". */
export function splitTokens(normalizedText: string): string[] {
  const joinedText = normalizedText.replace(/\b([a-z])[ -]+(?=\d)(?![45]g\b)/g, '$1');
  return joinedText.match(TOKEN_PATTERN) ?? [];
}

export function tokenizeName(name: string): string[] {
  return splitTokens(normalizeModelText(name));
}
