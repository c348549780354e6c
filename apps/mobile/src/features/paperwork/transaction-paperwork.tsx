import type { QueryOutput } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { IconCircle, ListRow, RowGroup } from '../../ui';
import { listTransactionPaperwork } from './paperwork-requests';
import { usePaperworkMenu } from './use-paperwork-menu';

/** Renders nothing unless the transaction is a purchase or a sale. */
export function TransactionPaperwork({
  transaction,
}: {
  transaction: QueryOutput<'transactions.get'>;
}): ReactNode {
  const { items, sheet } = usePaperworkMenu(listTransactionPaperwork(transaction));
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        {items.map(({ label, description, icon, onSelect }) => (
          <ListRow
            key={label}
            leading={<IconCircle icon={icon} tone="accent" />}
            title={label}
            subtitle={description}
            hasChevron
            onPress={onSelect}
          />
        ))}
      </RowGroup>
      {sheet}
    </>
  );
}
