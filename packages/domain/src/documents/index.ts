export type { DocumentOwner } from './attach-document';
export { getDocumentOrThrow, type StoreDocument } from './document-records';
export * from './files';
export { isDevicePhoto } from './set-document-public';
export * from './tables';
export { selectVisibleFileName } from './visibility';
