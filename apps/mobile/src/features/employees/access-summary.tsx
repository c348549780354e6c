import { PERMISSIONS, type MemberAccess } from '@phone-shop/domain';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Section, Text } from '../../ui';

/** Lists what the signed-in user may do with `access`. */
export function AccessSummary({ access }: { access: MemberAccess }): ReactNode {
  const { t } = useTranslation();
  const isOwner = access.role === 'owner';
  const permissions = isOwner ? PERMISSIONS : access.permissions;
  const labels = [
    t('employees.basicAccess'),
    ...permissions.map((permission) => t(`employees.permissions.${permission}`)),
    ...(isOwner ? [t('employees.ownerAccess')] : []),
  ];
  return (
    <Section title={t('employees.accessTitle')}>
      <Card>
        {labels.map((label) => (
          <Row key={label} gap="md">
            <Icon icon={CheckIcon} size={20} color="success" />
            <Column isFlexible>
              <Text variant="bodyMedium">{label}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
