import {
  correctedQuantitySchema,
  MAX_ACCESSORY_QUANTITY,
  type Accessory,
} from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useRunMutation } from '../../../data';
import {
  FormNoteField,
  SubmitButton,
  useAppForm,
  useCloseSavedForm,
  useDiscardGuard,
} from '../../../forms';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import { Notice, RowGroup, Screen, ScrollBody } from '../../../ui';
import { AccessoryBoundary } from '../accessory-boundary';
import { AccessoryListRow } from '../accessory-row';
import { createQuantityFieldSchema, FormQuantityField, parseQuantity } from '../quantity-field';
import { formatQuantityDelta } from './movement-display';
import { reasonFieldSchema } from './movement-form';

function CorrectQuantityForm({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const closeSavedForm = useCloseSavedForm();
  const [expectedQuantity, setExpectedQuantity] = useState(accessory.quantity);

  const form = useAppForm({
    schema: object({
      quantity: createQuantityFieldSchema(correctedQuantitySchema).test(
        'changesQuantity',
        t('accessories.sameQuantity'),
        (text) => parseQuantity(text) !== expectedQuantity,
      ),
      note: reasonFieldSchema,
    }),
    defaultValues: { quantity: String(accessory.quantity), note: '' },
    errorFields: { QUANTITY_CHANGED: 'quantity' },
    async onSubmit({ quantity, note }) {
      // If a movement synced during the count, this attempt fails and the next one includes it.
      setExpectedQuantity(accessory.quantity);
      await runMutation('accessories.correctQuantity', {
        movementId: random.createId(),
        accessoryId: accessory.id,
        expectedQuantity,
        quantity: Number(quantity),
        note: note.trim(),
      });
      closeSavedForm(t('accessories.recorded.correction'));
    },
  });
  useDiscardGuard(form);

  const { control } = form;
  const countedQuantity =
    parseQuantity(useWatch({ control, name: 'quantity' })) ?? expectedQuantity;
  const difference = formatQuantityDelta(countedQuantity - expectedQuantity, formatter);
  return (
    <ScrollBody footer={<SubmitButton form={form} label={t('accessories.submit.correction')} />}>
      <RowGroup>
        <AccessoryListRow accessory={accessory} />
      </RowGroup>
      <FormQuantityField
        control={control}
        name="quantity"
        minimum={-MAX_ACCESSORY_QUANTITY}
        label={t('accessories.countedQuantity')}
        hint={
          countedQuantity === expectedQuantity
            ? t('accessories.noDifference')
            : t('accessories.difference', { difference })
        }
        warning={countedQuantity < 0 ? t('accessories.negativeStock') : null}
        variant="display"
      />
      <FormNoteField
        control={control}
        name="note"
        placeholder={t('accessories.reasonPlaceholder')}
      />
      <Notice tone="neutral" message={t('accessories.correctionNotice')} />
    </ScrollBody>
  );
}

export function CorrectQuantityScreen(): ReactNode {
  const { t } = useTranslation();
  const { accessoryId } = useLocalSearchParams<{ accessoryId: string }>();
  return (
    <Screen title={t('accessories.kinds.correction')}>
      <AccessoryBoundary accessoryId={accessoryId}>
        {(accessory) => <CorrectQuantityForm accessory={accessory} />}
      </AccessoryBoundary>
    </Screen>
  );
}
