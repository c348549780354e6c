import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getDeviceName } from '@phone-shop/domain';
import Papa from 'papaparse';
import { getCatalogModel, listCatalogModels } from '../src/catalog';

export interface AccuracyCase {
  group: string;
  text: string;
  /** Empty for a model that is not in the catalog. */
  expectedIds: string[];
}

export type Split = 'tuning' | 'held-out';

interface ReferenceRow {
  brand: string;
  marketing_name: string;
  model_code: string;
}

function readCsv<Row>(path: string | URL): Row[] {
  return Papa.parse<Row>(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data;
}

function hashText(text: string): number {
  return createHash('sha256').update(text).digest().readUInt32BE();
}

/** Labels are joined by this key, which shares no code with the resolver's tokenizer. */
function toLabelKey(fullName: string): string {
  return fullName
    .toLowerCase()
    .replace(/^(xiaomi|huawei|oppo) +(?=redmi|poco|honor|realme)/, '')
    .replaceAll('+', 'plus')
    .replace(/[^\p{L}\d]/gu, '');
}

function removeNetworkAndSimWords(fullName: string): string {
  return fullName.replace(/\b([45]G|LTE|Duos|Dual( SIM)?|DS)\b/gi, '');
}

/** True if `text` is the catalog model's name apart from words such as "5G" and "Duos". */
export function isNetworkOrSimVariant(text: string, catalogModelId: string): boolean {
  const catalogModel = getCatalogModel(catalogModelId);
  if (!catalogModel) {
    return false;
  }
  const name = getDeviceName({ brand: catalogModel.brand, modelText: catalogModel.model });
  return toLabelKey(removeNetworkAndSimWords(text)) === toLabelKey(removeNetworkAndSimWords(name));
}

function getFullName(row: ReferenceRow): string {
  return getDeviceName({ brand: row.brand, modelText: row.marketing_name });
}

/** Deletes, doubles or transposes a letter in the first word of five letters or more. */
function addTypingError(name: string): string {
  const hash = hashText(`typing error ${name}`);
  return name.toLowerCase().replace(/[a-z]{5,}/, (word) => {
    const index = 1 + (hash % (word.length - 2));
    const [letter, nextLetter] = [word.charAt(index), word.charAt(index + 1)];
    const edits = [nextLetter, letter + letter + nextLetter, nextLetter + letter];
    return `${word.slice(0, index)}${edits[(hash >>> 8) % edits.length]}${word.slice(index + 2)}`;
  });
}

/** All rows of one marketing name are in the same split. */
export function readReferenceCases(path: string, split: Split): AccuracyCase[] {
  const idsByLabelKey = new Map(
    listCatalogModels().map(({ id, brand, model }) => [
      toLabelKey(getDeviceName({ brand, modelText: model })),
      id,
    ]),
  );
  const rows = readCsv<ReferenceRow>(path)
    .filter((row) => row.marketing_name !== '')
    .map((row) => ({ ...row, labelKey: toLabelKey(getFullName(row)) }));

  function createCases(row: (typeof rows)[number]): AccuracyCase[] {
    const name = getFullName(row);
    const id = idsByLabelKey.get(row.labelKey);
    const hasDistinctCode = !row.labelKey.includes(toLabelKey(row.model_code));
    if (!id) {
      // A row named after its code does not say which model it is.
      return hasDistinctCode
        ? [{ group: 'Name not in the catalog', text: name, expectedIds: [] }]
        : [];
    }
    const registryText = `Üretici: ${row.brand} Co Ltd, Pazar Adı: ${row.marketing_name}, Marka: ${row.brand}, Model Bilgileri: ${row.model_code}`;
    const idsWithCode = rows
      .filter((other) => other.model_code === row.model_code)
      .flatMap((other) => idsByLabelKey.get(other.labelKey) ?? []);
    return [
      { group: 'Registry text', text: registryText, expectedIds: [id] },
      { group: 'Name with a typing error', text: addTypingError(name), expectedIds: [id] },
      ...(hasDistinctCode
        ? [{ group: 'Bare code', text: row.model_code, expectedIds: idsWithCode }]
        : []),
    ];
  }

  function getCasesByText(hashParity: 0 | 1): Map<string, AccuracyCase> {
    const cases = rows
      .filter(({ labelKey }) => hashText(labelKey) % 2 === hashParity)
      .flatMap(createCases);
    return new Map(cases.map((accuracyCase) => [accuracyCase.text, accuracyCase]));
  }

  const tuningCases = getCasesByText(0);
  if (split === 'tuning') {
    return [...tuningCases.values()];
  }
  // Names in different splits can share a model code.
  return [...getCasesByText(1).values()].filter(({ text }) => !tuningCases.has(text));
}

export function readTypedCases(): AccuracyCase[] {
  const path = new URL('../data/typed-inputs.csv', import.meta.url);
  return readCsv<{ text: string; catalog_model_id: string }>(path).map(
    ({ text, catalog_model_id: id }) => ({
      group: id ? 'Typed input' : 'Typed input not in the catalog',
      text,
      expectedIds: id ? [id] : [],
    }),
  );
}
