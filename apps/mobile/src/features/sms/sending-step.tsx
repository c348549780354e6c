import type { SmsConfirmation } from '@phone-shop/domain';
import SendIcon from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, spacing, useTheme } from '../../ui';
import { SkipButton } from './confirmation-actions';
import { ConfirmationLayout } from './confirmation-layout';

export function SendingStep({ confirmation }: { confirmation: SmsConfirmation }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ConfirmationLayout
      confirmation={confirmation}
      icon={SendIcon}
      tone="accent"
      title={t('sms.steps.sending.title')}
      message={t('sms.steps.sending.message')}
      footer={<SkipButton purchaseId={confirmation.purchaseId} variant="secondary" />}
    >
      <Card style={{ paddingVertical: spacing.xxl }}>
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      </Card>
    </ConfirmationLayout>
  );
}
