import { getCatalogModel, resolveModel } from '@phone-shop/catalog';
import { getDeviceName, splitSearchWords, type ModelChoice } from '@phone-shop/domain';
import { parseStorageCell } from './cell-values';
import { COLOUR_KEYWORDS, toKeyword } from './keywords';

/** The resolver gives at most this confidence if several models fit. Nobody confirms a match here. */
const MAX_UNSURE_CONFIDENCE = 0.7;
const MAX_CACHE_SIZE = 5000;
const STORAGE_PATTERN = /\b(?:(?:16|32) ?gb(?! ?ram)|(?:64|128|256|512)(?: ?gb)?|[12] ?tb)\b/gi;

type TypedModel = Pick<ModelChoice, 'brand' | 'modelText'>;

interface ModelDescription {
  model: ModelChoice;
  /** The specifications inside a text such as "iPhone 13 128GB Mavi". */
  storageGb: number | null;
  colour: string | null;
  /** The typed text, if it has words that the catalog's name lacks. */
  replacedText: string | null;
}

const descriptionCache = new Map<string, ModelDescription>();

function findStorage(modelText: string): number | null {
  const result = parseStorageCell(modelText.match(STORAGE_PATTERN)?.at(-1) ?? '');
  return 'value' in result ? result.value : null;
}

function buildDescription(typedModel: TypedModel): ModelDescription {
  const { modelText } = typedModel;
  const words = splitSearchWords(modelText).map(toKeyword);
  const specifications = {
    storageGb: findStorage(modelText),
    colour: words.map((word) => COLOUR_KEYWORDS.get(word)).find(Boolean) ?? null,
  };
  const match = resolveModel(getDeviceName(typedModel)).find(
    ({ confidence }) => confidence > MAX_UNSURE_CONFIDENCE,
  );
  const catalogModel = match && getCatalogModel(match.catalogModelId);
  if (!catalogModel) {
    const model: ModelChoice = { ...typedModel, catalogModelId: null, type: 'phone' };
    return { ...specifications, model, replacedText: null };
  }

  const { id, type, brand } = catalogModel;
  const model = { catalogModelId: id, type, brand, modelText: catalogModel.model };
  const catalogName = toKeyword(getDeviceName(model));
  const hasOtherWords = words.some((word) => !catalogName.includes(word));
  return { ...specifications, model, replacedText: hasOtherWords ? modelText : null };
}

/** Caches the result, because a file repeats its models in the preview and in every batch. */
export function describeModel(typedModel: TypedModel): ModelDescription {
  if (descriptionCache.size >= MAX_CACHE_SIZE) {
    descriptionCache.clear();
  }
  const key = JSON.stringify(typedModel);
  const description = descriptionCache.get(key) ?? buildDescription(typedModel);
  descriptionCache.set(key, description);
  return description;
}
