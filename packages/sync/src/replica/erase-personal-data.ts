import { TRANSACTION_NOTE_OPERATIONS } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { ReplicaDatabase } from './tables';

// An empty searchText marks an erased customer, whose fullName is a placeholder.
const isCustomerErased = sql`customer.searchText = ''`;

const transactionCustomerId = sql`(
  select customerId from deviceTransaction where deviceTransaction.id = coalesce(
    inputJson ->> 'transactionId', inputJson ->> 'purchaseId',
    inputJson ->> 'saleId', inputJson ->> 'expectedSaleId'
  )
)`;

async function eraseContactFields(database: ReplicaDatabase, storeId: string): Promise<void> {
  await sql`
    update outbox set inputJson = case name
      when 'customers.create' then json_object('customerId', customer.id, 'fullName', customer.fullName)
      else json_object('customerId', customer.id, 'changes', json_object())
    end
    from customer
    where outbox.storeId = ${storeId}
      and name in ('customers.create', 'customers.update')
      and customer.id = inputJson ->> 'customerId' and ${isCustomerErased}
  `.execute(database);
}

async function eraseNotesAndFileNames(database: ReplicaDatabase, storeId: string): Promise<void> {
  await sql`
    update outbox
    set inputJson = json_remove(inputJson, '$.note', '$.tradeIn.note', '$.changes.note', '$.fileName')
    where storeId = ${storeId}
      and name in ('documents.attach', ${sql.join(TRANSACTION_NOTE_OPERATIONS)})
      and exists (
        select 1 from customer
        where customer.id in (inputJson ->> 'customerId', ${transactionCustomerId})
          and ${isCustomerErased}
      )
  `.execute(database);
}

/** Removes erased customers' data from the retained inputs, which stay valid for a replay. */
export async function eraseRetainedPersonalData(
  database: ReplicaDatabase,
  storeId: string,
): Promise<void> {
  await eraseContactFields(database, storeId);
  await eraseNotesAndFileNames(database, storeId);
}
