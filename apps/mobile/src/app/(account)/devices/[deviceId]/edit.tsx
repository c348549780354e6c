export { EditDeviceScreen as default } from '../../../../features/devices/edit-device-screen';
