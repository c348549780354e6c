import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { StoreTables } from '../tables';
import { stripImeiFormatting } from '../values/identifiers';
import { buildContainsCondition, splitSearchWords } from '../values/search-text';

const MIN_IDENTIFIER_FRAGMENT_LENGTH = 4;

const builder = expressionBuilder<StoreTables, 'device'>();

function parseStorageWord(word: string): number | null {
  const match = /^(\d{1,4})(gb|tb)?$/.exec(word);
  return match && Number(match[1]) * (match[2] === 'tb' ? 1024 : 1);
}

function buildWordCondition(word: string, isOnlyWord: boolean): Expression<SqlBool> {
  const conditions = [buildContainsCondition('device.searchText', word)];
  // In "iphone 13", the 13 is part of the model and must not match every IMEI that contains it.
  if (isOnlyWord || word.length >= MIN_IDENTIFIER_FRAGMENT_LENGTH) {
    conditions.push(buildContainsCondition('device.identifierText', word));
  }
  const storageGb = parseStorageWord(word);
  if (storageGb !== null) {
    conditions.push(builder('device.storageGb', '=', storageGb));
  }
  return builder.or(conditions);
}

/** Matches every word of `search`, in any order, against the model, identifiers and storage. */
export function buildDeviceSearchCondition(search: string): Expression<SqlBool> {
  const imeiDigits = stripImeiFormatting(search);
  const isFormattedImei = /^\d{7,}$/.test(imeiDigits);
  const words = isFormattedImei
    ? [imeiDigits]
    : splitSearchWords(search.replace(/(\d)\s+([gt]b)\b/gi, '$1$2'));
  return builder.and(words.map((word) => buildWordCondition(word, words.length === 1)));
}
