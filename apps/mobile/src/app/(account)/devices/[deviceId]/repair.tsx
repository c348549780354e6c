export { RepairScreen as default } from '../../../../features/devices/repair-screen';
