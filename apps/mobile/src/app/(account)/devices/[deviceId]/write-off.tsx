export { WriteOffScreen as default } from '../../../../features/devices/write-off-screen';
