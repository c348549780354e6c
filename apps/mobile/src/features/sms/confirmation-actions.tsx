import { ONE_TIME_CODE, type SmsConfirmation } from '@phone-shop/domain';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api';
import { useRunMutation } from '../../data';
import { useRunAction } from '../../feedback';
import { getErrorMessage } from '../../i18n';
import { useCountdown } from '../../state/use-countdown';
import { Button, Notice, Text, type ButtonProps } from '../../ui';
import { useCloseConfirmation } from './use-close-confirmation';
import type { SendRequest } from './use-send-code';
import { useSmsUnavailableReason } from './use-sms-unavailable-reason';

interface SendCodeButtonProps {
  confirmation: SmsConfirmation;
  sendRequest: SendRequest;
  variant: ButtonProps['variant'];
}

/** The send or resend button, with its countdown, its last error and why it is disabled. */
export function SendCodeButton({
  confirmation: { seller, sendCount, sentAt },
  sendRequest: { sendCode, error },
  variant,
}: SendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const unavailableReason = useSmsUnavailableReason(seller);
  const seconds = useCountdown(sentAt ? Date.parse(sentAt) + ONE_TIME_CODE.resendDelayMs : 0);

  if (sendCount >= ONE_TIME_CODE.maxSendCount) {
    return <Notice tone="neutral" message={t('errors.RESEND_LIMIT_REACHED')} />;
  }
  // A delivery failure is stored on the confirmation, which has a step for it.
  const isRefused = error !== null && getErrorCode(error) !== 'SMS_DELIVERY_FAILED';
  const resendLabel = seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend');
  return (
    <>
      {isRefused && unavailableReason === null && (
        <Notice
          tone="danger"
          icon={CircleAlertIcon}
          message={t('sms.refused', { reason: getErrorMessage(error) })}
        />
      )}
      {unavailableReason !== null && (
        <Text variant="caption" color="textMuted" align="center">
          {unavailableReason}
        </Text>
      )}
      <Button
        variant={variant}
        label={sendCount === 0 ? t('sms.send') : resendLabel}
        isDisabled={seconds > 0 || unavailableReason !== null}
        onPress={sendCode}
      />
    </>
  );
}

export function SkipButton({
  purchaseId,
  ...buttonProps
}: { purchaseId: string } & Pick<ButtonProps, 'variant' | 'isFlexible'>): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const closeConfirmation = useCloseConfirmation();

  async function skipConfirmation(): Promise<void> {
    await runMutation('smsConfirmations.skip', { purchaseId });
    closeConfirmation();
  }

  return (
    <Button label={t('sms.skip')} onPress={() => runAction(skipConfirmation)} {...buttonProps} />
  );
}
