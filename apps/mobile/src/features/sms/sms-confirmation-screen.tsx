import type { SmsConfirmation } from '@phone-shop/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { QueryBoundary } from '../../feedback';
import { Notice, Screen } from '../../ui';
import { getConfirmationStep, useRemainingSeconds } from './confirmation-step';
import { EnterCodeStep } from './enter-code-step';
import { SendCodeStep } from './send-code-step';
import { SendingStep } from './sending-step';
import { useSendCode } from './use-send-code';
import { VerifiedStep } from './verified-step';

function CurrentStep({ confirmation }: { confirmation: SmsConfirmation }): ReactNode {
  const { t } = useTranslation();
  const sendRequest = useSendCode(confirmation);
  const remainingSeconds = useRemainingSeconds(confirmation);
  const [isEnteringLateCode, setIsEnteringLateCode] = useState(false);
  const step = getConfirmationStep(confirmation, remainingSeconds);
  // An SMS can arrive although the gateway timed out, and its code is valid.
  const canEnterLateCode = step === 'deliveryFailed' && remainingSeconds > 0;

  if (step === 'verified') {
    return <VerifiedStep confirmation={confirmation} />;
  }
  if (sendRequest.isSending) {
    return <SendingStep confirmation={confirmation} />;
  }
  if (step === 'awaitingCode' || (canEnterLateCode && isEnteringLateCode)) {
    return (
      <EnterCodeStep
        confirmation={confirmation}
        sendRequest={sendRequest}
        remainingSeconds={remainingSeconds}
      />
    );
  }
  return (
    <SendCodeStep step={step} confirmation={confirmation} sendRequest={sendRequest}>
      {canEnterLateCode && (
        <Notice message={t('sms.enterLateCode')} onPress={() => setIsEnteringLateCode(true)} />
      )}
    </SendCodeStep>
  );
}

export function SmsConfirmationScreen(): ReactNode {
  const { t } = useTranslation();
  const { transactionId, resultTransactionId } = useLocalSearchParams<{
    transactionId: string;
    resultTransactionId?: string;
  }>();
  const query = useLocalQuery('smsConfirmations.get', { purchaseId: transactionId });

  // A purchase that the server rejects leaves the replica. The result screen explains that.
  if (query.isError && resultTransactionId) {
    return <Redirect href={`/transactions/${resultTransactionId}/result`} />;
  }
  return (
    <Screen title={t('sms.title')}>
      <QueryBoundary query={query}>
        {(confirmation) =>
          confirmation ? (
            <CurrentStep confirmation={confirmation} />
          ) : (
            <Redirect href={`/transactions/${transactionId}`} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
