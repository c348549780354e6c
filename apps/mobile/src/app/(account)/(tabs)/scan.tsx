export { ScanScreen as default } from '../../../features/counts/scan-screen';
