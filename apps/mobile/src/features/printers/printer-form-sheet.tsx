import { MAX_NAME_LENGTH } from '@phone-shop/domain';
import { PRINTER_DPIS, PRINTER_LANGUAGES } from '@phone-shop/labels';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  createRuleSchema,
  createTextFieldSchema,
  FormField,
  FormTextField,
  requireText,
  SubmitButton,
  useAppForm,
  useConfirmDiscard,
} from '../../forms';
import {
  Card,
  Column,
  PageSheet,
  ScrollBody,
  SegmentedControl,
  Text,
  type OptionGroupProps,
} from '../../ui';
import { isValidPort, parseIpAddress } from './printer-address';
import { usePrinterSettings, type Printer } from './printer-settings';

type PrinterFormValues = Omit<Printer, 'port'> & { port: string };

const printerFormSchema = object({
  name: createTextFieldSchema(MAX_NAME_LENGTH),
  host: requireText(
    createRuleSchema(
      () => translate('printers.invalidHost'),
      (text) => parseIpAddress(text) !== null,
    ),
  ),
  port: requireText(createRuleSchema(() => translate('printers.invalidPort'), isValidPort)),
});

function normalizeHost(text: string): string {
  return parseIpAddress(text) ?? text;
}

function OptionCard<Value>({
  description,
  ...groupProps
}: OptionGroupProps<Value> & { description: string }): ReactNode {
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">{groupProps.label}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      <SegmentedControl {...groupProps} />
    </Card>
  );
}

function PrinterFields({ control }: { control: Control<PrinterFormValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('printers.name')}
        placeholder={t('printers.defaultName')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="host"
        label={t('printers.host')}
        hint={t('printers.hostHint')}
        placeholder="192.168.1.50"
        inputMode="decimal"
        formatText={normalizeHost}
      />
      <FormTextField control={control} name="port" label={t('printers.port')} inputMode="numeric" />
      <FormField control={control} name="language">
        {(binding) => (
          <OptionCard
            label={t('printers.language')}
            description={t(`printers.languageHints.${binding.value}`)}
            options={PRINTER_LANGUAGES.map((value) => ({ value, label: value.toUpperCase() }))}
            {...binding}
          />
        )}
      </FormField>
      <FormField control={control} name="dpi">
        {(binding) => (
          <OptionCard
            label={t('printers.resolution')}
            description={t('printers.resolutionHint')}
            options={PRINTER_DPIS.map((dpi) => ({ value: dpi, label: t('printers.dpi', { dpi }) }))}
            {...binding}
          />
        )}
      </FormField>
    </>
  );
}

interface PrinterFormSheetProps {
  printer: Printer;
  onClose: () => void;
}

export function PrinterFormSheet({ printer, onClose }: PrinterFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = usePrinterSettings();
  const form = useAppForm<PrinterFormValues>({
    schema: printerFormSchema,
    defaultValues: { ...printer, port: String(printer.port) },
    onSubmit({ name, host, port, language, dpi }) {
      updateSettings({
        printer: {
          name: name.trim() || t('printers.defaultName'),
          host: normalizeHost(host),
          port: Number(port),
          language,
          dpi,
        },
      });
      onClose();
    },
  });
  const confirmDiscard = useConfirmDiscard(form);

  return (
    <PageSheet title={t('printers.settings')} onClose={() => void confirmDiscard(onClose)}>
      <ScrollBody footer={<SubmitButton form={form} label={t('printers.save')} />}>
        <PrinterFields control={form.control} />
      </ScrollBody>
    </PageSheet>
  );
}
