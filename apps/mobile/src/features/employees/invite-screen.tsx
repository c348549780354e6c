import { DEFAULT_STAFF_PERMISSIONS, normalizeEmail, type MemberAccess } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useConnection, useCurrentStore } from '../../data';
import { PermissionBoundary } from '../../feedback';
import {
  emailFieldSchema,
  FormField,
  FormTextField,
  OnlineSubmitButton,
  useAppForm,
  useCloseSavedForm,
  useDiscardGuard,
} from '../../forms';
import { Screen, ScrollBody } from '../../ui';
import { AccessEditor, useConfirmOwnerRole } from './access-editor';
import { getInvitationErrorMessage } from './invitation-error';

interface FormValues {
  email: string;
  access: MemberAccess;
}

const schema = object({ email: emailFieldSchema });

function InviteForm(): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const storeId = useCurrentStore().id;
  const confirmOwnerRole = useConfirmOwnerRole();
  const closeSavedForm = useCloseSavedForm();

  async function sendInvitation(values: FormValues): Promise<boolean> {
    const email = normalizeEmail(values.email);
    if (values.access.role === 'owner' && !(await confirmOwnerRole(email))) {
      return false;
    }
    await api.memberships.invite.mutate({ storeId, email, ...values.access });
    closeSavedForm(t('employees.sent'));
    return true;
  }

  const form = useAppForm<FormValues>({
    schema,
    defaultValues: { email: '', access: { role: 'staff', permissions: DEFAULT_STAFF_PERMISSIONS } },
    onSubmit: sendInvitation,
    errorFields: { ALREADY_MEMBER: 'email' },
    getErrorText: getInvitationErrorMessage,
  });
  useDiscardGuard(form);

  return (
    <ScrollBody footer={<OnlineSubmitButton form={form} label={t('employees.send')} />}>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('employees.inviteHint')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        returnKeyType="done"
        autoFocus
      />
      <FormField control={form.control} name="access">
        {(field) => <AccessEditor {...field} />}
      </FormField>
    </ScrollBody>
  );
}

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('employees.invite')}>
      <PermissionBoundary permission="owner">
        <InviteForm />
      </PermissionBoundary>
    </Screen>
  );
}
