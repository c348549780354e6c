import { sql } from 'kysely';
import type { ReplicaDatabase } from './tables';

/** Removes erased customers' data from the retained inputs, which stay valid for a replay. */
export async function eraseRetainedPersonalData(
  database: ReplicaDatabase,
  storeId: string,
): Promise<void> {
  // An empty searchText marks an erased customer, whose fullName is a placeholder.
  await sql`
    update outbox set inputJson = case name
      when 'customers.create' then json_object('customerId', customer.id, 'fullName', customer.fullName)
      when 'customers.update' then json_object('customerId', customer.id, 'changes', json_object())
      else json_remove(inputJson, '$.fileName')
    end
    from customer
    where outbox.storeId = ${storeId}
      and name in ('customers.create', 'customers.update', 'documents.attach')
      and customer.id = inputJson ->> 'customerId' and customer.searchText = ''
  `.execute(database);
}
