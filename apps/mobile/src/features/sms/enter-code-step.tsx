import { ONE_TIME_CODE, type SmsConfirmation } from '@phone-shop/domain';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore, useIsOffline, useRefresh } from '../../data';
import { codeFormSchema, FormCodeField, useAppForm } from '../../forms';
import { joinDetails } from '../../i18n';
import { Button, FieldMessage, Row, useShowToast } from '../../ui';
import { SendCodeButton, SkipButton } from './confirmation-actions';
import { ConfirmationLayout } from './confirmation-layout';
import { formatRecipient } from './format-recipient';
import { useCloseConfirmation } from './use-close-confirmation';
import type { SendRequest } from './use-send-code';

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface EnterCodeStepProps {
  confirmation: SmsConfirmation;
  sendRequest: SendRequest;
  remainingSeconds: number;
}

export function EnterCodeStep({
  confirmation,
  sendRequest,
  remainingSeconds,
}: EnterCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { purchaseId, phone, attemptCount } = confirmation;
  const { api } = useConnection();
  const storeId = useCurrentStore().id;
  const isOffline = useIsOffline();
  const refresh = useRefresh();
  const showToast = useShowToast();
  const closeConfirmation = useCloseConfirmation();
  const form = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    errorFields: { CODE_INCORRECT: 'code', CODE_EXPIRED: 'code', CODE_ATTEMPTS_EXCEEDED: 'code' },
    async onSubmit({ code }) {
      await api.smsConfirmations.verify.mutate({ storeId, purchaseId, code }).finally(refresh);
      showToast({ message: t('sms.steps.verified.title') });
      closeConfirmation();
    },
  });

  const hint = joinDetails(
    t('sms.expiresIn', { duration: formatDuration(remainingSeconds) }),
    attemptCount > 0 &&
      t('sms.remainingAttempts', { count: ONE_TIME_CODE.maxAttemptCount - attemptCount }),
  );
  return (
    <ConfirmationLayout
      confirmation={confirmation}
      icon={MessageSquareTextIcon}
      tone="accent"
      title={t('sms.steps.awaitingCode.title')}
      message={t('sms.steps.awaitingCode.message', { phone: formatRecipient(phone) })}
      footer={
        <>
          <FieldMessage message={form.formState.errors.root?.message} />
          <Row gap="sm" align="stretch">
            <SkipButton purchaseId={purchaseId} variant="secondary" isFlexible />
            <Button
              isFlexible
              label={t('sms.verify')}
              isDisabled={isOffline}
              isLoading={form.formState.isSubmitting}
              onPress={form.submitForm}
            />
          </Row>
        </>
      }
    >
      <FormCodeField
        form={form}
        label={t('sms.code')}
        hint={hint}
        warning={isOffline ? t('sms.verifyOffline') : null}
        autoFocus
      />
      {!isOffline && (
        <SendCodeButton confirmation={confirmation} sendRequest={sendRequest} variant="plain" />
      )}
    </ConfirmationLayout>
  );
}
