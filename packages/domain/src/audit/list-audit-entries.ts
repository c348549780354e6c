import { object } from 'yup';
import { selectMemberName } from '../memberships/select-member-name';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import type { AuditChange } from './tables';

export const listAuditEntries = defineQuery({
  permission: 'owner',
  input: object(pageFields).exact(),

  async runQuery(context, pageRequest) {
    const query = context.database
      .selectFrom('auditEntry')
      .select(['id', 'action', 'recordType', 'recordName', 'deviceId', 'changesJson', 'createdAt'])
      .select(selectMemberName(context, 'auditEntry.createdBy').as('memberName'))
      .where('storeId', '=', context.storeId);
    const page = await fetchPage(
      query,
      { table: 'auditEntry', timestampColumn: 'createdAt' },
      pageRequest,
    );

    const items = page.items.map(({ changesJson, ...entry }) => ({
      ...entry,
      changes: JSON.parse(changesJson) as AuditChange[],
    }));
    return { items, nextCursor: page.nextCursor };
  },
});
