import { getCatalogModel, MIN_CONFIDENCE, resolveModel } from '@phone-shop/catalog';
import {
  parseRegistryResult,
  type CheckedRegistryStatus,
  type ModelChoice,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { useState } from 'react';
import { object, string } from 'yup';
import { useIsOffline } from '../../data';
import { noteFieldSchema, toNullableText, useAppForm, type AppForm } from '../../forms';
import { toModelChoice } from '../catalog/model-options';
import type { RegistryResult } from './registry-result';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

const resultFormSchema = object({
  status: string().required(() => t('registry.resultRequired')),
  modelText: noteFieldSchema,
});

interface ResultFormValues {
  status: CheckedRegistryStatus | null;
  modelText: string;
  model: ModelChoice | null;
}

interface ModelMatch {
  model: ModelChoice;
  /** Null for a model that the user picked from the catalog. */
  confidence: number | null;
}

export interface ResultForm {
  form: AppForm<ResultFormValues>;
  /** Null until the current model text has been matched. */
  matches: ModelMatch[] | null;
  pasteError: 'noResult' | 'otherImei' | null;
  pasteResult: (text: string) => void;
  changeModelText: (text: string) => void;
  matchModel: () => void;
  selectMatch: (model: ModelChoice) => void;
  pickModel: (model: ModelChoice) => void;
}

function findMatches(modelText: string): ModelMatch[] {
  return resolveModel(modelText).flatMap(({ catalogModelId, confidence }) => {
    const catalogModel = getCatalogModel(catalogModelId);
    return catalogModel ? [{ model: toModelChoice(catalogModel), confidence }] : [];
  });
}

export function useResultForm(
  imei: string,
  onSubmit: (result: RegistryResult) => Promise<void>,
): ResultForm {
  const isOffline = useIsOffline();
  const [matches, setMatches] = useState<ResultForm['matches']>(null);
  const [pasteError, setPasteError] = useState<ResultForm['pasteError']>(null);
  const form = useAppForm<ResultFormValues>({
    schema: resultFormSchema,
    defaultValues: { status: null, modelText: '', model: null },
    onSubmit: ({ status, modelText, model }) =>
      status !== null &&
      onSubmit({ registryStatus: status, registryModelText: toNullableText(modelText), model }),
  });

  function selectMatch(model: ModelChoice | null): void {
    form.setValue('model', model, EDIT_OPTIONS);
  }

  function pickModel(model: ModelChoice): void {
    setMatches([{ model, confidence: null }]);
    selectMatch(model);
  }

  function matchModel(): void {
    const newMatches = findMatches(form.getValues('modelText'));
    const bestMatch = newMatches.find(({ confidence }) => (confidence ?? 0) >= MIN_CONFIDENCE);
    setMatches(newMatches);
    selectMatch(bestMatch?.model ?? null);
  }

  function setModelText(modelText: string): void {
    form.setValue('modelText', modelText, EDIT_OPTIONS);
    // Unlike a match, a model picked from the catalog does not depend on the text.
    const isModelPicked = matches?.[0]?.confidence === null;
    if (!isModelPicked) {
      setMatches(null);
      selectMatch(null);
    }
  }

  function pasteResult(text: string): void {
    const { status, modelText, imeis } = parseRegistryResult(text);
    if (status === null && modelText === null) {
      setPasteError('noResult');
      return;
    }
    if (imeis.length > 0 && !imeis.includes(imei)) {
      setPasteError('otherImei');
      return;
    }
    setPasteError(null);
    if (status !== null) {
      form.setValue('status', status, EDIT_OPTIONS);
    }
    if (modelText !== null) {
      setModelText(modelText);
      if (!isOffline) {
        matchModel();
      }
    }
  }

  /**
   * The system's Paste command can put a whole result into the model field. A status word alone,
   * as in a typed "iPhone 13 yenilenmiş", is model text and must not change the status.
   */
  function changeModelText(text: string): void {
    const { status, modelText, imeis } = parseRegistryResult(text);
    const isWholeResult = status !== null && (modelText !== null || imeis.length > 0);
    if (isWholeResult) {
      pasteResult(text);
    } else {
      setModelText(text);
    }
  }

  return {
    form,
    matches,
    pasteError,
    pasteResult,
    changeModelText,
    matchModel,
    selectMatch,
    pickModel,
  };
}
