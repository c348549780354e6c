import {
  DEFAULT_STAFF_PERMISSIONS,
  memberAccessSchema,
  type Employee,
  type MemberAccess,
  type Role,
} from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAccount, useConnection, useCurrentStore } from '../../data';
import { NotFoundState, PermissionBoundary, QueryBoundary, useConfirm } from '../../feedback';
import {
  FormField,
  OfflineReason,
  OnlineSubmitButton,
  useAppForm,
  useCloseSavedForm,
  useDiscardGuard,
} from '../../forms';
import { useFormat } from '../../i18n';
import { Badge, IdentityHeader, Notice, Screen, ScrollBody } from '../../ui';
import { AccessEditor, useConfirmOwnerRole } from './access-editor';
import { AccessSummary } from './access-summary';
import { EmployeeActions } from './employee-actions';
import { EmployeeAvatar } from './employee-avatar';
import { useEmployees } from './use-employees';

const schema = object({ access: memberAccessSchema });

function EmployeeHeader({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { name, email, status, invitedAt } = employee;
  return (
    <IdentityHeader
      image={<EmployeeAvatar employee={employee} size={64} />}
      title={name ?? t('employees.notAccepted')}
      subtitle={email}
    >
      {status === 'invited' && invitedAt && (
        <Badge
          tone="caution"
          label={t('employees.invitedAt', { time: formatDateTime(invitedAt) })}
        />
      )}
    </IdentityHeader>
  );
}

/** Returns a function that asks before making an owner, or before the user gives up that role. */
function useConfirmRole(employee: Employee): (role: Role) => Promise<boolean> {
  const { t } = useTranslation();
  const isCurrentUser = useAccount().user.email === employee.email;
  const confirmAction = useConfirm();
  const confirmOwnerRole = useConfirmOwnerRole();

  return async (role) => {
    if (role === 'owner' && employee.role !== 'owner') {
      return confirmOwnerRole(employee.name ?? employee.email);
    }
    if (role === 'staff' && isCurrentUser) {
      return confirmAction({
        title: t('employees.becomeStaffTitle'),
        message: t('employees.becomeStaffMessage'),
        confirmLabel: t('employees.becomeStaff'),
        isDestructive: true,
      });
    }
    return true;
  };
}

function EmployeeForm({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { api } = useConnection();
  const storeId = useCurrentStore().id;
  const confirmRole = useConfirmRole(employee);
  const closeSavedForm = useCloseSavedForm();
  const { membershipId, role } = employee;
  const permissions = role === 'owner' ? DEFAULT_STAFF_PERMISSIONS : employee.permissions;

  const form = useAppForm<{ access: MemberAccess }>({
    schema,
    defaultValues: { access: { role, permissions } },
    async onSubmit({ access }) {
      if (!(await confirmRole(access.role))) {
        return false;
      }
      await api.memberships.update.mutate({ storeId, membershipId, ...access });
      closeSavedForm(t('common.saved'));
      return true;
    },
  });
  useDiscardGuard(form);

  const footer = form.formState.isDirty ? (
    <OnlineSubmitButton form={form} label={t('common.saveChanges')} />
  ) : (
    <>
      <OfflineReason />
      <EmployeeActions employee={employee} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <EmployeeHeader employee={employee} />
      <FormField control={form.control} name="access">
        {(field) => <AccessEditor {...field} />}
      </FormField>
    </ScrollBody>
  );
}

function EmployeeDetails({ employees }: { employees: Employee[] }): ReactNode {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const employee = employees.find((candidate) => candidate.membershipId === membershipId);
  if (!employee) {
    return (
      <ScrollBody>
        <NotFoundState />
      </ScrollBody>
    );
  }

  const owners = employees.filter(({ role, status }) => role === 'owner' && status === 'active');
  if (owners.length === 1 && owners.includes(employee)) {
    return (
      <ScrollBody>
        <EmployeeHeader employee={employee} />
        <Notice message={t('employees.onlyOwner')} />
        <AccessSummary access={employee} />
      </ScrollBody>
    );
  }
  // The cached list is shown first. The key resets the form if the server's access differs.
  return <EmployeeForm key={[employee.role, ...employee.permissions].join()} employee={employee} />;
}

function EmployeeQuery(): ReactNode {
  const query = useEmployees();
  return (
    <QueryBoundary query={query}>
      {(employees) => <EmployeeDetails employees={employees} />}
    </QueryBoundary>
  );
}

export function EmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('employees.detailTitle')}>
      <PermissionBoundary permission="owner">
        <EmployeeQuery />
      </PermissionBoundary>
    </Screen>
  );
}
