export { ArchiveScreen as default } from '../../features/documents/archive/archive-screen';
