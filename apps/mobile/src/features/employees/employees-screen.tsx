import type { Employee } from '@phone-shop/domain';
import { router } from 'expo-router';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useCurrentStore, useIsOffline } from '../../data';
import { PermissionBoundary, QueryBoundary } from '../../feedback';
import { OfflineReason } from '../../forms';
import { joinDetails } from '../../i18n';
import {
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../ui';
import { EmployeeAvatar } from './employee-avatar';
import { useEmployees } from './use-employees';

function EmployeeRow({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { membershipId, name, email, role, permissions } = employee;
  return (
    <ListRow
      leading={<EmployeeAvatar employee={employee} />}
      title={name ?? email}
      isTitleSingleLine={name === null}
      subtitle={joinDetails(
        t(`employees.roles.${role}`),
        permissions.length > 0 && t('employees.permissionCount', { count: permissions.length }),
        email === user.email && t('employees.you'),
      )}
      hasChevron
      onPress={() => router.navigate(`/employees/${membershipId}`)}
    />
  );
}

function EmployeeSection({
  title,
  employees,
}: {
  title: string;
  employees: Employee[];
}): ReactNode {
  if (employees.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {employees.map((employee) => (
          <EmployeeRow key={employee.membershipId} employee={employee} />
        ))}
      </RowGroup>
    </Section>
  );
}

function EmployeeList(): ReactNode {
  const { t } = useTranslation();
  const store = useCurrentStore();
  const isOffline = useIsOffline();
  const query = useEmployees();
  const footer = (
    <>
      <OfflineReason />
      <Button
        icon={UserPlusIcon}
        label={t('employees.invite')}
        isDisabled={isOffline}
        onPress={() => router.navigate('/employees/invite')}
      />
    </>
  );
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(employees) => (
        <ScrollBody footer={footer} onRefresh={query.refetch}>
          <EmployeeSection
            title={store.name}
            employees={employees.filter(({ status }) => status === 'active')}
          />
          <EmployeeSection
            title={t('employees.pendingTitle')}
            employees={employees.filter(({ status }) => status === 'invited')}
          />
          {employees.length === 1 && (
            <EmptyState
              icon={UsersIcon}
              title={t('employees.emptyTitle')}
              message={t('employees.emptyMessage')}
            />
          )}
        </ScrollBody>
      )}
    </QueryBoundary>
  );
}

export function EmployeesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('employees.title')}>
      <PermissionBoundary permission="owner">
        <EmployeeList />
      </PermissionBoundary>
    </Screen>
  );
}
