import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { useToday } from '../../state/use-today';
import { RowGroup, Section } from '../../ui';
import { ReceivableRow } from './receivable-row';
import { ReceivableTotals } from './receivable-totals';

/** The customer's balance. Renders nothing if they owe nothing. */
export function CustomerReceivables({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const receivables = useLocalQuery('receivables.list', { customerId }).data;
  if (!receivables?.length) {
    return null;
  }
  return (
    <Section title={t('receivables.title')}>
      <ReceivableTotals receivables={receivables} today={today} />
      <RowGroup>
        {receivables.map((receivable) => (
          <ReceivableRow key={receivable.id} receivable={receivable} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}
