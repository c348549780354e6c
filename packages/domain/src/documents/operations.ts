import { attachDocument } from './attach-document';
import { deleteDocument } from './delete-document';
import { getCoverPhoto } from './get-cover-photo';
import { getDocument } from './get-document';
import { listDocuments } from './list-documents';
import { setDocumentPublic } from './set-document-public';

export const documentQueries = {
  'documents.get': getDocument,
  'documents.getCoverPhoto': getCoverPhoto,
  'documents.list': listDocuments,
};

export const documentMutations = {
  'documents.attach': attachDocument,
  'documents.delete': deleteDocument,
  'documents.setPublic': setDocumentPublic,
};
