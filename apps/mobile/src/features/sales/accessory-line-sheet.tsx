import {
  DomainError,
  movedQuantitySchema,
  type Accessory,
  type SaleAccessory,
} from '@phone-shop/domain';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useLocalQuery } from '../../data';
import { QueryBoundary } from '../../feedback';
import {
  FormField,
  FormMoneyField,
  requiredMoneyFieldSchema,
  SubmitButton,
  toAmountText,
  toKurus,
  useAppForm,
} from '../../forms';
import {
  IconButton,
  IconCircle,
  ListRow,
  PageSheet,
  RowGroup,
  ScrollBody,
  SegmentedControl,
} from '../../ui';
import { AccessorySearch } from '../accessories/accessory-search';
import { createQuantityFieldSchema, FormQuantityField } from '../accessories/quantity-field';

const schema = object({
  quantity: createQuantityFieldSchema(movedQuantitySchema),
  unitPrice: string().when('isGift', { is: false, then: () => requiredMoneyFieldSchema }),
});

interface LineProps {
  /** Null for a new line. */
  line: SaleAccessory | null;
  /** Null removes the line. */
  onSave: (line: SaleAccessory | null) => void;
}

function AccessoryLineForm({
  accessory,
  line,
  onSave,
}: LineProps & { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: {
      isGift: line?.unitPriceKurus === null,
      quantity: String(line?.quantity ?? 1),
      unitPrice: toAmountText(line?.unitPriceKurus ?? accessory.salePriceKurus),
    },
    errorFields: { INSUFFICIENT_STOCK: 'quantity' },
    onSubmit({ isGift, quantity, unitPrice }) {
      if (Number(quantity) > accessory.quantity) {
        throw new DomainError('INSUFFICIENT_STOCK', `quantity=${quantity} exceeds the stock`);
      }
      onSave({
        accessoryId: accessory.id,
        quantity: Number(quantity),
        unitPriceKurus: isGift ? null : toKurus(unitPrice),
      });
    },
  });

  const { control } = form;
  const isGift = useWatch({ control, name: 'isGift' });
  const options = [
    { value: false, label: t('sales.charged') },
    { value: true, label: t('sales.gift') },
  ];
  return (
    <ScrollBody
      footer={<SubmitButton form={form} label={line ? t('common.save') : t('sales.addToSale')} />}
    >
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={HeadphonesIcon} tone="accent" />}
          title={accessory.name}
        />
      </RowGroup>
      <FormField control={control} name="isGift">
        {(field) => <SegmentedControl label={t('sales.accessory')} options={options} {...field} />}
      </FormField>
      <FormQuantityField
        control={control}
        name="quantity"
        label={t('accessories.quantity')}
        minimum={1}
      />
      {!isGift && (
        <FormMoneyField control={control} name="unitPrice" label={t('accessories.unitPrice')} />
      )}
    </ScrollBody>
  );
}

export function AccessoryLineSheet({
  line,
  onSave,
  onClose,
}: LineProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [accessoryId, setAccessoryId] = useState(line?.accessoryId);
  const query = useLocalQuery('accessories.get', accessoryId ? { accessoryId } : null);
  return (
    <PageSheet
      title={t('sales.accessory')}
      onClose={onClose}
      headerAction={
        line && (
          <IconButton
            icon={TrashIcon}
            label={t('sales.removeFromSale')}
            onPress={() => onSave(null)}
          />
        )
      }
    >
      {accessoryId ? (
        <QueryBoundary query={query}>
          {(accessory) => <AccessoryLineForm accessory={accessory} line={line} onSave={onSave} />}
        </QueryBoundary>
      ) : (
        <AccessorySearch onSelect={({ id }) => setAccessoryId(id)} />
      )}
    </PageSheet>
  );
}
