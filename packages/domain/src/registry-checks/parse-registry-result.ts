import { MAX_NOTE_LENGTH } from '../operations/schemas';
import { normalizeSearchText } from '../values/search-text';
import type { CheckedRegistryStatus } from './registry-statuses';

/** The first match wins, so a text that names a risk never reads as registered. */
const STATUS_PATTERNS: [CheckedRegistryStatus, RegExp][] = [
  ['cloned', /kopyalandigi|kopyalanmis|klonlan/],
  ['blocked', /kapatilmis/],
  ['unregistered', /kayit ?disi|kayit bulunamadi|kayitli degil/],
  ['refurbished', /yenilenmis(?!.{0,40}(degil|hayir|yok|bulunm))/],
  ['registered', /imei numarasi kayitli/],
];

const MODEL_FIELDS_PATTERN = /(?:(?:[ÜU]retici|Pazar Ad[ıi]|Marka|Model Bilgileri) ?:.*\s*)+/;
const MODEL_ROW_PATTERN = /Marka ?\/ ?Model:?\s*(.+)/;

interface ParsedRegistryResult {
  status: CheckedRegistryStatus | null;
  modelText: string | null;
  imeis: string[];
}

/** Reads the text that a user copied from the registry's result page. */
export function parseRegistryResult(text: string): ParsedRegistryResult {
  const normalizedText = normalizeSearchText(text);
  const [status = null] = STATUS_PATTERNS.find(([, pattern]) => pattern.test(normalizedText)) ?? [];
  const modelText = MODEL_FIELDS_PATTERN.exec(text)?.[0] ?? MODEL_ROW_PATTERN.exec(text)?.[1];
  return {
    status,
    modelText: modelText?.replace(/\s+/g, ' ').trim().slice(0, MAX_NOTE_LENGTH) ?? null,
    imeis: text.match(/\b\d{15}\b/g) ?? [],
  };
}
