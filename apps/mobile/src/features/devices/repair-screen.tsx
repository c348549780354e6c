import type { DeviceRow, PaymentMethod } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useLocalQuery, useRunMutation } from '../../data';
import { QueryBoundary } from '../../feedback';
import {
  AmountSubmitButton,
  FormField,
  FormMoneyField,
  FormNoteField,
  noteFieldSchema,
  requiredMoneyFieldSchema,
  toKurus,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useServices } from '../../services';
import { Notice, RowGroup, Screen, ScrollBody, useShowToast } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { DeviceSummaryRow } from './device-row';

const schema = object({ amount: requiredMoneyFieldSchema, note: noteFieldSchema });

function RepairForm({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const showToast = useShowToast();
  const form = useAppForm<{ amount: string; paymentMethod: PaymentMethod; note: string }>({
    schema,
    defaultValues: { amount: '', paymentMethod: 'cash', note: '' },
    async onSubmit({ amount, paymentMethod, note }) {
      await runMutation('devices.addRepair', {
        movementId: random.createId(),
        deviceId: device.id,
        expectedPurchaseId: device.purchaseId,
        amountKurus: toKurus(amount),
        paymentMethod,
        note: toNullableText(note),
      });
      showToast({ message: t('cash.saved') });
      router.back();
    },
  });
  useDiscardGuard(form);

  const { control } = form;
  return (
    <ScrollBody
      footer={
        <AmountSubmitButton
          form={form}
          amountName="amount"
          label={t('common.save')}
          getAmountLabel={(amount) => t('cash.saveAmount.out', { amount })}
        />
      }
    >
      <RowGroup>
        <DeviceSummaryRow device={device} />
      </RowGroup>
      <FormMoneyField
        control={control}
        name="amount"
        label={t('stock.repairCost')}
        variant="display"
        autoFocus
      />
      <FormField control={control} name="paymentMethod">
        {(field) => <PaymentMethodControl {...field} />}
      </FormField>
      <FormNoteField
        control={control}
        name="note"
        placeholder={t('cash.notePlaceholders.repair')}
      />
      <Notice tone="neutral" message={t('stock.repairNotice')} />
    </ScrollBody>
  );
}

export function RepairScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const query = useLocalQuery('devices.get', { deviceId });
  return (
    <Screen title={t('stock.addRepair')}>
      <QueryBoundary query={query}>{(device) => <RepairForm device={device} />}</QueryBoundary>
    </Screen>
  );
}
