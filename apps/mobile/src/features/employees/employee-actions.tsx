import type { Employee } from '@phone-shop/domain';
import { router } from 'expo-router';
import SendIcon from 'lucide-react-native/icons/send';
import UserXIcon from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection, useCurrentStore, useIsOffline } from '../../data';
import { useRunAction } from '../../feedback';
import { Button, useShowToast } from '../../ui';
import { LeaveStoreButton } from '../stores/leave-store-button';
import { getInvitationErrorMessage } from './invitation-error';

function ResendButton({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const storeId = useCurrentStore().id;
  const isOffline = useIsOffline();
  const showToast = useShowToast();

  async function resendInvitation(): Promise<void> {
    try {
      await api.memberships.resend.mutate({ storeId, membershipId });
      showToast({ message: t('employees.sent') });
    } catch (error) {
      showToast({ message: getInvitationErrorMessage(error), isError: true });
    }
  }

  return (
    <Button
      variant="secondary"
      icon={SendIcon}
      label={t('employees.resend')}
      isDisabled={isOffline}
      onPress={resendInvitation}
    />
  );
}

function RemoveButton({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const storeId = useCurrentStore().id;
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const { membershipId, status } = employee;
  const label = t(`employees.removal.${status}.action`);

  async function removeEmployee(): Promise<void> {
    await api.memberships.remove.mutate({ storeId, membershipId });
    router.back();
  }

  function confirmRemoval(): Promise<void> {
    return runAction(removeEmployee, {
      confirmation: {
        title: t(`employees.removal.${status}.title`, { name: employee.name ?? employee.email }),
        message: t(`employees.removal.${status}.message`),
        confirmLabel: label,
        isDestructive: true,
      },
      successMessage: t(`employees.removal.${status}.done`),
    });
  }

  return (
    <Button
      variant="danger"
      icon={UserXIcon}
      label={label}
      isDisabled={isOffline}
      onPress={confirmRemoval}
    />
  );
}

export function EmployeeActions({ employee }: { employee: Employee }): ReactNode {
  const store = useCurrentStore();
  const { user } = useAccount();
  if (employee.email === user.email) {
    return <LeaveStoreButton store={store} />;
  }
  return (
    <>
      {employee.status === 'invited' && <ResendButton membershipId={employee.membershipId} />}
      <RemoveButton employee={employee} />
    </>
  );
}
