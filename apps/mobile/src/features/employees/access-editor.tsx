import { PERMISSIONS, type MemberAccess, type Permission, type Role } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../feedback';
import type { ValueBinding } from '../../forms';
import { Notice, RowGroup, Section, SegmentedControl, SwitchRow } from '../../ui';

const DISPLAYED_ROLES: Role[] = ['staff', 'owner'];

/** Returns a function that asks before `name` is given the owner role. */
export function useConfirmOwnerRole(): (name: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  return (name) =>
    confirmAction({
      title: t('employees.makeOwnerTitle', { name }),
      message: t('employees.roleDescriptions.owner'),
      confirmLabel: t('employees.makeOwner'),
    });
}

export function AccessEditor({ value, onChange }: ValueBinding<MemberAccess>): ReactNode {
  const { t } = useTranslation();
  const roleOptions = DISPLAYED_ROLES.map((role) => ({
    value: role,
    label: t(`employees.roles.${role}`),
  }));

  function setPermission(permission: Permission, isGranted: boolean): void {
    const permissions = PERMISSIONS.filter((name) =>
      name === permission ? isGranted : value.permissions.includes(name),
    );
    onChange({ ...value, permissions });
  }

  return (
    <>
      <Section title={t('employees.role')}>
        <SegmentedControl
          label={t('employees.role')}
          options={roleOptions}
          value={value.role}
          onChange={(role) => onChange({ ...value, role })}
        />
        <Notice
          tone={value.role === 'owner' ? 'caution' : 'accent'}
          message={t(`employees.roleDescriptions.${value.role}`)}
        />
      </Section>
      {value.role === 'staff' && (
        <Section title={t('employees.permissionsTitle')}>
          <RowGroup>
            {PERMISSIONS.map((permission) => (
              <SwitchRow
                key={permission}
                label={t(`employees.permissions.${permission}`)}
                description={t(`employees.permissionDescriptions.${permission}`)}
                value={value.permissions.includes(permission)}
                onChange={(isGranted) => setPermission(permission, isGranted)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
