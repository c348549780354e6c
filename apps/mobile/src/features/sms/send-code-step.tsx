import type { SmsConfirmation } from '@phone-shop/domain';
import LockIcon from 'lucide-react-native/icons/lock';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import MessageSquareXIcon from 'lucide-react-native/icons/message-square-x';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import TimerOffIcon from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type IconComponent, type Tone } from '../../ui';
import { SendCodeButton, SkipButton } from './confirmation-actions';
import { ConfirmationLayout } from './confirmation-layout';
import type { SendStep } from './confirmation-step';
import { useCloseConfirmation } from './use-close-confirmation';
import type { SendRequest } from './use-send-code';

const STEP_APPEARANCES: Record<SendStep, { icon: IconComponent; tone: Tone }> = {
  notSent: { icon: MessageSquareTextIcon, tone: 'accent' },
  outdated: { icon: ShieldAlertIcon, tone: 'caution' },
  deliveryFailed: { icon: MessageSquareXIcon, tone: 'danger' },
  expired: { icon: TimerOffIcon, tone: 'caution' },
  attemptsExceeded: { icon: LockIcon, tone: 'danger' },
};

interface SendCodeStepProps {
  step: SendStep;
  confirmation: SmsConfirmation;
  sendRequest: SendRequest;
  children?: ReactNode;
}

export function SendCodeStep({
  step,
  confirmation,
  sendRequest,
  children,
}: SendCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const closeConfirmation = useCloseConfirmation();
  return (
    <ConfirmationLayout
      confirmation={confirmation}
      {...STEP_APPEARANCES[step]}
      title={t(`sms.steps.${step}.title`)}
      message={t(`sms.steps.${step}.message`)}
      footer={
        <>
          <SendCodeButton confirmation={confirmation} sendRequest={sendRequest} variant="primary" />
          {confirmation.status === 'not_sent' ? (
            <SkipButton purchaseId={confirmation.purchaseId} variant="secondary" />
          ) : (
            <Button variant="secondary" label={t('sms.continue')} onPress={closeConfirmation} />
          )}
        </>
      }
    >
      {children}
    </ConfirmationLayout>
  );
}
