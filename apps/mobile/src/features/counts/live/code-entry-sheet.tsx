import { parseDeviceCode } from '@phone-shop/domain';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  createRuleSchema,
  FormTextField,
  requireText,
  SubmitButton,
  useAppForm,
} from '../../../forms';
import { PageSheet, ScrollBody } from '../../../ui';
import type { ScanSession } from './scan-session';

const schema = object({
  code: requireText(
    createRuleSchema(
      () => i18next.t('counts.codeInvalid'),
      (text) => parseDeviceCode(text) !== null,
    ),
  ),
});

interface CodeEntrySheetProps {
  session: ScanSession;
  onClose: () => void;
}

export function CodeEntrySheet({ session, onClose }: CodeEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await session.recordScan(code);
      onClose();
    },
  });

  return (
    <PageSheet title={t('counts.typeCode')} onClose={onClose}>
      <ScrollBody footer={<SubmitButton form={form} label={t('counts.addCode')} />}>
        <FormTextField
          control={form.control}
          name="code"
          label={t('counts.codeLabel')}
          hint={t('counts.codeHint')}
          variant="title"
          autoFocus
          autoCapitalize="characters"
          returnKeyType="done"
          onSubmitEditing={() => void form.submitForm()}
        />
      </ScrollBody>
    </PageSheet>
  );
}
