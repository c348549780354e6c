import type { DeviceRow } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useLocalQuery, useRunMutation } from '../../data';
import { QueryBoundary } from '../../feedback';
import { getChangedFields, SubmitButton, useAppForm, useDiscardGuard } from '../../forms';
import { Screen, ScrollBody, useShowToast } from '../../ui';
import { useOfferReprint } from '../labels/use-offer-reprint';
import {
  DetailFields,
  DeviceModelField,
  ListingFields,
  SpecificationFields,
} from './form/device-form-fields';
import { deviceFormSchema, toDeviceFields, toDeviceFormValues } from './form/device-form-values';

function EditDeviceForm({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const showToast = useShowToast();
  const offerReprint = useOfferReprint();
  const canEditPrices = useHasPermission('editPrices');
  const [initialValues] = useState(() => toDeviceFormValues(device));
  const form = useAppForm({
    schema: deviceFormSchema,
    defaultValues: initialValues,
    errorFields: { IDENTIFIER_IN_USE: 'imei' },
    async onSubmit(values) {
      const changes = getChangedFields(toDeviceFields(initialValues), toDeviceFields(values));
      if (Object.keys(changes).length > 0) {
        await runMutation('devices.update', { deviceId: device.id, changes });
        showToast({ message: t('common.saved') });
      }
      router.back();
      if (changes.listPriceKurus && device.status === 'in_stock') {
        await offerReprint(device.id);
      }
    },
  });
  useDiscardGuard(form);

  return (
    <FormProvider {...form}>
      <ScrollBody footer={<SubmitButton form={form} label={t('common.saveChanges')} />}>
        <DeviceModelField />
        <ListingFields isPriceLocked={!canEditPrices && device.listPriceKurus !== null} />
        <SpecificationFields />
        <DetailFields />
      </ScrollBody>
    </FormProvider>
  );
}

export function EditDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const query = useLocalQuery('devices.get', { deviceId });
  return (
    <Screen title={t('devices.edit')}>
      <QueryBoundary query={query}>{(device) => <EditDeviceForm device={device} />}</QueryBoundary>
    </Screen>
  );
}
