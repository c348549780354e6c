export * from './colours';
export { batteryHealthSchema, type DeviceFields } from './device-schemas';
export { formatStorage, getDeviceName } from './device-text';
export { isSellerRequired, type Purchase } from './record-purchase';
export * from './tables';
export * from './transfer-device';
