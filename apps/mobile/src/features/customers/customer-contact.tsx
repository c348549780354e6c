import { formatPhoneNumber, getBusinessDate, type Customer } from '@phone-shop/domain';
import { router } from 'expo-router';
import LockIcon from 'lucide-react-native/icons/lock';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import {
  ActionTile,
  ActionTileRow,
  Avatar,
  Column,
  DetailRow,
  Icon,
  PendingBadge,
  Row,
  RowGroup,
  spacing,
  Text,
  useIsCompact,
  useShowToast,
} from '../../ui';
import { getCallUrl, getWhatsAppUrl } from './contact-urls';

function CustomerHeader({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isCompact = useIsCompact();
  return (
    <Row gap="lg" style={{ paddingVertical: spacing.xs }}>
      <Avatar name={customer.fullName} size={64} />
      <Column isFlexible gap="xs">
        <Text role="heading" variant={isCompact ? 'headline' : 'title'}>
          {customer.fullName}
        </Text>
        <Row gap="sm" canWrap>
          <Text variant="caption" color="textMuted">
            {t('customers.addedOn', { date: formatDate(getBusinessDate(customer.createdAt)) })}
          </Text>
          {customer.version === null && <PendingBadge />}
        </Row>
      </Column>
    </Row>
  );
}

function CustomerActions({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const showToast = useShowToast();
  const callUrl = getCallUrl(customer.phone ?? '');
  const whatsAppUrl = getWhatsAppUrl(customer.phone ?? '');

  function openContactUrl(url: string): void {
    openUrl(url).catch(() => showToast({ message: t('customers.openFailed'), isError: true }));
  }

  return (
    <ActionTileRow>
      {callUrl !== null && (
        <ActionTile
          icon={PhoneIcon}
          label={t('customers.call')}
          onPress={() => openContactUrl(callUrl)}
        />
      )}
      {whatsAppUrl !== null && (
        <ActionTile
          icon={MessageCircleIcon}
          label={t('customers.whatsApp')}
          onPress={() => openContactUrl(whatsAppUrl)}
        />
      )}
      <ActionTile
        icon={PencilIcon}
        label={t('common.edit')}
        onPress={() => router.navigate(`/customers/${customer.id}/edit`)}
      />
    </ActionTileRow>
  );
}

export function CustomerContact({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { phone, nationalId, maskedNationalId, note } = customer;
  const isNationalIdMasked = nationalId === null && maskedNationalId !== null;
  return (
    <>
      <CustomerHeader customer={customer} />
      <CustomerActions customer={customer} />
      <RowGroup>
        <DetailRow
          label={t('customers.phone')}
          value={phone ? formatPhoneNumber(phone) : t('common.notSet')}
          valueColor={phone ? 'text' : 'textMuted'}
        />
        <DetailRow
          label={t('customers.shortNationalId')}
          value={nationalId ?? maskedNationalId ?? t('common.notSet')}
          valueColor={maskedNationalId ? 'text' : 'textMuted'}
          trailing={isNationalIdMasked && <Icon icon={LockIcon} size={16} color="textMuted" />}
        />
        {note !== null && <DetailRow label={t('common.note')} value={note} />}
      </RowGroup>
    </>
  );
}
