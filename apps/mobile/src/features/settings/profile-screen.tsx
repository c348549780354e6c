import { MAX_NAME_LENGTH } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAccount, useConnection } from '../../data';
import {
  createTextFieldSchema,
  FormTextField,
  OnlineSubmitButton,
  requireText,
  useAppForm,
  useCloseSavedForm,
  useDiscardGuard,
} from '../../forms';
import { Avatar, IdentityHeader, Screen, ScrollBody } from '../../ui';

const schema = object({ name: requireText(createTextFieldSchema(MAX_NAME_LENGTH)) });

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const { user } = useAccount();
  const closeSavedForm = useCloseSavedForm();
  const form = useAppForm({
    schema,
    defaultValues: { name: user.name },
    async onSubmit({ name }) {
      await api.account.rename.mutate({ name: name.trim() });
      closeSavedForm(t('common.saved'));
    },
  });
  useDiscardGuard(form);

  return (
    <Screen title={t('settings.profile')}>
      <ScrollBody footer={<OnlineSubmitButton form={form} label={t('common.saveChanges')} />}>
        <IdentityHeader
          image={<Avatar name={user.name} size={72} />}
          title={user.name}
          subtitle={user.email}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('settings.yourName')}
          hint={t('settings.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onSubmitEditing={() => void form.submitForm()}
        />
      </ScrollBody>
    </Screen>
  );
}
