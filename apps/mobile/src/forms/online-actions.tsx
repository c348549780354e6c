import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../data';
import { FieldMessage } from '../ui';
import { SubmitButton } from './submit-button';
import type { AppForm } from './use-app-form';

/** The reason beside an action that only the server can perform. Renders nothing while online. */
export function OfflineReason(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return isOffline && <FieldMessage color="caution" message={t('settings.needsConnection')} />;
}

export function OnlineSubmitButton<Values extends FieldValues>(props: {
  form: AppForm<Values>;
  label: string;
}): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineReason />
      <SubmitButton isDisabled={isOffline} {...props} />
    </>
  );
}
