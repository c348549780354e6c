import type { SmsConfirmation, SmsStatus } from '@phone-shop/domain';
import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';
import TimerOffIcon from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { Badge, DetailRow, type IconComponent, type Tone } from '../../ui';
import { useRemainingSeconds } from './confirmation-step';

const STATUS_APPEARANCES: Record<SmsStatus, { tone: Tone; icon?: IconComponent }> = {
  not_sent: { tone: 'neutral' },
  sent: { tone: 'accent', icon: ClockIcon },
  verified: { tone: 'success', icon: CheckIcon },
  skipped: { tone: 'neutral', icon: SkipForwardIcon },
  failed: { tone: 'danger', icon: CircleAlertIcon },
  expired: { tone: 'caution', icon: TimerOffIcon },
};

function StatusBadge({ confirmation }: { confirmation: SmsConfirmation }): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(confirmation);
  const isExpired = confirmation.status === 'sent' && remainingSeconds === 0;
  const status = isExpired ? 'expired' : confirmation.status;
  return <Badge label={t(`sms.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

/** Renders nothing unless the transaction is a purchase with a seller. */
export function SmsStatusRow({ purchaseId }: { purchaseId: string }): ReactNode {
  const { t } = useTranslation();
  const confirmation = useLocalQuery('smsConfirmations.get', { purchaseId }).data;
  if (!confirmation) {
    return null;
  }
  return (
    <DetailRow
      label={t('sms.rowLabel')}
      trailing={<StatusBadge confirmation={confirmation} />}
      hasChevron
      onPress={() => router.navigate(`/transactions/${purchaseId}/confirm`)}
    />
  );
}
