import { addToDate, PAYMENT_METHODS } from '@phone-shop/domain';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import SplitIcon from 'lucide-react-native/icons/split';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateRow, FormField, FormMoneyField, FormNoteField } from '../../forms';
import { useFormat } from '../../i18n';
import { useToday } from '../../state/use-today';
import { Chip, Icon, Row, RowGroup, Section, SwitchRow, type IconComponent } from '../../ui';
import { PaymentMethodControl } from '../cash/payment-method-control';
import { CustomerField } from '../customers/customer-field';
import {
  EMPTY_SPLIT_AMOUNTS,
  getSettlementTotals,
  isBuyerRequired,
  type SettlementValues,
} from './settlement-values';

// Each component here needs a `FormProvider` whose values include `SettlementValues`.

export function OptionChip({
  icon,
  ...props
}: {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}): ReactNode {
  return <Chip leading={<Icon icon={icon} size={16} color="accent" />} {...props} />;
}

function SplitPaymentFields({ remainderKurus }: { remainderKurus: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const today = useToday();
  const { control, clearErrors } = useFormContext<SettlementValues>();
  const hasReceivable = useWatch({ control, name: 'hasReceivable' });
  // The error names the remainder, so it is outdated as soon as any amount changes.
  useEffect(() => {
    clearErrors('hasReceivable');
  }, [clearErrors, remainderKurus]);

  const dueDatePresets = [
    { value: addToDate(today, 1, 'week'), label: t('common.days', { count: 7 }) },
    ...[1, 2, 3].map((count) => ({
      value: addToDate(today, count, 'month'),
      label: t('common.months', { count }),
    })),
  ];
  return (
    <>
      {PAYMENT_METHODS.map((method) => (
        <FormMoneyField
          key={method}
          control={control}
          name={`splitAmounts.${method}`}
          label={t(`cash.methods.${method}`)}
        />
      ))}
      <FormField control={control} name="hasReceivable">
        {(field) => (
          <RowGroup>
            <SwitchRow
              label={t('sales.remainderOnCredit')}
              description={t('sales.remainder', { amount: formatMoney(remainderKurus) })}
              {...field}
            />
            {hasReceivable && (
              <FormField control={control} name="dueDate">
                {(dateField) => (
                  <DateRow
                    label={t('receivables.dueDate')}
                    emptyLabel={t('receivables.noDueDate')}
                    presets={dueDatePresets}
                    {...dateField}
                  />
                )}
              </FormField>
            )}
          </RowGroup>
        )}
      </FormField>
    </>
  );
}

export function PaymentFields(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { control, setValue } = useFormContext<SettlementValues>();
  const { balanceKurus, isSplit, remainderKurus } = useWatch({
    control,
    compute: getSettlementTotals,
  });
  const amount = formatMoney(Math.abs(balanceKurus));
  const title =
    balanceKurus < 0 ? t('sales.shopPays', { amount }) : t('sales.customerPays', { amount });

  function setMode(mode: 'single' | 'split' | 'receivable'): void {
    setValue('isSplit', mode !== 'single', { shouldDirty: true });
    setValue('hasReceivable', mode === 'receivable');
    setValue('splitAmounts', EMPTY_SPLIT_AMOUNTS);
  }

  if (isSplit) {
    return (
      <Section
        title={title}
        action={{ label: t('sales.singlePayment'), onPress: () => setMode('single') }}
      >
        <SplitPaymentFields remainderKurus={remainderKurus} />
      </Section>
    );
  }
  return (
    <Section title={title}>
      <FormField control={control} name="paymentMethod">
        {(field) => <PaymentMethodControl {...field} />}
      </FormField>
      {balanceKurus > 0 && (
        <Row gap="sm" canWrap>
          <OptionChip
            icon={SplitIcon}
            label={t('sales.splitPayment')}
            onPress={() => setMode('split')}
          />
          <OptionChip
            icon={HandCoinsIcon}
            label={t('receivables.title')}
            onPress={() => setMode('receivable')}
          />
        </Row>
      )}
    </Section>
  );
}

export function BuyerFields({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SettlementValues>();
  const isRequired = useWatch({ control, compute: isBuyerRequired });
  return (
    <Section title={t('customers.parties.buyer')}>
      <FormField control={control} name="customerId">
        {(field) => (
          <CustomerField
            party="buyer"
            hint={t(isRequired ? 'sales.buyerRequiredHint' : 'sales.walkInHint')}
            {...field}
          />
        )}
      </FormField>
      {children}
      <FormNoteField control={control} name="note" />
    </Section>
  );
}
