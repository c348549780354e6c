export { DocumentScreen as default } from '../../../features/documents/viewer/document-screen';
