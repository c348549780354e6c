import { normalizeEmail } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useStore } from 'zustand';
import { createApiClient, getErrorCode } from '../../api';
import { emailFieldSchema, FormTextField, SubmitButton, useAppForm } from '../../forms';
import { getLanguage } from '../../i18n';
import { useServices } from '../../services';
import { useAppStores } from '../../state/app-stores';
import { Column, HeaderlessScreen, Notice, ScrollBody, Text } from '../../ui';
import { getSignInErrorMessage } from './sign-in-error';
import { SignInIllustration } from './sign-in-illustration';

const schema = object({ email: emailFieldSchema });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { network } = useServices();
  const expiredEmail = useStore(useAppStores().session, (state) => state.expiredEmail);
  const form = useAppForm({
    schema,
    defaultValues: { email: expiredEmail ?? '' },
    onSubmit: requestCode,
    getErrorText: getSignInErrorMessage,
    isRepeatable: true,
  });

  async function requestCode(values: { email: string }): Promise<void> {
    const email = normalizeEmail(values.email);
    try {
      await createApiClient(network, null).auth.requestCode.mutate({
        email,
        language: getLanguage(),
      });
    } catch (error) {
      const hasValidCode = ['RESEND_TOO_SOON', 'RESEND_LIMIT_REACHED'].includes(
        getErrorCode(error),
      );
      if (!hasValidCode) {
        throw error;
      }
    }
    router.navigate({ pathname: '/sign-in/code', params: { email } });
  }

  return (
    <HeaderlessScreen>
      <ScrollBody footer={<SubmitButton form={form} label={t('auth.sendCode')} />}>
        <Column isFlexible justify="center" gap="xl">
          <SignInIllustration />
          <Column gap="sm">
            <Text role="heading" variant="display" align="center">
              {t('auth.title')}
            </Text>
            <Text color="textMuted" align="center">
              {t('auth.subtitle')}
            </Text>
          </Column>
          <Column gap="md">
            {expiredEmail !== null && <Notice tone="caution" message={t('auth.sessionExpired')} />}
            <FormTextField
              control={form.control}
              name="email"
              label={t('auth.email')}
              placeholder={t('auth.emailPlaceholder')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              returnKeyType="send"
              onSubmitEditing={() => void form.submitForm()}
            />
            <Text variant="caption" color="textMuted" align="center">
              {t('auth.freeNote')}
            </Text>
          </Column>
        </Column>
      </ScrollBody>
    </HeaderlessScreen>
  );
}
