import { getDeviceName, isMutationName } from '@phone-shop/domain';
import { router } from 'expo-router';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useLocalQuery, useRunMutation } from '../../data';
import { useRunAction } from '../../feedback';
import { joinDetails, useFormat } from '../../i18n';
import { Button, Card, Column, Notice, Row, Text, type ButtonProps } from '../../ui';
import { getOperationTitle, getReasonText, parseMutationDetails } from './describe-mutation';
import { useResubmittedRoute } from './use-resubmitted-route';
import { parseMutationInput, type UnsavedMutation } from './use-unsaved-mutations';

const EDIT_ROUTES: Record<string, string | undefined> = {
  'devices.purchase': '/devices/purchase',
  'devices.sell': '/devices/sell',
  'cash.add': '/cash/new',
};

function useResolveAction(mutation: UnsavedMutation): ButtonProps | null {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const name = mutation.operationName;

  if (mutation.status === 'failed') {
    return {
      label: t('common.retry'),
      onPress: () => runAction(() => syncClient.retryFailedMutation(mutation.id)),
    };
  }
  const input = isMutationName(name) && parseMutationInput(mutation, name);
  if (!input) {
    return null;
  }
  const params = { rejectedMutationId: mutation.id };
  const pathname = EDIT_ROUTES[name];
  if (pathname) {
    return { label: t('common.edit'), onPress: () => router.navigate({ pathname, params }) };
  }
  return {
    label: t('common.retry'),
    onPress: () =>
      runAction(async () => {
        await runMutation(name, input, mutation.createdAt);
        await runMutation('rejectedMutations.dismiss', params);
      }),
  };
}

function useDismiss(mutation: UnsavedMutation): () => Promise<void> {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const confirmation = {
    title: t('sync.dismissTitle'),
    message: t('sync.dismissMessage'),
    confirmLabel: t('sync.dismiss'),
    isDestructive: true,
  };
  return () =>
    runAction(
      () =>
        mutation.status === 'failed'
          ? syncClient.discardFailedMutation(mutation.id)
          : runMutation('rejectedMutations.dismiss', { rejectedMutationId: mutation.id }),
      { confirmation },
    );
}

function UnresolvedFooter({
  mutation,
  deviceId,
}: {
  mutation: UnsavedMutation;
  deviceId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const resolveAction = useResolveAction(mutation);
  const dismissMutation = useDismiss(mutation);
  return (
    <>
      <Notice
        tone="danger"
        icon={TriangleAlertIcon}
        message={getReasonText(mutation)}
        onPress={deviceId ? () => router.navigate(`/devices/${deviceId}`) : undefined}
      />
      <Row gap="sm" align="stretch">
        <Button
          isFlexible
          variant="secondary"
          label={t('sync.dismiss')}
          onPress={dismissMutation}
        />
        {resolveAction && <Button isFlexible {...resolveAction} />}
      </Row>
    </>
  );
}

function ResubmittedFooter({
  mutation,
  route,
}: {
  mutation: UnsavedMutation;
  route: string;
}): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  return (
    <>
      <Notice
        tone="success"
        icon={CircleCheckIcon}
        message={t('sync.resubmitted')}
        onPress={() => router.navigate(route)}
      />
      <Button
        variant="secondary"
        label={t('sync.dismissResubmitted')}
        onPress={() =>
          runAction(() =>
            runMutation('rejectedMutations.dismiss', { rejectedMutationId: mutation.id }),
          )
        }
      />
    </>
  );
}

export function UnsavedMutationCard({ mutation }: { mutation: UnsavedMutation }): ReactNode {
  const { formatMoney, formatDateTime } = useFormat();
  const { deviceId, customerId, accessoryId, quantity, unitPriceKurus, ...details } =
    parseMutationDetails(mutation.inputJson);
  const device = useLocalQuery('devices.get', deviceId ? { deviceId } : null).data;
  const customer = useLocalQuery('customers.get', customerId ? { customerId } : null).data;
  const accessory = useLocalQuery('accessories.get', accessoryId ? { accessoryId } : null).data;
  const resubmittedRoute = useResubmittedRoute(mutation);
  const lineKurus = quantity && unitPriceKurus ? quantity * unitPriceKurus : undefined;
  const amountKurus = details.priceKurus ?? details.amountKurus ?? lineKurus;
  const subject = joinDetails(
    device ? getDeviceName(device) : details.device?.modelText,
    accessory && quantity ? `${quantity} × ${accessory.name}` : accessory?.name,
    customer?.fullName,
    details.note,
  );

  return (
    <Card>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" canWrap>
          <Text variant="headline">{getOperationTitle(mutation.operationName)}</Text>
          {amountKurus !== undefined && <Text variant="headline">{formatMoney(amountKurus)}</Text>}
        </Row>
        {subject !== '' && <Text>{subject}</Text>}
        <Text variant="caption" color="textMuted">
          {joinDetails(mutation.memberName, formatDateTime(mutation.createdAt))}
        </Text>
      </Column>
      {resubmittedRoute ? (
        <ResubmittedFooter mutation={mutation} route={resubmittedRoute} />
      ) : (
        <UnresolvedFooter mutation={mutation} deviceId={device?.id} />
      )}
    </Card>
  );
}
