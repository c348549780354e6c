import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { OnlineSubmitButton } from '../../forms';
import {
  Button,
  Column,
  HeaderlessScreen,
  IconCircle,
  Notice,
  Row,
  ScrollBody,
  spacing,
  Text,
} from '../../ui';
import { useSignOut } from '../auth/use-sign-out';
import { InvitationAcceptance } from '../employees/invitation-acceptance';
import { NamePromptField, useNamePrompt } from '../settings/name-prompt';
import { useDeleteAccount } from '../settings/use-delete-account';
import { StoreFormFields, useStoreForm } from './store-form';
import { useCreateStore } from './use-create-store';

/** A user without a store cannot open More, so its account actions are repeated here. */
function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <Row justify="center" canWrap>
      <Button variant="plain" label={t('auth.signOut')} onPress={signOut} />
      <Button
        variant="plain"
        label={t('settings.deletion.title')}
        onPress={() => deleteAccount([])}
      />
    </Row>
  );
}

function FirstStoreForm(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const namePrompt = useNamePrompt();
  const createStore = useCreateStore();
  const form = useStoreForm(null, async (values) => {
    await namePrompt.saveName();
    await createStore(values);
  });
  return (
    <ScrollBody footer={<OnlineSubmitButton form={form} label={t('stores.create')} />}>
      <Column gap="sm" style={{ paddingTop: spacing.xxl, paddingBottom: spacing.md }}>
        <IconCircle icon={StoreIcon} tone="accent" size={56} />
        <Text role="heading" variant="display">
          {t('stores.onboardingTitle')}
        </Text>
        <Text color="textMuted">{t('stores.onboardingMessage')}</Text>
      </Column>
      <StoreFormFields form={form} />
      <NamePromptField prompt={namePrompt} />
      <Notice message={t('stores.joinHint', { email })} />
      <AccountActions />
    </ScrollBody>
  );
}

export function OnboardingScreen(): ReactNode {
  return (
    <HeaderlessScreen>
      <InvitationAcceptance fallback={<FirstStoreForm />}>
        <AccountActions />
      </InvitationAcceptance>
    </HeaderlessScreen>
  );
}
