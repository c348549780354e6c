import { object, string } from 'yup';
import { resolveAlias } from '../aliases/aliases';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { idSchema } from '../operations/schemas';
import { selectDocuments } from './document-records';
import { DOCUMENT_TYPES } from './tables';

export const listDocuments = defineQuery({
  permission: 'member',
  input: object({
    type: string().oneOf(DOCUMENT_TYPES),
    deviceId: idSchema,
    customerId: idSchema,
    transactionId: idSchema,
    ...pageFields,
  }).exact(),

  runQuery(context, { type, deviceId, customerId, transactionId, ...pageRequest }) {
    let query = selectDocuments(context);
    if (type) {
      query = query.where('document.type', '=', type);
    }
    if (deviceId) {
      query = query.where('document.deviceId', '=', resolveAlias(context, deviceId));
    }
    if (customerId) {
      query = query.where('document.customerId', '=', customerId);
    }
    if (transactionId) {
      query = query.where('document.transactionId', '=', transactionId);
    }
    return fetchPage(query, { table: 'document', timestampColumn: 'createdAt' }, pageRequest);
  },
});
