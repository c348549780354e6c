import { resolveModel } from '@phone-shop/catalog';
import {
  isValidNationalId,
  mutations,
  normalizeSearchText,
  parseDeviceCode,
  parseImei,
  parseLabelUrl,
  parseMoney,
  parseRegistryResult,
  parseSerial,
  parseTurkishMobileNumber,
  queries,
} from '@phone-shop/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createOwner } from '../support/api-users';
import { createImei } from '../support/factories';
import { importFile } from '../support/imports-files';
import { ENDPOINT_CASES } from './cases';
import { callEndpoint } from './support/call-endpoint';
import { listFields, replaceField } from './support/input-fields';
import { createValidCall, setUpSharedServer } from './support/shared-server';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const VALUE_COUNT_PER_FIELD = Number(process.env.FUZZ_VALUE_COUNT ?? 2);

const BYTE_ORDER_MARK = '\ufeff';
const BOUNDARY_TEXTS = [
  ...['', ' ', '\0', '\ud800', '%_\\', "'", 'İı', '__proto__', 'constructor', '9'.repeat(40)],
  ...['0000-00-00', '1000-01-01', '2999-12-31', '2027-02-30', 'x'.repeat(5000), 'ﷺ'.repeat(100)],
  ...['1000-01-01T00:00:00.000Z', '2999-12-31T23:59:59.999Z', '+275760-09-13T00:00:00.000Z'],
];
const BOUNDARY_NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 2 ** 63, 1e308];

const textArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789 .,-/+()TL₺\0'), maxLength: 24 }),
);
const valueArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_TEXTS, ...BOUNDARY_NUMBERS),
  fc.constantFrom(undefined, null, true, [], [null], {}, { toString: null }, { length: 1 }),
  textArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
);

const server = setUpSharedServer();

function listSchemaPaths(description, parentPath = []) {
  return Object.entries(description?.fields ?? {}).flatMap(([key, field]) => {
    const path = [...parentPath, key];
    return [path, ...listSchemaPaths(field, path)];
  });
}

/** Adds the optional fields that the case omits, and one field that no schema has. */
function listFieldPaths(name, input) {
  const paths = [
    ...listFields(input).map(({ path }) => path),
    ...listSchemaPaths((queries[name] ?? mutations[name])?.input.describe()),
    ...(name in mutations ? [['mutationId'], ['occurredAt']] : []),
    ...(name.includes('/') ? [] : [['constructor']]),
  ];
  return [...new Map(paths.map((path) => [path.join('.'), path])).values()];
}

/** Replaces one field of a valid input at a time. Returns the replacements that caused a 5xx. */
async function findServerErrors(endpointCase, getValues) {
  const { name } = endpointCase;
  const isReadOnly = name in queries || name.startsWith('GET ');
  const serverErrors = [];
  let call = await createValidCall(server, endpointCase);
  for (const [pathIndex, path] of listFieldPaths(name, call.input).entries()) {
    for (const value of getValues(pathIndex)) {
      const input = replaceField(call.input, { path, value });
      const { status, outcome } = await callEndpoint(server, call.owner, name, input);
      if (status >= 500) {
        serverErrors.push({ path: path.join('.'), value, outcome });
      }
      if (outcome === 'OK' && !isReadOnly) {
        call = await createValidCall(server, endpointCase);
      }
    }
  }
  return serverErrors;
}

it.each(ENDPOINT_CASES)(
  '$name gives no 5xx for a NUL character or a generated value in any field',
  async (endpointCase) => {
    const caseSeed = SEED + 1000 * ENDPOINT_CASES.indexOf(endpointCase);

    const serverErrors = await findServerErrors(endpointCase, (pathIndex) => [
      'a\0b',
      ...fc.sample(valueArbitrary, {
        seed: caseSeed + pathIndex,
        numRuns: VALUE_COUNT_PER_FIELD,
        unbiased: true,
      }),
    ]);

    expect(serverErrors).toEqual([]);
  },
);

/** Returns a CSV file of 300 valid rows, in each of which one cell is replaced by generated text. */
function buildCsv(header, createCells) {
  const rows = fc.sample(textArbitrary, { seed: SEED, numRuns: 300 }).map((text, rowIndex) => {
    const cells = createCells(rowIndex);
    return cells.with(rowIndex % cells.length, `"${text.replaceAll('"', '""')}"`).join(';');
  });
  return BYTE_ORDER_MARK + [header, ...rows].join('\n');
}

it.each([
  [
    'IMEI;Seri No;Marka;Model;Renk;Hafıza;Alış;Satış;Alış Tarihi;Pil;Not',
    () => [createImei(), '', 'Apple', 'iPhone 13', 'Mavi', 128, 100, 200, '05.03.2024', 90, ''],
  ],
  ['Ürün;Barkod;Adet;Alış;Satış', (rowIndex) => [`Kılıf ${rowIndex}`, '', 5, 100, 200]],
])('imports generated cells under the header %s without an error', async (header, createCells) => {
  const owner = await createOwner(server);

  expect(await importFile(server, owner, buildCsv(header, createCells))).toBeGreaterThan(0);
});

it.each(
  Object.entries({
    isValidNationalId,
    normalizeSearchText,
    parseDeviceCode,
    parseImei,
    parseLabelUrl,
    parseMoney,
    parseRegistryResult,
    parseSerial,
    parseTurkishMobileNumber,
    resolveModel,
  }),
)('%s throws for no text', (_name, parseText) => {
  const property = fc.property(textArbitrary, (text) => {
    expect(() => parseText(text)).not.toThrow();
  });

  fc.assert(property, { seed: SEED, numRuns: 100 * VALUE_COUNT_PER_FIELD });
});
