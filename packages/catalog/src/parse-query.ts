import { normalizeSearchText } from '@phone-shop/domain';
import { isBrandWord } from './brands';
import { tokenizeName } from './tokens';

const FIELD_LABEL_PATTERN = /\b(uretici|pazar adi|marka|model bilgileri|model) ?:/;
const MISSING_VALUE_PATTERN = /not known|unknown|bilinmiyor/g;
/** A comma that is neither a decimal separator nor inside parentheses, or a spaced slash. */
const PHRASE_SEPARATOR_PATTERN = /,(?!\d\b)(?![^(]*\))|;| \/ /;

export interface ModelQuery {
  /** The brand that the registry's fields name. It applies to every phrase. */
  brandTokens: string[];
  /** Alternative descriptions of the device, each with a name, model codes or both. */
  phrases: string[];
}

function listBrandWords(text: string): string[] {
  const words = tokenizeName(text).filter(isBrandWord);
  // "Mobile" is also part of company names such as "Tecno Mobile Limited".
  return words.filter((word) => word !== 'mobile');
}

function getBrandTokens(brand: string, manufacturer: string): string[] {
  const alternatives = [listBrandWords(brand), listBrandWords(manufacturer), tokenizeName(brand)];
  return alternatives.find((tokens) => tokens.length > 0) ?? [];
}

/** Reads the registry's labelled fields. Text without labels is treated as a marketing name. */
export function parseQuery(text: string): ModelQuery {
  const [unlabelledText = '', ...labelsAndValues] = normalizeSearchText(text)
    .replace(MISSING_VALUE_PATTERN, '')
    .split(FIELD_LABEL_PATTERN);

  function getField(label: string): string {
    const labelIndex = labelsAndValues.indexOf(label);
    return labelIndex === -1 ? '' : (labelsAndValues[labelIndex + 1] ?? '');
  }

  const descriptions =
    labelsAndValues.length === 0
      ? [unlabelledText]
      : ['pazar adi', 'model bilgileri', 'model'].map(getField);
  return {
    brandTokens: getBrandTokens(getField('marka'), getField('uretici')),
    phrases: descriptions
      .flatMap((description) => description.split(PHRASE_SEPARATOR_PATTERN))
      .map((phrase) => phrase.trim().replace(/\bsm (?=[a-z]\d{3})/g, 'sm-'))
      .filter(Boolean),
  };
}
