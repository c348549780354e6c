import { addToDate, DEVICE_CONDITIONS, formatStorage, parseImei } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateRow,
  FormField,
  FormMoneyField,
  FormTextField,
  type ValueBinding,
} from '../../../forms';
import { useToday } from '../../../state/use-today';
import { ChipGroup, RowGroup, Section, SegmentedControl, SwitchRow } from '../../../ui';
import { ModelField } from '../../catalog/model-field';
import { ColourRow } from './colour-row';
import type { DeviceFormValues } from './device-form-values';

// Each component here needs a `FormProvider` whose values include `DeviceFormValues`.

const COMMON_STORAGE_SIZES_GB = [16, 32, 64, 128, 256, 512, 1024, 2048];
const WARRANTY_MONTH_COUNTS = [3, 6, 12, 24];

export function DeviceModelField(): ReactNode {
  const { control, resetField } = useFormContext<DeviceFormValues>();
  const [colour, imei] = useWatch({ control, name: ['colour', 'imei'] });
  return (
    <FormField control={control} name="model">
      {(field) => (
        <ModelField
          colour={colour}
          imei={parseImei(imei)}
          onSuggest={(model) => resetField('model', { defaultValue: model })}
          {...field}
        />
      )}
    </FormField>
  );
}

function StorageChips({ value, onChange }: ValueBinding<number | null>): ReactNode {
  const { t } = useTranslation();
  const sizesGb = new Set(
    value === null ? COMMON_STORAGE_SIZES_GB : [...COMMON_STORAGE_SIZES_GB, value],
  );
  const options = [...sizesGb].map((sizeGb) => ({ value: sizeGb, label: formatStorage(sizeGb) }));
  return (
    <ChipGroup
      label={t('devices.fields.storageGb')}
      options={options}
      value={value}
      onChange={(sizeGb) => onChange(sizeGb === value ? null : sizeGb)}
    />
  );
}

export function SpecificationFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<DeviceFormValues>();
  const today = useToday();
  const conditionOptions = DEVICE_CONDITIONS.map((value) => ({
    value,
    label: t(`devices.conditions.${value}`),
  }));
  const warrantyPresets = WARRANTY_MONTH_COUNTS.map((count) => ({
    value: addToDate(today, count, 'month'),
    label: t('common.months', { count }),
  }));
  return (
    <Section title={t('devices.device')}>
      <FormField control={control} name="condition">
        {(field) => (
          <SegmentedControl
            label={t('devices.fields.condition')}
            options={conditionOptions}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="storageGb">
        {(field) => <StorageChips {...field} />}
      </FormField>
      <RowGroup>
        <FormField control={control} name="colour">
          {(field) => <ColourRow {...field} />}
        </FormField>
        <FormField control={control} name="warrantyEnd">
          {(field) => (
            <DateRow
              label={t('devices.fields.warrantyEnd')}
              emptyLabel={t('devices.noWarranty')}
              presets={warrantyPresets}
              {...field}
            />
          )}
        </FormField>
      </RowGroup>
    </Section>
  );
}

export function ListingFields({ isPriceLocked = false }: { isPriceLocked?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<DeviceFormValues>();
  return (
    <Section title={t('devices.listing')}>
      <FormMoneyField
        control={control}
        name="listPrice"
        label={t('devices.fields.listPriceKurus')}
        readOnly={isPriceLocked}
        hint={isPriceLocked ? t('devices.priceLocked') : null}
      />
      <RowGroup>
        <FormField control={control} name="isPublic">
          {(field) => (
            <SwitchRow
              label={t('devices.fields.isPublic')}
              description={t('devices.publicDescription')}
              {...field}
            />
          )}
        </FormField>
      </RowGroup>
    </Section>
  );
}

export const DETAIL_FIELD_NAMES = [
  'imei',
  'imei2',
  'serial',
  'batteryHealth',
  'replacedParts',
] as const;

export function DetailFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<DeviceFormValues>();
  const optional = t('common.optional');
  return (
    <Section title={t('devices.details')}>
      <FormTextField
        control={control}
        name="batteryHealth"
        label={t('devices.batteryHealthInput')}
        placeholder={optional}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="replacedParts"
        label={t('devices.fields.replacedParts')}
        placeholder={t('devices.replacedPartsPlaceholder')}
        autoCapitalize="sentences"
      />
      <FormTextField
        control={control}
        name="imei"
        label={t('devices.fields.imei')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="imei2"
        label={t('devices.fields.imei2')}
        placeholder={optional}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="serial"
        label={t('devices.fields.serial')}
        placeholder={optional}
        autoCapitalize="characters"
      />
    </Section>
  );
}
