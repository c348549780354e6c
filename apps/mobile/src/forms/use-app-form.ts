import { yupResolver } from '@hookform/resolvers/yup';
import type { ErrorCode } from '@phone-shop/domain';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { getErrorCode } from '../api';
import { getErrorMessage } from '../i18n';

interface AppFormOptions<Values extends FieldValues> {
  schema: AnyObjectSchema;
  defaultValues: Values;
  /** Returns false if the user declined a confirmation and nothing was saved. */
  onSubmit: (values: Values) => unknown;
  /** The field that shows each error code. Any other error is shown above the submit button. */
  errorFields?: Partial<Record<ErrorCode, Path<Values>>>;
  getErrorText?: (error: unknown) => string;
  /** Allows a submission after a successful one. Otherwise a late second tap saves nothing. */
  isRepeatable?: boolean;
}

export interface AppForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm: () => Promise<void>;
  /** True from the start of a submission, unless it fails or is declined. */
  isSaved: () => boolean;
}

/** Validates on submit, shows a failure beside its field, and keeps what was typed. */
export function useAppForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  errorFields,
  getErrorText = getErrorMessage,
  isRepeatable,
}: AppFormOptions<Values>): AppForm<Values> {
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const savedRef = useRef(false);
  const submissionRef = useRef<Promise<void>>(null);

  async function saveValues(values: Values): Promise<void> {
    if (savedRef.current && !isRepeatable) {
      return;
    }
    savedRef.current = true;
    try {
      savedRef.current = (await onSubmit(values)) !== false;
    } catch (error) {
      savedRef.current = false;
      const fieldName = errorFields?.[getErrorCode(error)] ?? 'root';
      form.setError(fieldName, { message: getErrorText(error) }, { shouldFocus: true });
    }
  }

  // The return key and the button can both submit, so a running submission is shared.
  function submitForm(): Promise<void> {
    submissionRef.current ??= form
      .handleSubmit(saveValues)()
      .finally(() => {
        submissionRef.current = null;
      });
    return submissionRef.current;
  }

  return { ...form, submitForm, isSaved: () => savedRef.current };
}
