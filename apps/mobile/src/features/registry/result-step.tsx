import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, SubmitButton } from '../../forms';
import { useServices } from '../../services';
import { Button, FieldMessage, ScrollBody, Section, Text, TextField } from '../../ui';
import { ModelMatches } from './model-matches';
import { StatusOptions } from './status-options';
import type { ResultForm } from './use-result-form';

interface ResultStepProps {
  resultForm: ResultForm;
  canChooseModel: boolean;
}

export function ResultStep({ resultForm, canChooseModel }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { readCopiedText } = useServices();
  const { form, pasteError, pasteResult, changeModelText } = resultForm;
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'modelText' });

  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('registry.saveResult')} />}>
      <Button
        variant="secondary"
        icon={ClipboardPasteIcon}
        label={t('registry.pasteResult')}
        onPress={async () => pasteResult(await readCopiedText().catch(() => ''))}
      />
      <FieldMessage message={pasteError && t(`registry.pasteErrors.${pasteError}`)} />
      {!pasteError && field.value === '' && (
        <Text variant="caption" color="textMuted" align="center">
          {t('registry.pasteHint')}
        </Text>
      )}
      <FormField control={control} name="status">
        {(statusField) => <StatusOptions {...statusField} />}
      </FormField>
      <Section title={t('catalog.model')}>
        <TextField
          label={t('registry.modelText')}
          placeholder={t('common.optional')}
          variant="body"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoCapitalize="words"
          value={field.value}
          onChangeText={changeModelText}
          error={fieldState.error?.message}
        />
        {canChooseModel && <ModelMatches resultForm={resultForm} />}
      </Section>
    </ScrollBody>
  );
}
