import { formatImei, formatPhoneNumber, type SmsConfirmation } from '@phone-shop/domain';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Button, DetailRow, RowGroup } from '../../ui';
import { ConfirmationLayout } from './confirmation-layout';
import { useCloseConfirmation } from './use-close-confirmation';

export function VerifiedStep({ confirmation }: { confirmation: SmsConfirmation }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const closeConfirmation = useCloseConfirmation();
  const { device, identifier, phone, sentAt, verifiedAt } = confirmation;
  return (
    <ConfirmationLayout
      confirmation={confirmation}
      icon={ShieldCheckIcon}
      tone="success"
      title={t('sms.steps.verified.title')}
      message={t('sms.steps.verified.message')}
      footer={<Button label={t('common.done')} onPress={closeConfirmation} />}
    >
      <RowGroup>
        {device.imei ? (
          <DetailRow label={t('devices.fields.imei')} value={formatImei(identifier)} />
        ) : (
          <DetailRow label={t('devices.fields.serial')} value={identifier} />
        )}
        {phone !== null && (
          <DetailRow label={t('sms.recipient')} value={formatPhoneNumber(phone)} />
        )}
        {sentAt !== null && <DetailRow label={t('sms.sentAt')} value={formatDateTime(sentAt)} />}
        {verifiedAt !== null && (
          <DetailRow label={t('sms.verifiedAt')} value={formatDateTime(verifiedAt)} />
        )}
      </RowGroup>
    </ConfirmationLayout>
  );
}
