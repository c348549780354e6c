import type { SmsConfirmation } from '@phone-shop/domain';
import { router } from 'expo-router';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  IconCircle,
  IdentityHeader,
  RowGroup,
  ScrollBody,
  spacing,
  type IconComponent,
  type Tone,
} from '../../ui';
import { CustomerRow } from '../customers/customer-row';
import { DeviceSummaryRow } from '../devices/device-row';

interface ConfirmationLayoutProps {
  confirmation: SmsConfirmation;
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** The frame of every step: its heading, its content, and the device and seller that it is about. */
export function ConfirmationLayout({
  confirmation: { device, seller, status },
  icon,
  tone,
  title,
  message,
  footer,
  children,
}: ConfirmationLayoutProps): ReactNode {
  const { t } = useTranslation();
  const editButton = (
    <IconButton
      icon={PencilIcon}
      variant="accent"
      label={t('customers.edit')}
      onPress={() => router.navigate(`/customers/${seller.id}/edit`)}
    />
  );
  return (
    <ScrollBody footer={footer}>
      <Column aria-live="polite" style={{ paddingHorizontal: spacing.md }}>
        <IdentityHeader
          image={<IconCircle icon={icon} tone={tone} size={64} />}
          title={title}
          subtitle={message}
        />
      </Column>
      {children}
      <RowGroup>
        <CustomerRow
          customer={seller}
          trailing={status !== 'verified' && !seller.isErased && editButton}
        />
        <DeviceSummaryRow device={device} />
      </RowGroup>
    </ScrollBody>
  );
}
