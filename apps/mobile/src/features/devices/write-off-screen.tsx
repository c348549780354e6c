import { WRITE_OFF_REASONS, type DeviceRow, type WriteOffReason } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useRunMutation } from '../../data';
import { PermissionBoundary } from '../../feedback';
import {
  FormField,
  FormNoteField,
  noteFieldSchema,
  SubmitButton,
  toNullableText,
  useAppForm,
  useDiscardGuard,
} from '../../forms';
import { useServices } from '../../services';
import {
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  SegmentedControl,
  useShowToast,
} from '../../ui';
import { DeviceSummaryRow } from './device-row';
import { StockedDeviceBoundary } from './stocked-device-boundary';

const schema = object({ note: noteFieldSchema });

function WriteOffForm({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const showToast = useShowToast();
  const form = useAppForm<{ reason: WriteOffReason; note: string }>({
    schema,
    defaultValues: { reason: 'lost', note: '' },
    async onSubmit({ reason, note }) {
      await runMutation('devices.writeOff', {
        writeOffId: random.createId(),
        deviceId: device.id,
        expectedPurchaseId: device.purchaseId,
        reason,
        note: toNullableText(note),
      });
      showToast({ message: t('stock.writtenOff') });
      router.back();
    },
  });
  useDiscardGuard(form);

  const reasonOptions = WRITE_OFF_REASONS.map((value) => ({
    value,
    label: t(`stock.reasons.${value}`),
  }));
  return (
    <ScrollBody
      footer={<SubmitButton form={form} variant="danger" label={t('stock.writeOffDevice')} />}
    >
      <RowGroup>
        <DeviceSummaryRow device={device} />
      </RowGroup>
      <Section title={t('stock.reason')}>
        <FormField control={form.control} name="reason">
          {(field) => (
            <SegmentedControl label={t('stock.reason')} options={reasonOptions} {...field} />
          )}
        </FormField>
        <FormNoteField control={form.control} name="note" />
      </Section>
      <Notice tone="caution" message={t('stock.writeOffNotice')} />
    </ScrollBody>
  );
}

export function WriteOffScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('stock.writeOff')}>
      <PermissionBoundary permission="deleteRecords">
        <StockedDeviceBoundary>
          {(device) => <WriteOffForm device={device} />}
        </StockedDeviceBoundary>
      </PermissionBoundary>
    </Screen>
  );
}
