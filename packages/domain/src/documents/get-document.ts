import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { getDocumentOrThrow } from './document-records';

export const getDocument = defineQuery({
  permission: 'member',
  input: object({ documentId: idSchema.required() }).exact(),

  runQuery(context, { documentId }) {
    return getDocumentOrThrow(context, documentId);
  },
});
