export { PrintersScreen as default } from '../../features/printers/printers-screen';
