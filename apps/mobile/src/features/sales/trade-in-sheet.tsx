import type { Purchase } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountSubmitButton, useAppForm, useConfirmDiscard } from '../../forms';
import { useServices } from '../../services';
import { Button, PageSheet, ScrollBody } from '../../ui';
import type { Attachment } from '../documents/attachments';
import { IdentifyForm, type Identification } from '../identify/identify-form';
import { PurchaseFields } from '../purchases/purchase-fields';
import {
  addRegistryResult,
  purchaseFormSchema,
  toPurchase,
  toPurchaseFormValues,
  toRepurchaseDraft,
  type PurchaseDraft,
} from '../purchases/purchase-form-values';
import { useConfirmRegistryRisk } from '../registry/use-confirm-registry-risk';

// The sale's buyer is the seller of its trade-in.
const schema = purchaseFormSchema.omit(['customerId']);

const EMPTY_DRAFT: PurchaseDraft = { device: {} };

interface TradeInSheetProps {
  tradeIn: Purchase | null;
  attachments: Attachment[];
  /** A null purchase removes the trade-in. */
  onSave: (purchase: Purchase | null, attachments: Attachment[]) => void;
  onClose: () => void;
}

/** Takes the customer's device through Identify and the Purchase form, without saving it. */
export function TradeInSheet({
  tradeIn,
  attachments,
  onSave,
  onClose,
}: TradeInSheetProps): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const confirmRegistryRisk = useConfirmRegistryRisk();
  const [draft, setDraft] = useState(tradeIn ?? EMPTY_DRAFT);
  const registryStatus = draft.registryStatus ?? 'unchecked';
  const form = useAppForm({
    schema,
    defaultValues: { ...toPurchaseFormValues(draft), attachments },
    async onSubmit(values) {
      const isConfirmed = await confirmRegistryRisk(registryStatus);
      return isConfirmed && onSave(toPurchase(values, draft, random), values.attachments);
    },
  });
  const confirmDiscard = useConfirmDiscard(form);

  function startPurchase({ identifiers, device, registryResult }: Identification): void {
    const newDraft = addRegistryResult(
      device ? toRepurchaseDraft(device) : { device: identifiers },
      registryResult,
    );
    form.reset(toPurchaseFormValues(newDraft));
    setDraft(newDraft);
  }

  return (
    <PageSheet title={t('sales.tradeIn')} onClose={() => void confirmDiscard(onClose)}>
      {draft === EMPTY_DRAFT ? (
        <IdentifyForm isTradeIn onContinue={startPurchase} />
      ) : (
        <FormProvider {...form}>
          <ScrollBody
            footer={
              <AmountSubmitButton
                form={form}
                amountName="price"
                label={t('sales.addToSale')}
                getAmountLabel={(amount) => t('sales.acceptTradeIn', { amount })}
              />
            }
          >
            <PurchaseFields registryStatus={registryStatus} priceLabel={t('sales.tradeInValue')} />
            {tradeIn && (
              <Button
                variant="danger"
                label={t('sales.removeFromSale')}
                onPress={() => onSave(null, [])}
              />
            )}
          </ScrollBody>
        </FormProvider>
      )}
    </PageSheet>
  );
}
