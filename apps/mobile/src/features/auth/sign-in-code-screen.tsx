import { useLocalSearchParams } from 'expo-router';
import MailCheckIcon from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createApiClient } from '../../api';
import { useRunAction } from '../../feedback';
import { codeFormSchema, FormCodeField, ResendButton, SubmitButton, useAppForm } from '../../forms';
import { getLanguage } from '../../i18n';
import { useServices } from '../../services';
import { useAppStores } from '../../state/app-stores';
import { Column, EmptyState, Screen, ScrollBody } from '../../ui';
import { getSignInErrorMessage } from './sign-in-error';

export function SignInCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const api = createApiClient(useServices().network, null);
  const { session } = useAppStores();
  const runAction = useRunAction();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const form = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    errorFields: { CODE_INCORRECT: 'code', CODE_EXPIRED: 'code', CODE_ATTEMPTS_EXCEEDED: 'code' },
    getErrorText: getSignInErrorMessage,
    async onSubmit({ code }) {
      const credentials = await api.auth.verifyCode.mutate({
        email,
        code,
        language: getLanguage(),
      });
      session.setState({ credentials: { ...credentials, email }, expiredEmail: null });
    },
  });

  async function resendCode(): Promise<void> {
    await api.auth.requestCode.mutate({ email, language: getLanguage() });
    setSentAtMs(Date.now());
    form.reset();
  }

  return (
    <Screen title="">
      <ScrollBody footer={<SubmitButton form={form} label={t('auth.signIn')} />}>
        <Column>
          <EmptyState
            icon={MailCheckIcon}
            title={t('auth.codeTitle')}
            message={t('auth.codeMessage', { email })}
          />
        </Column>
        <FormCodeField form={form} label={t('auth.code')} autoComplete="one-time-code" autoFocus />
        <ResendButton
          sentAtMs={sentAtMs}
          onResend={() => runAction(resendCode, { successMessage: t('auth.resent') })}
        />
      </ScrollBody>
    </Screen>
  );
}
