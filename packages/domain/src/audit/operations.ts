import { listAuditEntries } from './list-audit-entries';

export const auditQueries = { 'auditEntries.list': listAuditEntries };
