import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../forms';
import { Button, Column, HeaderlessScreen, IconCircle, ScrollBody, spacing, Text } from '../../ui';
import { useSignOut } from '../auth/use-sign-out';
import { StoreFormFields } from './store-form';
import { useCreateStoreForm } from './use-create-store-form';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useCreateStoreForm();
  const signOut = useSignOut();
  return (
    <HeaderlessScreen>
      <ScrollBody footer={<SubmitButton form={form} label={t('stores.create')} />}>
        <Column gap="sm" style={{ paddingTop: spacing.xxl, paddingBottom: spacing.md }}>
          <IconCircle icon={StoreIcon} tone="accent" size={56} />
          <Text role="heading" variant="display">
            {t('stores.onboardingTitle')}
          </Text>
          <Text color="textMuted">{t('stores.onboardingMessage')}</Text>
        </Column>
        <StoreFormFields form={form} />
        <Button variant="plain" label={t('auth.signOut')} onPress={signOut} />
      </ScrollBody>
    </HeaderlessScreen>
  );
}
