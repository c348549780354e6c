// read-excel-file returns null for an error cell and does not expose number formats, so this module
// reads both from the workbook's XML. It runs in read-worker.js, without a TypeScript loader.
import { posix } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'saxen';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** Padding such as `_€`, and the `[$` that opens a tag such as `[$₺-41F]`, are not displayed. */
const HIDDEN_FORMAT_TOKEN_PATTERN = /_.|\[\$/g;

/** `target` is absolute, or relative to the workbook's directory. */
function readXml(bytes, target) {
  const path = posix.resolve('/xl', target).slice(1);
  return strFromU8(unzipSync(bytes, { filter: ({ name }) => name === path })[path]);
}

function removeNamespacePrefix(name) {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns the attributes of each child of the element `parentName`. */
function listChildAttributes(xml, parentName) {
  const children = [];
  const ancestorNames = [];
  const parser = new Parser();
  parser.on('openTag', (tagName, getAttributes, decodeEntities) => {
    if (ancestorNames.at(-1) === parentName) {
      const entries = Object.entries(getAttributes()).map(([name, value]) => [
        removeNamespacePrefix(name),
        decodeEntities(value),
      ]);
      children.push(Object.fromEntries(entries));
    }
    ancestorNames.push(removeNamespacePrefix(tagName));
  });
  parser.on('closeTag', () => ancestorNames.pop());
  parser.parse(xml);
  return children;
}

/** Returns, by style index, the match of `currencyPattern` in the number format, or undefined. */
function listStyleCurrencies(stylesXml, currencyPattern) {
  const currenciesByFormatId = new Map();
  for (const { numFmtId, formatCode } of listChildAttributes(stylesXml, 'numFmts')) {
    const displayedCode = formatCode.replace(HIDDEN_FORMAT_TOKEN_PATTERN, ' ');
    currenciesByFormatId.set(
      numFmtId,
      currencyPattern.exec(displayedCode.replaceAll('\\', ''))?.[0],
    );
  }
  const styles = listChildAttributes(stylesXml, 'cellXfs');
  return styles.map(({ numFmtId }) => currenciesByFormatId.get(numFmtId));
}

/** Converts an address such as `AB12` to zero-based indexes. */
function parseCellAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

/** A cell is `<c r="address" s="styleIndex" t="type"><f>formula</f><v>value</v></c>`. */
function listSheetOverrides(sheetXml, styleCurrencies) {
  const overrides = [];
  let cellAttributes = {};
  let isInsideValue = false;
  const parser = new Parser();
  parser.on('openTag', (tagName, getAttributes) => {
    const name = removeNamespacePrefix(tagName);
    isInsideValue = name === 'v';
    if (name === 'c') {
      cellAttributes = getAttributes();
    }
  });
  parser.on('closeTag', () => {
    isInsideValue = false;
  });
  parser.on('text', (value) => {
    if (!isInsideValue) {
      return;
    }
    const { r: address, s: styleIndex = 0, t: type = 'n' } = cellAttributes;
    const currency = styleCurrencies[styleIndex];
    if (type === 'e') {
      overrides.push({ ...parseCellAddress(address), text: value });
    } else if (type === 'n' && currency) {
      overrides.push({ ...parseCellAddress(address), text: `${Number(value)} ${currency}` });
    }
  });
  parser.parse(sheetXml);
  return overrides;
}

/**
 * Maps each sheet name to the `{ rowIndex, columnIndex, text }` of its error cells (`#N/A`) and of
 * its numbers whose format matches `currencyPattern` (`500 $`).
 */
export function readCellOverrides(bytes, currencyPattern) {
  const sheets = listChildAttributes(readXml(bytes, 'workbook.xml'), 'sheets');
  const relationships = listChildAttributes(
    readXml(bytes, '_rels/workbook.xml.rels'),
    'Relationships',
  );
  const stylesTarget = relationships.find(({ Type }) => Type.endsWith('/styles'))?.Target;
  const styleCurrencies = stylesTarget
    ? listStyleCurrencies(readXml(bytes, stylesTarget), currencyPattern)
    : [];

  const overridesBySheetName = new Map();
  for (const { id, name } of sheets) {
    const sheetTarget = relationships.find(({ Id }) => Id === id)?.Target;
    if (sheetTarget) {
      overridesBySheetName.set(
        name,
        listSheetOverrides(readXml(bytes, sheetTarget), styleCurrencies),
      );
    }
  }
  return overridesBySheetName;
}
